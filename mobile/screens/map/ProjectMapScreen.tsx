import type { PinType } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Footer } from "../../components/Footer";
import { Notice } from "../../components/Notice";
import { PinTiles } from "../../components/PinTiles";
import { ProjectLinks, type ProjectLink } from "../../components/ProjectLinks";
import { SplitView } from "../../components/SplitView";
import { palette } from "../../constants/theme";
import { useIsWide } from "../../hooks/useIsWide";
import { useLoad } from "../../hooks/useLoad";
import { useLocation } from "../../hooks/useLocation";
import { useOpenPinForm } from "../../hooks/useOpenPinForm";
import { useStationing } from "../../hooks/useStationing";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { selectAlignment } from "../../store/alignmentSlice";
import { selectIsProjectOpen } from "../../store/directorySlice";
import { loadLatestWork, selectLatestWork, takePlace } from "../../store/mapSlice";
import { loadThreads, selectUnreadMessages } from "../../store/messageSlice";
import { selectPinDetail } from "../../store/pinSlice";
import type { ScreenProps } from "../../types/navigation";
import { JobMap } from "./JobMap";
import { MoveToCrosshair } from "./MoveToCrosshair";
import { SidePanel } from "./SidePanel";

const LINKED_SCREENS = {
  tests: "TestsScreen",
  notes: "NotesScreen",
  documents: "DocumentsScreen",
  messages: "MessagesScreen",
} as const;

/** Moving a pin that an alert opened can turn this screen to another project. */
export function ProjectMapScreen(props: ScreenProps<"ProjectMapScreen">): ReactNode {
  return <ProjectMap key={props.route.params.projectId} {...props} />;
}

function ProjectMap({ route, navigation }: ScreenProps<"ProjectMapScreen">): ReactNode {
  const { projectId, moving } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stationing = useStationing(projectId);
  const alignment = useAppSelector((state) => selectAlignment(state, projectId));
  const latestWork = useAppSelector((state) => selectLatestWork(state, projectId));
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  const { openNew } = useOpenPinForm();
  const unreadMessages = useAppSelector((state) => selectUnreadMessages(state, projectId));
  const isWide = useIsWide();
  const [panelList, setPanelList] = useState<"tests" | "notes">("tests");
  const [panelPinId, setPanelPinId] = useState<string | null>(null);
  const panelPin = useAppSelector((state) => selectPinDetail(state, panelPinId ?? "")?.pin);
  const task = useTask();
  useLoad(loadThreads, projectId, ["message"]);
  useLoad(loadLatestWork, projectId, latestWork ? [] : ["pin"]);
  useLocation();

  async function handleTile(type: PinType): Promise<void> {
    const place = await dispatch(takePlace());
    if (!place) return;
    if (type === "photo")
      navigation.navigate("CameraScreen", { projectId, purpose: { type: "place", place } });
    else await openNew(projectId, type, place);
  }

  function handleOpenPin(pinId: string): void {
    if (isWide) setPanelPinId(pinId);
    else navigation.navigate("PinDetailScreen", { projectId, pinId });
  }

  function handleLink(link: ProjectLink): void {
    if (!isWide || link === "documents" || link === "messages")
      return navigation.navigate(LINKED_SCREENS[link], { projectId });
    setPanelList(link);
    setPanelPinId(null);
  }

  return (
    <SplitView
      after={
        isWide && (
          <SidePanel
            projectId={projectId}
            list={panelList}
            pinId={panelPinId}
            onPin={setPanelPinId}
          />
        )
      }
    >
      <View style={styles.map}>
        {alignment !== undefined && latestWork !== undefined && (
          <JobMap
            projectId={projectId}
            stationing={stationing}
            home={latestWork ?? alignment?.vertices[0] ?? null}
            focus={moving ?? panelPin ?? undefined}
            onOpenPin={handleOpenPin}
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
        {!moving && <ProjectLinks unreadMessages={unreadMessages} onPress={handleLink} />}
      </Footer>
    </SplitView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: palette.unloadedMap },
});
