import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Thunk } from ".";
import type { Transfer } from "../services/events";

/** The uploads and downloads that are under way, by media path. */
const initialState: Record<string, Transfer> = {};

export const mediaSlice = createSlice({
  name: "media",
  initialState,
  reducers: {
    transferProgressed(
      state,
      { payload: { path, progress } }: PayloadAction<{ path: string; progress: Transfer | null }>,
    ) {
      if (progress) state[path] = progress;
      else delete state[path];
    },
  },
  selectors: {
    selectTransfer: (state, path: string | undefined) => state[path ?? ""],
  },
});

export const { transferProgressed } = mediaSlice.actions;
export const { selectTransfer } = mediaSlice.selectors;

/** The file's address, or null if this phone lacks it and cannot get it now. */
export function fetchMedia(path: string): Thunk<string | null> {
  return async (_dispatch, _getState, { session }) => {
    try {
      return await session().media.fetch(path);
    } catch {
      return null;
    }
  };
}
