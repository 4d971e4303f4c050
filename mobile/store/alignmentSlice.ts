import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  createStationing,
  type Alignment,
  type StationUnit,
  type Unstamped,
} from "@tackline/rules";
import type { AppState, Thunk } from ".";
import { saveRecord } from "../services/editService";
import { getRecord } from "../services/recordService";
import { selectProject } from "./directorySlice";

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
