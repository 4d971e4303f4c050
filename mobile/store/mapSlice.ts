import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { isStaleFix, isWeakFix, type GpsFix, type LatLon } from "@tackline/rules";
import type { Thunk } from ".";
import { clusterCells, gridOver } from "../services/map/clusters";
import type { Viewport } from "../services/map/region";
import { getNewestPin, listPinCells, type PinCell } from "../services/pinService";
import type { BaseMap, Region } from "../types/map";
import type { Place } from "../types/navigation";

interface MapState {
  baseMap: BaseMap;
  crosshair: LatLon | null;
  /** Null until the user has answered. */
  isLocationAllowed: boolean | null;
  fix: GpsFix | null;
  /** With `gps`, the crosshair stays on the user. With `nobody`, it is where the map opened. */
  aimedBy: "nobody" | "gps" | "hand";
  /** By project id: where its newest pin is. */
  latestWork: Record<string, LatLon | null>;
  /** What the map showed when it last came to rest. */
  viewport: Viewport | null;
  /** The pins, and the viewport that they were loaded for. */
  clustered: { viewport: Viewport | null; clusters: PinCell[] };
}

const PIXELS_ACROSS = 400;

const initialState: MapState = {
  baseMap: "satellite",
  crosshair: null,
  isLocationAllowed: null,
  fix: null,
  aimedBy: "nobody",
  latestWork: {},
  viewport: null,
  clustered: { viewport: null, clusters: [] },
};

function isInTheMiddle(point: LatLon | null, { lat, lon, latSpan, lonSpan }: Region): boolean {
  return (
    point !== null &&
    Math.abs(point.lat - lat) < latSpan / PIXELS_ACROSS &&
    Math.abs(point.lon - lon) < lonSpan / PIXELS_ACROSS
  );
}

export const mapSlice = createSlice({
  name: "map",
  initialState,
  reducers: {
    mapClosed: ({ baseMap, isLocationAllowed }) => ({
      ...initialState,
      baseMap,
      isLocationAllowed,
    }),
    baseMapSwitched(state) {
      state.baseMap = state.baseMap === "satellite" ? "street" : "satellite";
    },
    crosshairMoved(state, { payload }: PayloadAction<LatLon>) {
      state.crosshair = { lat: payload.lat, lon: payload.lon };
    },
    mapSettled(state, { payload }: PayloadAction<Viewport>) {
      const { region } = payload;
      const isOnlyResized = original(state)?.viewport?.region === region;
      // The map lands within a pixel of a typed station, and the readout should show the station.
      if (!isOnlyResized && !isInTheMiddle(state.crosshair, region))
        state.crosshair = { lat: region.lat, lon: region.lon };
      state.viewport = payload;
    },
    aimTaken(state, { payload }: PayloadAction<MapState["aimedBy"]>) {
      state.aimedBy = payload;
    },
    locationAnswered(state, { payload }: PayloadAction<boolean>) {
      state.isLocationAllowed = payload;
      if (!payload) state.fix = null;
    },
    fixReceived(state, { payload }: PayloadAction<GpsFix>) {
      state.fix = payload;
    },
    latestWorkLoaded(
      state,
      { payload }: PayloadAction<{ projectId: string; point: LatLon | null }>,
    ) {
      state.latestWork[payload.projectId] = payload.point;
    },
    clustersLoaded(state, { payload }: PayloadAction<MapState["clustered"]>) {
      state.clustered = payload;
    },
  },
  selectors: {
    selectBaseMap: (state) => state.baseMap,
    selectIsLocationAllowed: (state) => state.isLocationAllowed,
    selectFix: (state) => state.fix,
    selectIsAimed: (state) => state.aimedBy !== "nobody",
    selectIsFollowing: (state) => state.aimedBy === "gps" && state.fix !== null,
    /** The point that the readout describes, and that a new pin would take. */
    selectAim: (state): LatLon | null => (state.aimedBy === "gps" && state.fix) || state.crosshair,
    selectLatestWork: (state, projectId: string) => state.latestWork[projectId],
    selectViewport: (state) => state.viewport,
    selectClustered: (state) => state.clustered,
  },
});

const { latestWorkLoaded, clustersLoaded } = mapSlice.actions;
export const {
  mapClosed,
  mapSettled,
  baseMapSwitched,
  crosshairMoved,
  aimTaken,
  locationAnswered,
  fixReceived,
} = mapSlice.actions;
export const {
  selectBaseMap,
  selectIsLocationAllowed,
  selectFix,
  selectIsAimed,
  selectIsFollowing,
  selectAim,
  selectLatestWork,
  selectViewport,
  selectClustered,
} = mapSlice.selectors;

export function loadLatestWork(projectId: string): Thunk {
  return async (dispatch, _getState, { session }) => {
    dispatch(
      latestWorkLoaded({ projectId, point: await getNewestPin(session().database, projectId) }),
    );
  };
}

export function loadClusters(projectId: string): Thunk {
  return async (dispatch, getState, { session }) => {
    const viewport = selectViewport(getState());
    if (!viewport) return;
    const cells = await listPinCells(session().database, projectId, gridOver(viewport));
    const hasMovedOn = selectViewport(getState()) !== viewport;
    if (!hasMovedOn)
      dispatch(clustersLoaded({ viewport, clusters: clusterCells(cells, viewport) }));
  };
}

/** Where a pin dropped at this moment goes. */
export function takePlace(): Thunk<Place | null> {
  return async (_dispatch, getState, { device }) => {
    const { fix, aimedBy, crosshair, isLocationAllowed } = getState().map;
    if (aimedBy === "hand" || isLocationAllowed === false) return crosshair;
    // Someone who has not aimed expects the pin where they stand, and the crosshair is elsewhere.
    if (aimedBy === "nobody" || !fix)
      return crosshair && { ...crosshair, weakFix: { accuracyMetres: null } };
    const { lat, lon, accuracyMetres } = fix;
    if (isStaleFix(fix, device.clock.now())) return { lat, lon, weakFix: { accuracyMetres: null } };
    return isWeakFix(fix) ? { lat, lon, weakFix: { accuracyMetres } } : { lat, lon };
  };
}
