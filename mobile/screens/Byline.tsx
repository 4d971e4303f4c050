import { useNavigation } from "@react-navigation/native";
import type { Envelope } from "@tackline/rules";
import type { ReactNode } from "react";
import { ListRow } from "../components/ListRow";
import { Section } from "../components/Section";
import { SyncBadge } from "../components/SyncBadge";
import { useAppSelector } from "../hooks/useStore";
import { momentLabel } from "../services/labels/dateLabels";
import { selectNames } from "../store/directorySlice";
import { selectConflict } from "../store/outboxSlice";
import { selectSyncState } from "../store/syncSlice";
import type { Navigation } from "../types/navigation";

/** Who made a record and when, and how it stands with the server. Trouble can be tapped. */
export function Byline({
  record: { id, projectId, createdBy, createdAt },
}: {
  record: Envelope;
}): ReactNode {
  const navigation = useNavigation<Navigation>();
  const names = useAppSelector(selectNames);
  const syncState = useAppSelector((state) =>
    selectConflict(state, id) ? "conflict" : selectSyncState(state, id),
  );
  const handlers = {
    conflict: () => navigation.navigate("ConflictScreen", { projectId, recordId: id }),
    failed: () => navigation.navigate("OutboxScreen"),
    pending: undefined,
    synced: undefined,
  };
  return (
    <Section>
      <ListRow
        title={names[createdBy] ?? ""}
        detail={momentLabel(createdAt)}
        end={<SyncBadge state={syncState} />}
        onPress={handlers[syncState]}
      />
    </Section>
  );
}
