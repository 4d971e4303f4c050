import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as newId } from "uuid";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useLoad } from "../../hooks/useLoad";
import { useAppSelector } from "../../hooks/useStore";
import { selectIsProjectOpen } from "../../store/directorySlice";
import { loadNotes, selectNotes } from "../../store/noteSlice";
import type { Navigation, PinParams } from "../../types/navigation";
import { NoteRow } from "../notes/NoteRow";
import { SavedPhotos } from "../photos/SavedPhotos";

/** A pin's photos and notes. Any member may add to them. */
export function PinAttachments({ projectId, pinId }: PinParams): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const notes = useAppSelector((state) => selectNotes(state, pinId));
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  useLoad(loadNotes, { pinId }, ["note", "photo"]);
  return (
    <>
      <SavedPhotos projectId={projectId} ownerId={pinId} />
      <Section>
        {notes?.map((listed) => (
          <NoteRow
            key={listed.note.id}
            {...listed}
            pin={null}
            onPress={() =>
              navigation.push("NoteEditorScreen", {
                projectId,
                noteId: listed.note.id,
                editing: listed.note,
              })
            }
          />
        ))}
        {isOpen && (
          <ListRow
            icon="camera-plus-outline"
            title={t("photos.add")}
            onPress={() =>
              navigation.navigate("CameraScreen", { projectId, purpose: { type: "pin", pinId } })
            }
          />
        )}
        {isOpen && (
          <ListRow
            icon="note-plus-outline"
            title={t("notes.new")}
            onPress={() =>
              navigation.push("NoteEditorScreen", { projectId, noteId: newId(), pinId })
            }
          />
        )}
      </Section>
    </>
  );
}
