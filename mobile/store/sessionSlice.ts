import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { CodeSignIn, PasswordSignIn, SignedIn } from "@tackline/rules";
import type { Thunk } from ".";
import { createApi } from "../services/api";
import { t } from "../services/i18n";
import { restoreLanguage } from "../services/language";
import type { Session } from "../services/session";
import { loadUnreadAlerts } from "./alertSlice";
import { loadDirectory, selectPerson } from "./directorySlice";
import { loadDrafts } from "./draftSlice";
import { loadLock } from "./lockSlice";
import { loadTyping } from "./messageSlice";
import { loadConflicts } from "./outboxSlice";
import { loadSettings, tellServerTheLanguage } from "./settingsSlice";
import { loadSyncedAt, loadUnsent } from "./syncSlice";
import { showError, toastShown } from "./toastSlice";

/** Why the user is at Sign-in without having asked for it. */
export type SignOutReason = "tokenRefused" | "lockedOut";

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

const { signedIn, storageFailed } = sessionSlice.actions;
export const { signedOut } = sessionSlice.actions;
export const { selectPhase, selectSignOutReason } = sessionSlice.selectors;

export function signOut(reason: SignOutReason | null): Thunk {
  return async (dispatch, _getState, services) => {
    dispatch(signedOut(reason));
    await services.end().catch((error) => dispatch(showError(error)));
  };
}

function enter(session: Session): Thunk {
  return async (dispatch, getState) => {
    const loads = [
      loadDirectory,
      loadSettings,
      loadLock,
      loadDrafts,
      loadTyping,
      loadUnsent,
      loadSyncedAt,
      loadConflicts,
      loadUnreadAlerts,
    ];
    await Promise.all(loads.map((load) => dispatch(load())));
    if (selectPerson(getState(), session.userId)) {
      dispatch(signedIn(session.userId));
      session.stayInSync();
      void dispatch(tellServerTheLanguage());
    } else {
      // The token has outlived the database that knew its user, as through a reinstall on iOS.
      await dispatch(signOut(null));
    }
    if (session.vault.replacesUnreadable)
      dispatch(toastShown({ text: t("error.lostKey"), tone: "error" }));
  };
}

export function startApp(): Thunk {
  return async (dispatch, _getState, services) => {
    try {
      await restoreLanguage(services.device);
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
    const session = await services.begin(reply);
    // Empties the store of any read that was still under way when the last user signed out.
    dispatch(signedOut(null));
    await dispatch(enter(session));
  };
}
