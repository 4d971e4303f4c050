import { canEdit, type Note } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "../../components/AppDialog";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useGrowingLimit } from "../../hooks/useGrowingLimit";
import { useLoad } from "../../hooks/useLoad";
import { useAppSelector } from "../../hooks/useStore";
import { selectActor } from "../../store/directorySlice";
import { loadNotes, selectNotes } from "../../store/noteSlice";
import { NoteRow } from "./NoteRow";

interface Props {
  projectId: string;
  /** Undefined asks for a new note. */
  onChoose(note: Note | undefined): void;
  onClose(): void;
}

/** Offers a new note, and the latest ones that the user may edit. */
export function NoteChooser({ projectId, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const user = useAppSelector(selectActor);
  const notes = useAppSelector((state) => selectNotes(state, projectId));
  const [limit] = useGrowingLimit();
  useLoad(loadNotes, { projectId, limit }, ["note"]);
  return (
    <AppDialog title={t("camera.toNote")} onDismiss={onClose}>
      <Section>
        <ListRow
          icon="note-plus-outline"
          title={t("notes.new")}
          onPress={() => onChoose(undefined)}
        />
        {notes
          ?.filter(({ note }) => canEdit(user, note))
          .map((listed) => (
            <NoteRow key={listed.note.id} {...listed} onPress={() => onChoose(listed.note)} />
          ))}
      </Section>
    </AppDialog>
  );
}
