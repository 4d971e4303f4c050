import type { Note } from "@tackline/rules";
import { limits, photoPath } from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { v4 as newId } from "uuid";
import { ActionButton } from "../../components/ActionButton";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Section } from "../../components/Section";
import { TextField } from "../../components/TextField";
import { corners } from "../../constants/theme";
import { useDraft, useRestoredDraft } from "../../hooks/useDraft";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useTask } from "../../hooks/useTask";
import { weakFixLabel } from "../../services/labels/placeLabels";
import type { Thunk } from "../../store";
import { selectStationUnit } from "../../store/alignmentSlice";
import { sendMessage } from "../../store/messageSlice";
import { saveNote } from "../../store/noteSlice";
import { attachPhoto, discardCaptures } from "../../store/photoSlice";
import { savePin } from "../../store/pinSlice";
import type { ScreenProps } from "../../types/navigation";
import { NoteChooser } from "../notes/NoteChooser";
import { NearbyPinChooser } from "../pins/NearbyPinChooser";
import { MediaView } from "./MediaView";

/** What to do with a photo that was just taken. */
export function CaptureScreen({ route, navigation }: ScreenProps<"CaptureScreen">): ReactNode {
  const { projectId, purpose, capture } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const unit = useAppSelector((state) => selectStationUnit(state, projectId));
  const [caption, setCaption] = useState(useRestoredDraft<string>() ?? "");
  const [chooser, setChooser] = useState<"pin" | "note" | null>(null);
  const draft = useDraft(caption, true);
  const task = useTask();
  const place = purpose.type === "place" ? purpose.place : null;

  function finishWith(savedText: string, ...thunks: Thunk<unknown>[]): Promise<void> {
    return task.run(async () => {
      for (const thunk of thunks) await dispatch(thunk);
      await draft.leaveSaved(savedText);
    });
  }

  function handleSend(): Promise<void> {
    const otherId = purpose.type === "chat" ? purpose.otherId : null;
    return finishWith(t("camera.inChat"), sendMessage({ projectId, otherId }, caption, capture));
  }

  /** A photo has no text of its own, so on someone's pin the caption becomes a note. */
  function handlePin(pinId: string): Promise<void> {
    const note = saveNote({
      id: newId(),
      projectId,
      pinId,
      kind: "text",
      text: caption,
      durationSec: null,
    });
    return finishWith(
      t("photos.attached"),
      attachPhoto(capture, { projectId, pinId }),
      ...(caption.trim() ? [note] : []),
    );
  }

  async function handleNote(editing: Note | undefined): Promise<void> {
    await draft.finish();
    navigation.replace("NoteEditorScreen", {
      projectId,
      noteId: editing?.id ?? newId(),
      editing,
      captures: [capture],
      addedText: caption,
    });
  }

  async function handleRetake(): Promise<void> {
    await draft.finish();
    await dispatch(discardCaptures([capture]));
    navigation.replace("CameraScreen", { projectId, purpose });
  }

  const mainAction = place
    ? {
        label: t("camera.savePin"),
        onPress: () =>
          finishWith(
            t("common.saved"),
            savePin({
              id: newId(),
              projectId,
              type: "photo",
              title: caption,
              place,
              captures: [capture],
            }),
          ),
      }
    : { label: t("messages.send"), onPress: handleSend };

  return (
    <Page footer={<ActionButton {...mainAction} isBusy={task.isBusy} />}>
      <View style={[styles.picture, { height: height * (place ? 0.24 : 0.45) }]}>
        <MediaView path={photoPath(capture.id)} label={t("pin.type.photo")} />
      </View>
      {place?.weakFix && <Notice isError text={weakFixLabel(place.weakFix.accuracyMetres, unit)} />}
      <TextField
        label={t("camera.caption")}
        value={caption}
        maxLength={limits.nameLength}
        onChangeText={setCaption}
        onSubmitEditing={Keyboard.dismiss}
      />
      <Section>
        {place && (
          <ListRow
            icon="map-marker-plus-outline"
            title={t("camera.toPin")}
            onPress={() => setChooser("pin")}
          />
        )}
        {place && (
          <ListRow
            icon="note-plus-outline"
            title={t("camera.toNote")}
            onPress={() => setChooser("note")}
          />
        )}
        {place && (
          <ListRow icon="message-outline" title={t("camera.toChat")} onPress={handleSend} />
        )}
        <ListRow
          icon="camera-retake-outline"
          title={t("camera.retake")}
          onPress={() => task.run(handleRetake)}
        />
      </Section>
      {chooser === "pin" && (
        <NearbyPinChooser
          projectId={projectId}
          onChoose={handlePin}
          onClose={() => setChooser(null)}
        />
      )}
      {chooser === "note" && (
        <NoteChooser
          projectId={projectId}
          onChoose={(note) => task.run(() => handleNote(note))}
          onClose={() => setChooser(null)}
        />
      )}
      {draft.leaveDialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: corners.card, overflow: "hidden" },
});
