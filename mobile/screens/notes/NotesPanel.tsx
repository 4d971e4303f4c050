import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as newId } from "uuid";
import { ActionButton } from "../../components/ActionButton";
import { EmptyState } from "../../components/EmptyState";
import { ListPage } from "../../components/ListPage";
import { useGrowingLimit } from "../../hooks/useGrowingLimit";
import { useLoad } from "../../hooks/useLoad";
import { useRefresh } from "../../hooks/useRefresh";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectIsProjectOpen } from "../../store/directorySlice";
import { loadNotes, saveVoiceNote, selectNotes, type Recorded } from "../../store/noteSlice";
import { showSaved } from "../../store/toastSlice";
import type { Navigation, ProjectParams } from "../../types/navigation";
import { NoteRow } from "./NoteRow";
import { VoiceRecorder } from "./VoiceRecorder";

export function NotesPanel({ projectId }: ProjectParams): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const notes = useAppSelector((state) => selectNotes(state, projectId));
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  const [limit, handleEndReached] = useGrowingLimit(notes?.length);
  const handleRefresh = useRefresh();
  useLoad(loadNotes, { projectId, limit }, ["note", "photo"]);

  async function handleRecorded(recorded: Recorded): Promise<void> {
    await dispatch(saveVoiceNote({ id: newId(), projectId, pinId: null, text: "" }, recorded));
    await dispatch(showSaved(t("notes.saved")));
  }

  return (
    <ListPage
      ruled
      items={notes}
      keyOf={({ note }) => note.id}
      renderItem={(listed) => (
        <NoteRow
          {...listed}
          onPress={() =>
            navigation.navigate("NoteEditorScreen", {
              projectId,
              noteId: listed.note.id,
              editing: listed.note,
            })
          }
        />
      )}
      empty={<EmptyState icon="note-text-outline" text={t("notes.empty")} />}
      onRefresh={handleRefresh}
      onEndReached={handleEndReached}
      footer={
        isOpen && (
          <>
            <VoiceRecorder onRecorded={handleRecorded} />
            <ActionButton
              icon="plus"
              label={t("notes.new")}
              onPress={() =>
                navigation.navigate("NoteEditorScreen", { projectId, noteId: newId() })
              }
            />
          </>
        )
      }
    />
  );
}
