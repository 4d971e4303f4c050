import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Mix, Unstamped } from "@tackline/rules";
import type { Thunk } from ".";
import { saveRecord } from "../services/editService";
import { listMixes } from "../services/mixService";

/** By project id. */
const initialState: Record<string, Mix[]> = {};

export const mixSlice = createSlice({
  name: "mixes",
  initialState,
  reducers: {
    mixesLoaded(state, { payload }: PayloadAction<{ projectId: string; mixes: Mix[] }>) {
      state[payload.projectId] = payload.mixes;
    },
  },
  selectors: {
    selectMixes: (state, projectId: string) => state[projectId],
  },
});

const { mixesLoaded } = mixSlice.actions;
export const { selectMixes } = mixSlice.selectors;

export function loadMixes(projectId: string): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(mixesLoaded({ projectId, mixes: await listMixes(session().database, projectId) }));
  };
}

export function saveMix(mix: Unstamped<Mix>): Thunk<Mix> {
  return async (_dispatch, _getState, { session }) => saveRecord(session(), "mix", mix);
}
