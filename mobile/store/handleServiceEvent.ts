import type { Thunk } from ".";
import type { ServiceEvent, Topic } from "../services/events";
import { loadDirectory } from "./directorySlice";
import { endSession } from "./sessionSlice";
import { loadUnsent, signalChanged, statusChanged, topicsChanged } from "./syncSlice";
import { showError } from "./toastSlice";

/** Reloads what every screen shows. Each open screen reloads its own through `useLoad`. */
function reload(topics: Topic[]): Thunk {
  return async (dispatch) => {
    dispatch(topicsChanged(topics));
    if (topics.includes("outbox")) await dispatch(loadUnsent());
    if (topics.includes("directory")) await dispatch(loadDirectory());
  };
}

export function handleServiceEvent(event: ServiceEvent): Thunk {
  return async (dispatch) => {
    try {
      if (event.type === "changed") await dispatch(reload(event.topics));
      if (event.type === "sync") dispatch(statusChanged(event.status));
      if (event.type === "signal") dispatch(signalChanged(event.hasSignal));
      if (event.type === "tokenRefused") await dispatch(endSession("tokenRefused"));
    } catch (error) {
      await dispatch(showError(error));
    }
  };
}
