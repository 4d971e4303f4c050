import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  checkAlignmentFileSize,
  createStationing,
  listAlignments,
  type Alignment,
  type FileContents,
  type LatLon,
  type StationUnit,
  type Unstamped,
} from "@tackline/rules";
import type { AppState, Thunk } from ".";
import { saveRecord } from "../services/editService";
import { getNewestPin } from "../services/pinService";
import { getRecord } from "../services/recordService";
import { selectProject } from "./directorySlice";
import { selectFix } from "./mapSlice";

export interface OpenedFile extends FileContents {
  name: string;
}

/** By project id. Null means that the project has none. */
const initialState: Record<string, Alignment | null> = {};

export const alignmentSlice = createSlice({
  name: "alignments",
  initialState,
  reducers: {
    alignmentLoaded(
      state,
      { payload }: PayloadAction<{ projectId: string; alignment: Alignment | null }>,
    ) {
      // Keeping the same object keeps its spatial index.
      const isSame =
        payload.alignment !== null &&
        state[payload.projectId]?.revision === payload.alignment.revision;
      if (!isSame) state[payload.projectId] = payload.alignment;
    },
  },
  selectors: {
    selectAlignment: (state, projectId: string) => state[projectId],
  },
});

const { alignmentLoaded } = alignmentSlice.actions;
export const { selectAlignment } = alignmentSlice.selectors;

export const selectStationing = createSelector([selectAlignment], (alignment) =>
  alignment ? createStationing(alignment.vertices, alignment.unit) : null,
);

export function selectStationUnit(state: AppState, projectId: string): StationUnit {
  return (
    selectAlignment(state, projectId)?.unit ?? selectProject(state, projectId)?.stationUnit ?? "ft"
  );
}

export function loadAlignment(projectId: string): Thunk {
  return async (dispatch, _getState, { session }) => {
    const alignment = await getRecord(session().database, "alignment", projectId);
    dispatch(alignmentLoaded({ projectId, alignment: alignment?.deleted ? null : alignment }));
  };
}

export function saveAlignment(alignment: Omit<Unstamped<Alignment>, "id">): Thunk {
  return async (dispatch, _getState, { session }) => {
    await saveRecord(session(), "alignment", { ...alignment, id: alignment.projectId });
    await dispatch(loadAlignment(alignment.projectId));
  };
}

/** Null when the user closes the picker. */
export function pickAlignmentFile(): Thunk<OpenedFile | null> {
  return async (_dispatch, _getState, { device: { filePicker } }) => {
    // Phones disagree on the types of these files, so every file is offered and the reader decides.
    const picked = await filePicker.pick(["*/*"]);
    if (!picked) return null;

    const { name, sizeBytes, uri } = picked;
    checkAlignmentFileSize(sizeBytes);
    const bytes = await filePicker.readBytes(uri);
    return { name, ...(await listAlignments({ name, bytes })) };
  };
}

/** Places that an imported line is likely to be near: the phone, the newest pin, the present line. */
export function findLandmarks(projectId: string): Thunk<LatLon[]> {
  return async (_dispatch, getState, { session }) => {
    const pin = await getNewestPin(session().database, projectId);
    const lineStart = selectAlignment(getState(), projectId)?.vertices[0];
    return [selectFix(getState()), pin, lineStart].flatMap((place) => place ?? []);
  };
}
