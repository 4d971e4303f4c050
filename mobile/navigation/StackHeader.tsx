import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AttentionStrip } from "../components/AttentionStrip";
import { IconButton } from "../components/IconButton";
import { OfflineStrip } from "../components/OfflineStrip";
import { TopBar } from "../components/TopBar";
import { useAppSelector } from "../hooks/useStore";
import { useSyncedLabel } from "../hooks/useSyncedLabel";
import { dotted } from "../services/labels/numberLabels";
import { selectUnreadAlerts } from "../store/alertSlice";
import { selectProject } from "../store/directorySlice";
import { selectConflicts } from "../store/outboxSlice";
import { selectHasFailures, selectHasSignal, selectPendingCount } from "../store/syncSlice";
import type { ProjectParams } from "../types/navigation";
import { useMenu } from "./useMenu";

interface Props extends Pick<NativeStackHeaderProps, "route" | "navigation"> {
  title: string | undefined;
  canGoBack: boolean;
}

// Trouble with the user's work is pointed out here, and never in the middle of a form.
const HOME_SCREENS = ["ProjectsScreen", "ProjectMapScreen"];

/** The top bar and the offline strip, over every screen of the stack. */
export const StackHeader = memo(function StackHeader({
  route,
  navigation,
  title = "",
  canGoBack,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { projectId } = (route.params ?? {}) as Partial<ProjectParams>;
  const project = useAppSelector((state) => selectProject(state, projectId));
  const count = useAppSelector((state) => selectPendingCount(state, projectId));
  const hasSignal = useAppSelector(selectHasSignal);
  const unread = useAppSelector((state) => selectUnreadAlerts(state).important);
  const hasTrouble = useAppSelector(
    (state) => selectHasFailures(state) || selectConflicts(state).length > 0,
  );
  const synced = useSyncedLabel();
  const menu = useMenu(route.name, projectId);

  const heading =
    route.name === "ProjectMapScreen" && project
      ? {
          title: project.name,
          subtitle: dotted(project.number, count > 0 ? t("sync.pending", { count }) : synced),
        }
      : { title, subtitle: project?.name };

  return (
    <View>
      <TopBar {...heading} menu={menu} onBack={canGoBack ? navigation.goBack : undefined}>
        {route.name !== "AlertsScreen" && (
          <IconButton
            icon="bell-outline"
            label={dotted(t("alerts.title"), unread > 0 && String(unread))}
            count={unread}
            onPress={() => navigation.navigate("AlertsScreen", { feed: "important" })}
          />
        )}
      </TopBar>
      {!hasSignal && <OfflineStrip />}
      {hasTrouble && HOME_SCREENS.includes(route.name) && (
        <AttentionStrip
          text={t("outbox.attention")}
          onPress={() => navigation.navigate("OutboxScreen")}
        />
      )}
    </View>
  );
});
