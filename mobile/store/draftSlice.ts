import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Thunk } from ".";
import { removeFilesOfDraft } from "../services/downloadCleanup";
import { listDrafts, putDraft, removeDraft, type Draft } from "../services/draftService";

/** The drafts that were found when the session opened. */
const initialState: Draft[] = [];

export const draftSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftsLoaded: (_state, { payload }: PayloadAction<Draft[]>) => payload,
  },
  selectors: {
    selectDrafts: (state) => state,
    selectDraftContent: (state, routeKey: string) =>
      state.find(({ route }) => route.key === routeKey)?.content,
  },
});

const { draftsLoaded } = draftSlice.actions;
export const { selectDrafts, selectDraftContent } = draftSlice.selectors;

export function loadDrafts(): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(draftsLoaded(await listDrafts(session().database)));
  };
}

export function keepDraft(draft: Draft): Thunk {
  return async (_dispatch, _getState, { session }) => putDraft(session().database, draft);
}

export function dropDraft(routeKey: string): Thunk {
  return async (_dispatch, _getState, { session }) => removeDraft(session().database, routeKey);
}

export function dropFilesOfDraft(draftJson: string): Thunk {
  return async (_dispatch, _getState, { session }) =>
    removeFilesOfDraft(session().database, session().folder, draftJson);
}
