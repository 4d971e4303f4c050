import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { ListPage } from "../../components/ListPage";
import { ListRow } from "../../components/ListRow";
import { SyncBadge } from "../../components/SyncBadge";
import { useLoad } from "../../hooks/useLoad";
import { useRefresh } from "../../hooks/useRefresh";
import { useAppSelector } from "../../hooks/useStore";
import type { Conflict } from "../../services/conflictService";
import { labelsOf } from "../../services/labels/recordLabels";
import type { UnsentWork } from "../../services/unsentService";
import { selectNames } from "../../store/directorySlice";
import { loadUnsentWork, selectConflicts, selectUnsentWork } from "../../store/outboxSlice";
import type { ScreenProps } from "../../types/navigation";
import { SyncStatusCard } from "./SyncStatusCard";
import { UnsentCard } from "./UnsentCard";

/** A string is a section's heading. */
type Row = string | Conflict | UnsentWork;

function section(heading: string, rows: Row[]): Row[] {
  return rows.length > 0 ? [heading, ...rows] : [];
}

function keyOf(row: Row): string {
  if (typeof row === "string") return row;
  return "mine" in row ? row.mine.revision : row.record.id;
}

export function OutboxScreen({ navigation }: ScreenProps<"OutboxScreen">): ReactNode {
  const { t } = useTranslation();
  const work = useAppSelector(selectUnsentWork);
  const conflicts = useAppSelector(selectConflicts);
  const names = useAppSelector(selectNames);
  const handleRefresh = useRefresh();
  useLoad(loadUnsentWork, {}, ["outbox"]);

  const rows = work && [
    ...section(t("outbox.conflicts"), conflicts),
    ...section(
      t("outbox.failed"),
      work.filter(({ refusal }) => refusal),
    ),
    ...section(
      t("outbox.waiting"),
      work.filter(({ refusal }) => !refusal),
    ),
  ];

  function renderRow(row: Row): ReactNode {
    if (typeof row === "string")
      return (
        <AppText role="heading" bold>
          {row}
        </AppText>
      );
    if (!("mine" in row)) return <UnsentCard key={row.record.id} work={row} />;
    return (
      <ListRow
        asCard
        icon={labelsOf(row.entity).icon}
        title={labelsOf(row.entity).name(row.mine)}
        detail={t("conflict.replacedBy", { name: names[row.theirs.updatedBy] })}
        end={<SyncBadge state="conflict" />}
        onPress={() =>
          navigation.navigate("ConflictScreen", {
            projectId: row.mine.projectId,
            recordId: row.mine.id,
          })
        }
      />
    );
  }

  return (
    <ListPage
      items={rows}
      keyOf={keyOf}
      renderItem={renderRow}
      header={<SyncStatusCard />}
      empty={<EmptyState icon="cloud-check-outline" text={t("outbox.empty")} />}
      onRefresh={handleRefresh}
    />
  );
}
