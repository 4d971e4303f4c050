import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/ListRow";
import { SyncBadge } from "../../components/SyncBadge";
import { useAppSelector } from "../../hooks/useStore";
import { shortMomentLabel } from "../../services/labels/dateLabels";
import { dotted } from "../../services/labels/numberLabels";
import { pinName } from "../../services/labels/pinLabels";
import { noteName } from "../../services/labels/recordLabels";
import type { ListedNote } from "../../services/noteService";
import { selectNames } from "../../store/directorySlice";
import { selectSyncState } from "../../store/syncSlice";

export function NoteRow({
  note,
  pin,
  photoCount,
  onPress,
}: ListedNote & { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const names = useAppSelector(selectNames);
  const syncState = useAppSelector((state) => selectSyncState(state, note.id));
  return (
    <ListRow
      icon={note.kind === "voice" ? "microphone" : "note-text-outline"}
      overline={pin ? pinName(pin) : undefined}
      title={noteName(note)}
      detail={dotted(
        names[note.createdBy],
        shortMomentLabel(note.createdAt),
        photoCount > 0 && t("photos.count", { count: photoCount }),
      )}
      end={syncState !== "synced" && <SyncBadge state={syncState} />}
      onPress={onPress}
    />
  );
}
