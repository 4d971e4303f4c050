import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { CodeSignIn, PasswordSignIn, SignedIn } from "@tackline/rules";
import type { Thunk } from ".";
import { createApi } from "../services/api";
import type { Session } from "../services/session";
import { loadDirectory, selectPerson } from "./directorySlice";
import { loadDrafts } from "./draftSlice";
import { loadSettings } from "./settingsSlice";
import { loadSyncedAt, loadUnsent } from "./syncSlice";

/** Why the user is at Sign-in without having asked for it. */
export type SignOutReason = "tokenRefused";

interface SessionState {
  phase: "starting" | "unopened" | "signedOut" | "signedIn";
  userId: string;
  reason: SignOutReason | null;
}

const initialState: SessionState = { phase: "starting", userId: "", reason: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<string>): SessionState => ({
      phase: "signedIn",
      userId: payload,
      reason: null,
    }),
    signedOut: (_state, { payload }: PayloadAction<SignOutReason | null>): SessionState => ({
      phase: "signedOut",
      userId: "",
      reason: payload,
    }),
    storageFailed: (): SessionState => ({ ...initialState, phase: "unopened" }),
  },
  selectors: {
    selectPhase: (state) => state.phase,
    selectSignOutReason: (state) => state.reason,
  },
});

export const { signedIn, signedOut, storageFailed } = sessionSlice.actions;
export const { selectPhase, selectSignOutReason } = sessionSlice.selectors;

export function endSession(reason: SignOutReason | null): Thunk {
  return async (dispatch, _getState, services) => {
    await services.end();
    dispatch(signedOut(reason));
  };
}

function enter(session: Session): Thunk {
  return async (dispatch, getState) => {
    await Promise.all(
      [loadDirectory(), loadSettings(), loadDrafts(), loadUnsent(), loadSyncedAt()].map((load) =>
        dispatch(load),
      ),
    );
    // iOS keeps the token through a reinstall, but not the database that knows its user.
    if (!selectPerson(getState(), session.userId)) return dispatch(endSession(null));
    dispatch(signedIn(session.userId));
    session.stayInSync();
  };
}

export function startApp(): Thunk {
  return async (dispatch, _getState, services) => {
    try {
      const session = await services.resume();
      if (session) await dispatch(enter(session));
      else dispatch(signedOut(null));
    } catch {
      dispatch(storageFailed());
    }
  };
}

export function requestCode(email: string): Thunk {
  return async (_dispatch, _getState, { device }) => {
    await createApi(device).send("POST", "/auth/code", { email });
  };
}

export function signIn(entries: CodeSignIn | PasswordSignIn): Thunk {
  return async (dispatch, _getState, services) => {
    const path = "code" in entries ? "/auth/verify" : "/auth/login";
    const reply = await createApi(services.device).send<SignedIn>("POST", path, entries);
    await dispatch(enter(await services.begin(reply)));
  };
}
