import type { Thunk } from ".";
import type { ServiceEvent, Topic } from "../services/events";
import { loadUnreadAlerts } from "./alertSlice";
import { loadDirectory } from "./directorySlice";
import { transferProgressed } from "./mediaSlice";
import { loadConflicts, selectConflicts } from "./outboxSlice";
import { signOut } from "./sessionSlice";
import { loadUnsent, signalChanged, statusChanged, topicsChanged } from "./syncSlice";
import { showError } from "./toastSlice";

/** Reloads what every screen shows. Each open screen reloads its own through `useLoad`. */
function reload(topics: Topic[]): Thunk {
  return async (dispatch, getState) => {
    dispatch(topicsChanged(topics));
    if (topics.includes("outbox")) await dispatch(loadUnsent());
    if (topics.includes("directory")) await dispatch(loadDirectory());
    if (topics.includes("alert")) await dispatch(loadUnreadAlerts());
    if (topics.includes("history") || selectConflicts(getState()).length > 0)
      await dispatch(loadConflicts());
  };
}

export function handleServiceEvent(event: ServiceEvent): Thunk {
  return async (dispatch) => {
    try {
      if (event.type === "changed") await dispatch(reload(event.topics));
      if (event.type === "sync") dispatch(statusChanged(event.status));
      if (event.type === "signal") dispatch(signalChanged(event.hasSignal));
      if (event.type === "tokenRefused") await dispatch(signOut("tokenRefused"));
      if (event.type === "transfer") dispatch(transferProgressed(event));
    } catch (error) {
      await dispatch(showError(error));
    }
  };
}
