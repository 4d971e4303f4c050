import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Bounds, LatLon, PastVersion, Pin, PinType, Stationing } from "@tackline/rules";

import type { Thunk } from ".";
import { editRecords, saveRecord } from "../services/editService";
import { listHistory } from "../services/historyService";
import { savePhotos } from "../services/photoService";
import {
  getLatestPinBy,
  getNewestPin,
  getNextTestNo,
  listNearestPins,
  listPinsWithin,
} from "../services/pinService";
import { getRecord } from "../services/recordService";
import type { Capture } from "../types/media";
import type { PinFormParams } from "../types/navigation";
import { loadAlignment, selectAlignment, selectStationing } from "./alignmentSlice";
import { selectAim } from "./mapSlice";

export interface PinDetail {
  /** Null when this phone does not have it. */
  pin: Pin | null;
  history: PastVersion<Pin>[];
}

export type PinContent = Pick<Pin, "type"> & Partial<Pick<Pin, "title" | "gauge" | "core">>;

export interface PinToSave extends PinContent {
  id: string;
  projectId: string;
  place: LatLon;
  /** The version that the user was editing. */
  editing?: Pin;
  captures?: Capture[];
}

type Position = Pick<Pin, "lat" | "lon" | "station" | "offset" | "stationUnit">;

/** By pin id. */
const initialState: Record<string, PinDetail> = {};

export const pinSlice = createSlice({
  name: "pins",
  initialState,
  reducers: {
    detailLoaded(state, { payload }: PayloadAction<{ pinId: string; detail: PinDetail }>) {
      state[payload.pinId] = payload.detail;
    },
  },
  selectors: {
    selectPinDetail: (state, pinId: string) => state[pinId],
  },
});

const { detailLoaded } = pinSlice.actions;
export const { selectPinDetail } = pinSlice.selectors;

export function loadPinDetail(pinId: string): Thunk {
  return async (dispatch, _getState, { session }) => {
    const { database } = session();
    const [pin, versions] = await Promise.all([
      getRecord(database, "pin", pinId),
      listHistory<Pin>(database, pinId),
    ]);
    const history = versions.filter(({ record }) => record.revision !== pin?.revision);
    dispatch(detailLoaded({ pinId, detail: { pin, history } }));
  };
}

export function findPin(pinId: string): Thunk<Pin | null> {
  return async (_dispatch, _getState, { session }) => getRecord(session().database, "pin", pinId);
}

export function findPinsWithin(projectId: string, bounds: Bounds): Thunk<Pin[]> {
  return async (_dispatch, _getState, { session }) =>
    listPinsWithin(session().database, projectId, bounds);
}

export function startPinForm(
  projectId: string,
  type: PinType,
): Thunk<Pick<PinFormParams, "previous" | "nextTestNo">> {
  return async (_dispatch, _getState, { session }) => {
    const { database, userId } = session();
    return {
      // Cores are numbered through the whole project, whoever cuts them.
      previous: await getLatestPinBy(database, projectId, type, type === "core" ? null : userId),
      nextTestNo: await getNextTestNo(database, projectId),
    };
  };
}

function positionAt({ lat, lon }: LatLon, stationing: Stationing | null): Position {
  const located = stationing?.locate({ lat, lon });
  if (!stationing || !located) return { lat, lon, station: null, offset: null, stationUnit: null };
  const station = Number(located.station.toFixed(3));
  const offset = Number(located.offset.toFixed(3));
  return { lat, lon, station, offset, stationUnit: stationing.unit };
}

export function savePin({
  id,
  projectId,
  place,
  editing,
  captures = [],
  ...content
}: PinToSave): Thunk<Pin> {
  return async (dispatch, getState, { session }) => {
    if (selectAlignment(getState(), projectId) === undefined)
      await dispatch(loadAlignment(projectId));
    const position = positionAt(place, selectStationing(getState(), projectId));
    const before = editing ?? { id, projectId, title: "", gauge: null, core: null, ...position };
    // A pin that stays where it is keeps the station first recorded, whatever the line is now.
    const hasMoved = before.lat !== place.lat || before.lon !== place.lon;
    return editRecords(session(), async (edit) => {
      const pin = await edit.save("pin", { ...before, ...content, ...(hasMoved ? position : {}) });
      await savePhotos(edit, captures, { projectId, pinId: id });
      return pin;
    });
  };
}

/** Moves the pin as it is now, so that an edit that arrived while the user was aiming is kept. */
export function movePin(id: string, place: LatLon): Thunk {
  return async (dispatch) => {
    const editing = await dispatch(findPin(id));
    if (editing)
      await dispatch(
        savePin({ id, projectId: editing.projectId, type: editing.type, place, editing }),
      );
  };
}

export function deletePin(pin: Pin): Thunk<Pin> {
  return async (_dispatch, _getState, { session }) =>
    saveRecord(session(), "pin", { ...pin, deleted: true });
}

export function findNearbyPins(projectId: string): Thunk<Pin[]> {
  return async (_dispatch, getState, { session }) => {
    const centre = selectAim(getState()) ?? (await getNewestPin(session().database, projectId));
    return centre ? listNearestPins(session().database, projectId, centre) : [];
  };
}
