import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Thunk } from ".";
import type { SyncStatus, Topic } from "../services/events";
import { getSetting } from "../services/settingService";
import { listUnsentRecords, retryEverything, type UnsentRecord } from "../services/unsentService";

interface SyncState {
  hasSignal: boolean;
  status: SyncStatus;
  syncedAt: number | null;
  /** By record id. */
  unsent: Record<string, "pending" | "failed">;
  pendingByProject: Record<string, number>;
  hasFailures: boolean;
  /** How often each part of the database has changed. Screens reload when theirs rises. */
  changeCounts: Partial<Record<Topic, number>>;
}

const initialState: SyncState = {
  hasSignal: true,
  status: { state: "syncing" },
  syncedAt: null,
  unsent: {},
  pendingByProject: {},
  hasFailures: false,
  changeCounts: {},
};

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    signalChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasSignal = payload;
    },
    statusChanged(state, { payload }: PayloadAction<SyncStatus>) {
      state.status = payload;
      // What a real request met outweighs what the system believes about the network.
      if (payload.state !== "syncing") state.hasSignal = payload.state !== "noSignal";
      if (payload.state === "synced") state.syncedAt = payload.at;
    },
    syncedAtLoaded(state, { payload }: PayloadAction<number | null>) {
      state.syncedAt = payload;
    },
    unsentLoaded(state, { payload }: PayloadAction<UnsentRecord[]>) {
      state.hasFailures = payload.some(({ failures }) => failures > 0);
      state.unsent = {};
      state.pendingByProject = {};
      for (const { id, projectId, failures } of payload) {
        state.unsent[id] = failures > 0 ? "failed" : "pending";
        state.pendingByProject[projectId] = (state.pendingByProject[projectId] ?? 0) + 1;
      }
    },
    topicsChanged(state, { payload }: PayloadAction<Topic[]>) {
      for (const topic of payload) state.changeCounts[topic] = (state.changeCounts[topic] ?? 0) + 1;
    },
  },
  selectors: {
    selectHasSignal: (state) => state.hasSignal,
    selectSyncStatus: (state) => state.status,
    selectSyncedAt: (state) => state.syncedAt,
    selectSyncState: (state, recordId: string): "pending" | "failed" | "synced" =>
      state.unsent[recordId] ?? "synced",
    selectHasFailures: (state) => state.hasFailures,
    selectPendingCount: (state, projectId?: string) =>
      projectId
        ? (state.pendingByProject[projectId] ?? 0)
        : sum(Object.values(state.pendingByProject)),
    selectPendingByProject: (state) => state.pendingByProject,
    selectChangeCount: (state, topics: Topic[]) =>
      sum(topics.map((topic) => state.changeCounts[topic] ?? 0)),
  },
});

const { syncedAtLoaded, unsentLoaded } = syncSlice.actions;
export const { signalChanged, statusChanged, topicsChanged } = syncSlice.actions;
export const {
  selectHasSignal,
  selectSyncStatus,
  selectHasFailures,
  selectSyncedAt,
  selectSyncState,
  selectPendingCount,
  selectPendingByProject,
  selectChangeCount,
} = syncSlice.selectors;

export function loadUnsent(): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(unsentLoaded(await listUnsentRecords(session().database)));
  };
}

export function loadSyncedAt(): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(syncedAtLoaded(await getSetting(session().database, "syncedAt")));
  };
}

export function syncNow(): Thunk<boolean> {
  return async (_dispatch, _getState, { session }) => retryEverything(session());
}
