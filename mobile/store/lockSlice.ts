import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Thunk } from ".";
import { t } from "../services/i18n";
import {
  checkPasscode,
  getLockSettings,
  PASSCODE_TRIES,
  restoreTries,
  setPasscode,
  setUsesBiometrics,
  type LockSettings,
} from "../services/passcodeService";

interface LockState {
  /** Null until a passcode is set. */
  settings: LockSettings | null;
  hasBiometrics: boolean;
  /** `closed` lasts from the start until the first unlock. `covering` hides screens that are open. */
  state: "closed" | "open" | "covering";
}

const initialState: LockState = { settings: null, hasBiometrics: false, state: "closed" };

export const lockSlice = createSlice({
  name: "lock",
  initialState,
  reducers: {
    lockLoaded: (lock, { payload }: PayloadAction<Omit<LockState, "state">>) => ({
      ...lock,
      ...payload,
    }),
    screensClosed(lock) {
      lock.state = "closed";
    },
    unlocked(lock) {
      lock.state = "open";
    },
    locked(lock) {
      if (lock.state === "open") lock.state = "covering";
    },
  },
  selectors: {
    selectLockState: (lock) => lock.state,
    selectHasPasscode: (lock) => lock.settings !== null,
    selectHasBiometrics: (lock) => lock.hasBiometrics,
    selectUsesBiometrics: (lock) => lock.hasBiometrics && lock.settings?.usesBiometrics === true,
    /** Null while no wrong passcode has been entered. */
    selectTriesLeft: ({ settings }) =>
      settings && settings.triesLeft < PASSCODE_TRIES ? settings.triesLeft : null,
  },
});

const { lockLoaded, unlocked } = lockSlice.actions;
export const { locked, screensClosed } = lockSlice.actions;
export const {
  selectLockState,
  selectHasPasscode,
  selectHasBiometrics,
  selectUsesBiometrics,
  selectTriesLeft,
} = lockSlice.selectors;

export function loadLock(): Thunk {
  return async (dispatch, _getState, { device }) => {
    const [settings, hasBiometrics] = await Promise.all([
      getLockSettings(device.keychain),
      device.biometrics.isAvailable(),
    ]);
    dispatch(lockLoaded({ settings, hasBiometrics }));
  };
}

export function choosePasscode(passcode: string, usesBiometrics: boolean): Thunk {
  return async (dispatch, _getState, { device }) => {
    await setPasscode(device.keychain, passcode);
    await setUsesBiometrics(device.keychain, usesBiometrics);
    dispatch(unlocked());
    await dispatch(loadLock());
  };
}

export function tryPasscode(passcode: string): Thunk<boolean> {
  return async (dispatch, _getState, { device }) => {
    const isRight = await checkPasscode(device.keychain, passcode);
    await dispatch(loadLock());
    if (isRight) dispatch(unlocked());
    return isRight;
  };
}

export function askBiometrics(): Thunk<boolean> {
  return (_dispatch, _getState, { device }) =>
    device.biometrics.prompt(t("lock.prompt"), t("lock.usePin"));
}

export function tryBiometrics(): Thunk {
  return async (dispatch, _getState, { device }) => {
    if (!(await dispatch(askBiometrics()))) return;
    await restoreTries(device.keychain);
    await dispatch(loadLock());
    dispatch(unlocked());
  };
}

export function switchBiometrics(isWanted: boolean): Thunk {
  return async (dispatch, _getState, { device }) => {
    await setUsesBiometrics(device.keychain, isWanted && (await dispatch(askBiometrics())));
    await dispatch(loadLock());
  };
}
