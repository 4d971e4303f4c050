import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { shiftDayOf, type LotFigures, type Project, type ReviewedTest } from "@tackline/rules";
import type { Thunk } from ".";
import { getRecord } from "../services/recordService";
import {
  filterTests,
  listFilterOptions,
  listShiftDays,
  type FilteredTests,
  type FilterName,
  type OptionsQuery,
  type TestFilter,
} from "../services/testFilterService";
import { listLotFigures, reviewPins } from "../services/testService";
import { selectProject } from "./directorySlice";

/** What one list of tests shows. A tablet can have two open: the side panel and the screen. */
interface TestsView extends Partial<FilteredTests> {
  /** The newest shift with a test, or else the one under way. */
  latestDay?: string;
  lots?: LotFigures[];
  /** What each filter can be set to. */
  options?: Partial<Record<FilterName, string[]>>;
}

export interface ViewKey {
  projectId: string;
  viewId: string;
}

interface TestsQuery {
  /** Part of the query, so that a change to its working day reloads the list. */
  project: Project;
  viewId: string;
  filter: TestFilter;
  limit: number;
}

interface QualityState {
  views: Record<string, TestsView>;
  /** By pin id. */
  reviews: Record<string, ReviewedTest | undefined>;
}

/** As a filter's `day`, it follows the work from one shift to the next. */
export const LATEST_SHIFT = "latest";

const NOTHING_YET: TestsView = {};
const initialState: QualityState = { views: {}, reviews: {} };

export const qualitySlice = createSlice({
  name: "quality",
  initialState,
  reducers: {
    viewLoaded(state, { payload }: PayloadAction<TestsView & { viewId: string }>) {
      state.views[payload.viewId] = { ...state.views[payload.viewId], ...payload };
    },
    viewClosed(state, { payload }: PayloadAction<string>) {
      delete state.views[payload];
    },
    reviewLoaded(state, { payload }: PayloadAction<{ pinId: string; review?: ReviewedTest }>) {
      state.reviews[payload.pinId] = payload.review;
    },
  },
  selectors: {
    selectTestsView: (state, viewId: string) => state.views[viewId] ?? NOTHING_YET,
    selectReview: (state, pinId: string) => state.reviews[pinId],
  },
});

const { viewLoaded, reviewLoaded } = qualitySlice.actions;
export const { viewClosed } = qualitySlice.actions;
export const { selectTestsView, selectReview } = qualitySlice.selectors;

export function loadTests({ project, viewId, filter, limit }: TestsQuery): Thunk {
  return async (dispatch, _getState, { session, device }) => {
    const { database } = session();
    const [latestDay = shiftDayOf(device.clock.now(), project)] = await listShiftDays(
      database,
      project,
      1,
    );
    const day = filter.day === LATEST_SHIFT ? latestDay : filter.day;
    const found = await filterTests(database, project, { ...filter, day }, limit);
    dispatch(viewLoaded({ viewId, latestDay, ...found }));
  };
}

export function loadLotFigures({ projectId, viewId, lots }: ViewKey & { lots: string[] }): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(
      viewLoaded({ viewId, lots: await listLotFigures(session().database, projectId, lots) }),
    );
  };
}

export function loadFilterOptions({ projectId, viewId, ...query }: ViewKey & OptionsQuery): Thunk {
  return async (dispatch, getState, { session, device }) => {
    const project = selectProject(getState(), projectId);
    if (!project) return;
    const values = await listFilterOptions(session().database, project, query, device.clock.now());
    const { options } = selectTestsView(getState(), viewId);
    dispatch(viewLoaded({ viewId, options: { ...options, [query.name]: values } }));
  };
}

export function loadReview(pinId: string): Thunk {
  return async (dispatch, _getState, { session }) => {
    const { database } = session();
    const pin = await getRecord(database, "pin", pinId);
    const [review] = await reviewPins(database, pin ? [pin] : []);
    dispatch(reviewLoaded({ pinId, review }));
  };
}
