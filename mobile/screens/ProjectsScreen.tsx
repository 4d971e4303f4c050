import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/EmptyState";
import { Icon } from "../components/Icon";
import { ListPage } from "../components/ListPage";
import { ListRow } from "../components/ListRow";
import { StatusBadge } from "../components/StatusBadge";
import { useRefresh } from "../hooks/useRefresh";
import { useAppSelector } from "../hooks/useStore";
import { useSyncedLabel } from "../hooks/useSyncedLabel";
import type { ListedProject } from "../services/directoryService";
import { dotted } from "../services/labels/numberLabels";
import { selectCompany, selectProjects } from "../store/directorySlice";
import { selectPendingByProject, selectSyncStatus } from "../store/syncSlice";
import type { ScreenProps } from "../types/navigation";

export function ProjectsScreen({ navigation }: ScreenProps<"ProjectsScreen">): ReactNode {
  const { t } = useTranslation();
  const projects = useAppSelector(selectProjects);
  const pendingByProject = useAppSelector(selectPendingByProject);
  const hasPulled = useAppSelector(selectCompany) !== null;
  const isFirstSync = useAppSelector(
    (state) => !hasPulled && selectSyncStatus(state).state === "syncing",
  );
  const synced = useSyncedLabel();
  const handleRefresh = useRefresh();

  function renderProject({ id, name, number, archived, removed }: ListedProject): ReactNode {
    const count = pendingByProject[id] ?? 0;
    return (
      <ListRow
        asCard
        overline={number}
        title={name}
        detail={
          removed ? t("projects.removed") : dotted(archived && t("projects.archived"), synced)
        }
        end={
          count > 0 ? (
            <StatusBadge tone="waiting" icon="clock-outline" label={t("sync.pending", { count })} />
          ) : (
            <Icon name="cloud-check-outline" colour="pass" size={28} />
          )
        }
        onPress={() => navigation.navigate("ProjectMapScreen", { projectId: id })}
      />
    );
  }

  return (
    <ListPage
      items={
        isFirstSync
          ? undefined
          : projects.filter(({ id, removed }) => !removed || pendingByProject[id])
      }
      keyOf={(project) => project.id}
      renderItem={renderProject}
      empty={
        hasPulled ? (
          <EmptyState icon="road-variant" text={t("projects.empty")} />
        ) : (
          <EmptyState icon="cloud-off-outline" text={t("projects.notLoaded")} />
        )
      }
      onRefresh={handleRefresh}
    />
  );
}
