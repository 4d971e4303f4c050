import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { Services } from "../services";
import { alignmentSlice } from "./alignmentSlice";
import { directorySlice } from "./directorySlice";
import { draftSlice } from "./draftSlice";
import { handleServiceEvent } from "./handleServiceEvent";
import { mapSlice } from "./mapSlice";
import { pinSlice } from "./pinSlice";
import { sessionSlice, signedOut } from "./sessionSlice";
import { settingsSlice } from "./settingsSlice";
import { syncSlice } from "./syncSlice";
import { toastSlice } from "./toastSlice";

const slices = combineSlices(
  alignmentSlice,
  directorySlice,
  draftSlice,
  mapSlice,
  pinSlice,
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
  return store;
}
