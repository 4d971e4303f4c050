import type { PinType } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Footer } from "../../components/Footer";
import { Notice } from "../../components/Notice";
import { PinTiles } from "../../components/PinTiles";
import { commonStyles } from "../../constants/styles";
import { palette } from "../../constants/theme";
import { useLoad } from "../../hooks/useLoad";
import { useLocation } from "../../hooks/useLocation";
import { useOpenPinForm } from "../../hooks/useOpenPinForm";
import { useStationing } from "../../hooks/useStationing";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { selectAlignment } from "../../store/alignmentSlice";
import { selectIsProjectOpen } from "../../store/directorySlice";
import { loadLatestWork, selectLatestWork, takePlace } from "../../store/mapSlice";
import type { ScreenProps } from "../../types/navigation";
import { JobMap } from "./JobMap";
import { MoveToCrosshair } from "./MoveToCrosshair";

export function ProjectMapScreen({
  route,
  navigation,
}: ScreenProps<"ProjectMapScreen">): ReactNode {
  const { projectId, moving } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stationing = useStationing(projectId);
  const alignment = useAppSelector((state) => selectAlignment(state, projectId));
  const latestWork = useAppSelector((state) => selectLatestWork(state, projectId));
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  const { openNew } = useOpenPinForm();
  const task = useTask();
  useLoad(loadLatestWork, projectId, latestWork ? [] : ["pin"]);
  useLocation();

  async function handleTile(type: PinType): Promise<void> {
    const place = await dispatch(takePlace());
    if (place) await openNew(projectId, type, place);
  }

  return (
    <View style={commonStyles.fill}>
      <View style={styles.map}>
        {alignment !== undefined && latestWork !== undefined && (
          <JobMap
            projectId={projectId}
            stationing={stationing}
            home={latestWork ?? alignment?.vertices[0] ?? null}
            focus={moving}
            onOpenPin={(pinId) => navigation.navigate("PinDetailScreen", { projectId, pinId })}
          />
        )}
      </View>
      <Footer>
        {moving && (
          <MoveToCrosshair
            pin={moving}
            stationing={stationing}
            onDone={() => navigation.setParams({ moving: undefined })}
          />
        )}
        {!moving && isOpen && <PinTiles onPress={(type) => task.run(() => handleTile(type))} />}
        {!isOpen && <Notice icon="archive-outline" text={t("projects.readOnly")} />}
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: palette.unloadedMap },
});
