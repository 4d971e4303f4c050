import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Thunk } from ".";
import { listConflicts, settleConflict, type Conflict } from "../services/conflictService";
import { discardUnsent, listUnsentWork, type UnsentWork } from "../services/unsentService";

interface OutboxState {
  /** Undefined until it is loaded. */
  work: UnsentWork[] | undefined;
  conflicts: Conflict[];
}

const initialState: OutboxState = { work: undefined, conflicts: [] };

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    workLoaded(state, { payload }: PayloadAction<UnsentWork[]>) {
      state.work = payload;
    },
    conflictsLoaded(state, { payload }: PayloadAction<Conflict[]>) {
      state.conflicts = payload;
    },
  },
  selectors: {
    selectUnsentWork: (state) => state.work,
    selectConflicts: (state) => state.conflicts,
    selectConflict: (state, recordId: string) =>
      state.conflicts.find(({ mine }) => mine.id === recordId),
  },
});

const { workLoaded, conflictsLoaded } = outboxSlice.actions;
export const { selectUnsentWork, selectConflicts, selectConflict } = outboxSlice.selectors;

export function loadUnsentWork(): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(workLoaded(await listUnsentWork(session().database)));
  };
}

export function loadConflicts(): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(conflictsLoaded(await listConflicts(session().database, session().userId)));
  };
}

export function discardWork(work: UnsentWork): Thunk {
  return async (_dispatch, _getState, { session }) => discardUnsent(session(), work);
}

export function resolveConflict(conflict: Conflict, choice: "mine" | "theirs"): Thunk {
  return async (_dispatch, _getState, { session }) => settleConflict(session(), conflict, choice);
}
