import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { Services } from "../services";
import { adminSlice } from "./adminSlice";
import { alertSlice, linkTapped } from "./alertSlice";
import { alignmentSlice } from "./alignmentSlice";
import { directorySlice } from "./directorySlice";
import { documentSlice } from "./documentSlice";
import { draftSlice } from "./draftSlice";
import { handleServiceEvent } from "./handleServiceEvent";
import { lockSlice } from "./lockSlice";
import { mapSlice } from "./mapSlice";
import { mediaSlice } from "./mediaSlice";
import { messageSlice } from "./messageSlice";
import { mixSlice } from "./mixSlice";
import { noteSlice } from "./noteSlice";
import { outboxSlice } from "./outboxSlice";
import { photoSlice } from "./photoSlice";
import { pinSlice } from "./pinSlice";
import { qualitySlice } from "./qualitySlice";
import { reportSlice } from "./reportSlice";
import { sessionSlice, signedOut } from "./sessionSlice";
import { settingsSlice } from "./settingsSlice";
import { syncSlice } from "./syncSlice";
import { toastSlice } from "./toastSlice";

const slices = combineSlices(
  adminSlice,
  alertSlice,
  alignmentSlice,
  directorySlice,
  documentSlice,
  draftSlice,
  lockSlice,
  mapSlice,
  mediaSlice,
  messageSlice,
  mixSlice,
  noteSlice,
  outboxSlice,
  photoSlice,
  pinSlice,
  qualitySlice,
  reportSlice,
  sessionSlice,
  settingsSlice,
  syncSlice,
  toastSlice,
);

export type AppState = ReturnType<typeof slices>;
export type Dispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type Thunk<T = void> = ThunkAction<Promise<T>, AppState, Services, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: Dispatch };

/** Signing out empties every slice, so that nothing of one user is shown to the next. */
function reducer(state: AppState | undefined, action: UnknownAction): AppState {
  return slices(signedOut.match(action) ? undefined : state, action);
}

export function createAppStore(services: Services): AppStore {
  const store: AppStore = configureStore({
    reducer,
    // The two checks walk the whole state on each action, and the crosshair sends one a frame.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  services.events.subscribe((event) => void store.dispatch(handleServiceEvent(event)));
  services.device.notifier.onOpen((link) => store.dispatch(linkTapped(link)));
  return store;
}
