import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OfflineStrip } from "../components/OfflineStrip";
import { TopBar } from "../components/TopBar";
import { useAppSelector } from "../hooks/useStore";
import { useSyncedLabel } from "../hooks/useSyncedLabel";
import { dotted } from "../services/labels/numberLabels";
import { selectProject } from "../store/directorySlice";
import { selectHasSignal, selectPendingCount } from "../store/syncSlice";
import type { ProjectParams } from "../types/navigation";
import { useMenu } from "./useMenu";

/** The top bar and the offline strip, over every screen of the stack. */
export function StackHeader({
  route,
  options,
  navigation,
  back,
}: NativeStackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { projectId } = (route.params ?? {}) as Partial<ProjectParams>;
  const project = useAppSelector((state) => selectProject(state, projectId));
  const count = useAppSelector((state) => selectPendingCount(state, projectId));
  const hasSignal = useAppSelector(selectHasSignal);
  const synced = useSyncedLabel();
  const menu = useMenu(route.name, projectId);

  const heading =
    route.name === "ProjectMapScreen" && project
      ? {
          title: project.name,
          subtitle: dotted(project.number, count > 0 ? t("sync.pending", { count }) : synced),
        }
      : { title: options.title ?? "", subtitle: project?.name };

  return (
    <View>
      <TopBar {...heading} menu={menu} onBack={back && navigation.goBack} />
      {!hasSignal && <OfflineStrip />}
    </View>
  );
}
