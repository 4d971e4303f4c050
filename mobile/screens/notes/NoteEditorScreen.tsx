import { canEdit } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Page } from "../../components/Page";
import { useRestoredDraft } from "../../hooks/useDraft";
import { useAppSelector } from "../../hooks/useStore";
import { selectActor, selectIsProjectOpen } from "../../store/directorySlice";
import type { ScreenProps } from "../../types/navigation";
import { Byline } from "../Byline";
import { SavedPhotos } from "../photos/SavedPhotos";
import { LinkedPin } from "./LinkedPin";
import { NoteForm } from "./NoteForm";
import { VoicePlayer } from "./VoicePlayer";

/** A note's form, or just the note for someone who may not edit it. */
export function NoteEditorScreen(props: ScreenProps<"NoteEditorScreen">): ReactNode {
  const { projectId, editing: note } = props.route.params;
  const user = useAppSelector(selectActor);
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  const isRestored = useRestoredDraft() !== undefined;
  // Decided once, so that losing a right takes no form away from under its user.
  const [mayEdit] = useState(isRestored || !note || (isOpen && canEdit(user, note)));

  if (mayEdit || !note) return <NoteForm {...props} />;
  return (
    <Page>
      {note.pinId && <LinkedPin projectId={projectId} pinId={note.pinId} />}
      {note.kind === "voice" && <VoicePlayer note={note} />}
      {note.text !== "" && (
        <Card>
          <AppText selectable>{note.text}</AppText>
        </Card>
      )}
      <SavedPhotos projectId={projectId} ownerId={note.id} />
      <Byline record={note} />
    </Page>
  );
}
