import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Thunk } from ".";
import { DatabaseClosedError } from "../services/database";
import { errorLabel } from "../services/labels/errorLabels";

export interface Toast {
  text: string;
  tone: "success" | "error";
}

const initialState: { toast: Toast | null } = { toast: null };

export const toastSlice = createSlice({
  name: "toast",
  initialState,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => ({ toast: payload }),
    toastDismissed: () => initialState,
  },
  selectors: {
    selectToast: (state) => state.toast,
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;

/** A toast and a buzz, so that a save is felt through gloves. */
export function showSaved(text: string): Thunk {
  return async (dispatch, _getState, { device }) => {
    device.system.buzz("success");
    dispatch(toastShown({ text, tone: "success" }));
  };
}

export function showError(error: unknown): Thunk {
  return async (dispatch, _getState, { device }) => {
    // A read that signing out cut short is of no concern to anyone.
    if (error instanceof DatabaseClosedError) return;
    device.system.buzz("error");
    dispatch(toastShown({ text: errorLabel(error), tone: "error" }));
  };
}
