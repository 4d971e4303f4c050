import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { UnitSystem } from "@tackline/rules";
import type { Thunk } from ".";
import { getSetting } from "../services/settingService";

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
