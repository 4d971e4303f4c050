import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { voicePath, type Note, type Unstamped } from "@tackline/rules";
import type { Thunk } from ".";
import { editRecords } from "../services/editService";
import { listNotes, type ListedNote, type NoteQuery } from "../services/noteService";
import { savePhotos } from "../services/photoService";
import type { Capture } from "../types/media";

export interface Recorded {
  uri: string;
  durationSec: number;
}

/** By the id of the project or the pin. */
const initialState: Record<string, ListedNote[]> = {};

export const noteSlice = createSlice({
  name: "notes",
  initialState,
  reducers: {
    notesLoaded(state, { payload }: PayloadAction<{ key: string; notes: ListedNote[] }>) {
      state[payload.key] = payload.notes;
    },
  },
  selectors: {
    selectNotes: (state, key: string) => state[key],
  },
});

const { notesLoaded } = noteSlice.actions;
export const { selectNotes } = noteSlice.selectors;

export function loadNotes(query: NoteQuery): Thunk {
  return async (dispatch, _getState, { session }) => {
    const key = "pinId" in query ? query.pinId : query.projectId;
    dispatch(notesLoaded({ key, notes: await listNotes(session().database, query) }));
  };
}

export function saveNote(note: Unstamped<Note>, captures: Capture[] = []): Thunk {
  return async (_dispatch, _getState, { session }) =>
    editRecords(session(), async (edit) => {
      await edit.save("note", note);
      await savePhotos(edit, captures, { projectId: note.projectId, noteId: note.id });
    });
}

export function saveVoiceNote(
  note: Pick<Note, "id" | "projectId" | "pinId" | "text">,
  { uri, durationSec }: Recorded,
  captures?: Capture[],
): Thunk {
  return async (dispatch, _getState, { session }) => {
    await session().folder.adopt(uri, voicePath(note.id));
    await dispatch(saveNote({ ...note, kind: "voice", durationSec }, captures));
  };
}
