import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { shiftIdOf, type Shift, type Unstamped } from "@tackline/rules";
import type { Thunk } from ".";
import { saveRecord } from "../services/editService";
import { reportFileName, type DailyReport } from "../services/report/dailyReport";
import { PAPER } from "../services/report/pageStyle";
import { reportCsv } from "../services/report/reportCsv";
import { reportHtml } from "../services/report/reportHtml";
import { getShiftWork, type ShiftWork } from "../services/reportService";
import { loadAlignment, selectStationing } from "./alignmentSlice";
import { selectCompany, selectNames, selectProject } from "./directorySlice";
import { selectUnits } from "./settingsSlice";

type ShiftKey = Pick<Shift, "projectId" | "day">;

const initialState: Partial<ShiftKey & { work: ShiftWork }> = {};

export const reportSlice = createSlice({
  name: "report",
  initialState,
  reducers: {
    workLoaded: (_state, { payload }: PayloadAction<ShiftKey & { work: ShiftWork }>) => payload,
  },
  selectors: {
    selectShiftWork: (state, { projectId, day }: ShiftKey) =>
      state.projectId === projectId && state.day === day ? state.work : undefined,
  },
});

const { workLoaded } = reportSlice.actions;
export const { selectShiftWork } = reportSlice.selectors;

export function loadShiftWork({ projectId, day }: ShiftKey): Thunk {
  return async (dispatch, getState, { session }) => {
    const project = selectProject(getState(), projectId);
    if (!project) return;
    const work = await getShiftWork(session().database, project, day);
    dispatch(workLoaded({ projectId, day, work }));
  };
}

export function saveShift(shift: Omit<Unstamped<Shift>, "id">): Thunk<Shift> {
  return async (_dispatch, _getState, { session }) =>
    saveRecord(session(), "shift", { ...shift, id: shiftIdOf(shift.projectId, shift.day) });
}

export function shareReport({ projectId, day }: ShiftKey, format: "pdf" | "csv"): Thunk {
  return async (dispatch, getState, { session, device: { clock, printer } }) => {
    await dispatch(loadAlignment(projectId));
    const state = getState();
    const project = selectProject(state, projectId);
    if (!project) return;
    // One transaction, so that a pull cannot land between the rows and the lot figures.
    const work = await session().database.transaction((sql) => getShiftWork(sql, project, day));
    const report: DailyReport = {
      ...work,
      companyName: selectCompany(state)?.name ?? "",
      project,
      day,
      madeAt: clock.now(),
      names: selectNames(state),
      stationing: selectStationing(state, projectId),
      units: selectUnits(state),
    };
    const fileName = reportFileName(report, format);
    if (format === "pdf") await printer.sharePdf(fileName, reportHtml(report), PAPER);
    else await printer.shareCsv(fileName, reportCsv(report));
  };
}
