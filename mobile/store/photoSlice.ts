import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import {
  isStaleFix,
  photoPath,
  thumbnailPath,
  type LatLon,
  type Photo,
  type Pin,
} from "@tackline/rules";
import type { Thunk } from ".";
import { editRecords, saveRecord } from "../services/editService";
import {
  keepPicture,
  listPhotos,
  savePhotos,
  type PhotoOwner,
  type PhotoQuery,
} from "../services/photoService";
import { getRecord } from "../services/recordService";
import type { Capture } from "../types/media";
import { selectFix } from "./mapSlice";

interface PhotoDetail {
  photo: Photo | null;
  pin: Pin | null;
}

interface PhotoState {
  /** By the id of the project, pin or note. */
  lists: Record<string, Photo[]>;
  details: Record<string, PhotoDetail>;
}

const initialState: PhotoState = { lists: {}, details: {} };

export const photoSlice = createSlice({
  name: "photos",
  initialState,
  reducers: {
    photosLoaded(state, { payload }: PayloadAction<{ key: string; photos: Photo[] }>) {
      state.lists[payload.key] = payload.photos;
    },
    photoLoaded(state, { payload }: PayloadAction<{ photoId: string; detail: PhotoDetail }>) {
      state.details[payload.photoId] = payload.detail;
    },
  },
  selectors: {
    selectPhotos: (state, key: string) => state.lists[key],
    selectPhotoDetail: (state, photoId: string) => state.details[photoId],
  },
});

const { photosLoaded, photoLoaded } = photoSlice.actions;
export const { selectPhotos, selectPhotoDetail } = photoSlice.selectors;

export function loadPhotos(query: PhotoQuery): Thunk {
  return async (dispatch, _getState, { session }) => {
    const key = "ownerId" in query ? query.ownerId : query.projectId;
    dispatch(photosLoaded({ key, photos: await listPhotos(session().database, query) }));
  };
}

export function loadPhotoDetail(photoId: string): Thunk {
  return async (dispatch, _getState, { session }) => {
    const photo = await getRecord(session().database, "photo", photoId);
    const pin = photo?.pinId ? await getRecord(session().database, "pin", photo.pinId) : null;
    dispatch(photoLoaded({ photoId, detail: { photo, pin } }));
  };
}

/** Its position is the one that the user aimed at, or else the GPS's. */
export function keepCameraPicture(uri: string, aimedAt: LatLon | undefined): Thunk<Capture> {
  return async (_dispatch, getState, { session, device }) => {
    const takenAt = device.clock.now();
    const fix = selectFix(getState());
    const place = aimedAt ?? (fix && !isStaleFix(fix, takenAt) ? fix : null);
    return keepPicture(device.pictures, session().folder, { uri, takenAt, place });
  };
}

export function keepLibraryPicture(): Thunk<Capture | null> {
  return async (_dispatch, _getState, { session, device }) => {
    const picked = await device.pictures.pickFromLibrary();
    return (
      picked &&
      keepPicture(device.pictures, session().folder, {
        ...picked,
        takenAt: picked.takenAt ?? device.clock.now(),
      })
    );
  };
}

export function discardCaptures(captures: Capture[]): Thunk {
  return async (_dispatch, _getState, { session }) => {
    const { database, folder } = session();
    for (const { id } of captures) {
      // A draft can outlive its save, if the app dies between the two.
      if (await getRecord(database, "photo", id)) continue;
      await Promise.all([photoPath(id), thumbnailPath(id)].map(folder.remove));
    }
  };
}

export function attachPhoto(capture: Capture, owner: PhotoOwner): Thunk {
  return async (_dispatch, _getState, { session }) =>
    editRecords(session(), (edit) => savePhotos(edit, [capture], owner));
}

export function deletePhoto(photo: Photo): Thunk<Photo> {
  return async (_dispatch, _getState, { session }) =>
    saveRecord(session(), "photo", { ...photo, deleted: true });
}
