import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { useRefresh } from "../../hooks/useRefresh";
import { useAppSelector } from "../../hooks/useStore";
import { useSyncedLabel } from "../../hooks/useSyncedLabel";
import { useTask } from "../../hooks/useTask";
import { timeLabel } from "../../services/labels/dateLabels";
import { selectPendingCount, selectSyncStatus } from "../../store/syncSlice";

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation();
  const status = useAppSelector(selectSyncStatus);
  const count = useAppSelector((state) => selectPendingCount(state));
  const synced = useSyncedLabel();
  const refresh = useRefresh();
  const task = useTask();
  return (
    <Card>
      <AppText size="title">{count > 0 ? t("sync.pending", { count }) : t("sync.allSent")}</AppText>
      <AppText colour="muted">{synced}</AppText>
      {"nextTryAt" in status && (
        <AppText colour="fail">
          {t(`sync.nextTry.${status.state}`, { time: timeLabel(status.nextTryAt) })}
        </AppText>
      )}
      <ActionButton
        outlined
        icon="sync"
        label={t("sync.now")}
        isBusy={task.isBusy}
        onPress={() => task.run(refresh)}
      />
    </Card>
  );
}
