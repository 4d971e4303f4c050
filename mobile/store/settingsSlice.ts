import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Language, UnitSystem } from "@tackline/rules";
import type { Thunk } from ".";
import { i18n } from "../services/i18n";
import { chooseLanguage } from "../services/language";
import { getSetting, setSetting } from "../services/settingService";
import { selectUser } from "./directorySlice";

const initialState: { units: UnitSystem } = { units: "us" };

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    unitsChanged(state, { payload }: PayloadAction<UnitSystem>) {
      state.units = payload;
    },
  },
  selectors: {
    selectUnits: (state) => state.units,
  },
});

const { unitsChanged } = settingsSlice.actions;
export const { selectUnits } = settingsSlice.selectors;

export function loadSettings(): Thunk {
  return async (dispatch, _getState, { session, device }) => {
    const units = await getSetting(session().database, "units");
    dispatch(unitsChanged(units ?? (device.system.usesMetric() ? "metric" : "us")));
  };
}

export function changeUnits(units: UnitSystem): Thunk {
  return async (dispatch, _getState, { session }) => {
    await setSetting(session().database, "units", units);
    dispatch(unitsChanged(units));
  };
}

/** For the user's emails. Without signal, the next start of the app tries again. */
export function tellServerTheLanguage(): Thunk {
  return async (_dispatch, getState, { session }) => {
    const user = selectUser(getState());
    if (!user || user.language === i18n.language) return;
    await session()
      .api.send("PUT", "/me/language", { language: i18n.language })
      .catch(() => undefined);
  };
}

export function changeLanguage(language: Language): Thunk {
  return async (dispatch, _getState, { device }) => {
    await chooseLanguage(device, language);
    await dispatch(tellServerTheLanguage());
  };
}

export function changePassword(password: string): Thunk {
  return async (_dispatch, _getState, { session }) =>
    session().api.send("PUT", "/me/password", { password });
}
