import { noteEntries } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as newId } from "uuid";
import { ActionButton } from "../../components/ActionButton";
import { ListRow } from "../../components/ListRow";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { useDraft, useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type Typed } from "../../hooks/useEntryForm";
import { useAppDispatch } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { TEXT } from "../../services/formFields";
import { saveNote, saveVoiceNote, type Recorded } from "../../store/noteSlice";
import { showSaved } from "../../store/toastSlice";
import type { ScreenProps } from "../../types/navigation";
import { Byline } from "../Byline";
import { DeleteButton } from "../DeleteButton";
import { FormPhotos } from "../photos/FormPhotos";
import { NearbyPinChooser } from "../pins/NearbyPinChooser";
import { LinkedPin } from "./LinkedPin";
import { NoteText } from "./NoteText";
import { VoicePlayer } from "./VoicePlayer";
import { VoiceRecorder } from "./VoiceRecorder";

const schema = noteEntries.pick({ text: true });

export function NoteForm({ route, navigation }: ScreenProps<"NoteEditorScreen">): ReactNode {
  const { projectId, noteId, editing, captures = [], addedText } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const withAddedText = addedText
    ? { texts: { text: `${editing?.text ?? ""}\n${addedText}`.trim() } }
    : undefined;
  const form = useEntryForm({
    schema,
    fields: { text: TEXT, pinId: TEXT },
    start: editing ?? { pinId: route.params.pinId },
    typed: useRestoredDraft<Typed>() ?? withAddedText,
  });
  const isChanged = form.isChanged || captures.length > 0;
  const draft = useDraft({ texts: form.texts }, isChanged);
  const [isLinking, setLinking] = useState(false);
  const task = useTask();
  const pinId = form.texts.pinId || null;

  async function save({ text }: { text: string }): Promise<void> {
    // Saving what was only read would beat someone else's real edit.
    if (editing && !isChanged) return navigation.goBack();
    if (!editing && text === "" && captures.length === 0)
      return form.setError("text", t("invalid.required"));
    await dispatch(
      saveNote(
        { id: noteId, projectId, kind: "text", durationSec: null, ...editing, pinId, text },
        captures,
      ),
    );
    await draft.leaveSaved(t("notes.saved"));
  }

  /** A recording is a note of its own, saved the moment that it ends. What is typed here stays. */
  async function handleRecorded(recorded: Recorded): Promise<void> {
    await dispatch(saveVoiceNote({ id: newId(), projectId, pinId, text: "" }, recorded));
    const hasMore = editing || form.texts.text || captures.length > 0;
    if (hasMore || !navigation.isFocused()) await dispatch(showSaved(t("notes.saved")));
    else await draft.leaveSaved(t("notes.saved"));
  }

  return (
    <Page
      footer={
        <ActionButton
          label={t("notes.save")}
          isBusy={task.isBusy}
          onPress={() => task.run(() => form.submit(save))}
        />
      }
    >
      {pinId ? (
        <LinkedPin projectId={projectId} pinId={pinId} onUnlink={() => form.setText("pinId", "")} />
      ) : (
        <Section>
          <ListRow
            icon="map-marker-plus-outline"
            title={t("notes.link")}
            onPress={() => setLinking(true)}
          />
        </Section>
      )}
      {editing?.kind === "voice" && <VoicePlayer note={editing} />}
      <NoteText form={form} />
      <VoiceRecorder onRecorded={handleRecorded} />
      <FormPhotos ownerId={noteId} />
      {editing && <Byline record={editing} />}
      {editing && (
        <DeleteButton
          name={t("record.note")}
          onDelete={() => dispatch(saveNote({ ...editing, deleted: true })).then(draft.finish)}
          onDeleted={navigation.goBack}
        />
      )}
      {isLinking && (
        <NearbyPinChooser
          projectId={projectId}
          onChoose={(chosen) => form.setText("pinId", chosen)}
          onClose={() => setLinking(false)}
        />
      )}
      {draft.leaveDialog}
    </Page>
  );
}
