import { useRef, useState } from "react";
import { showError } from "../store/toastSlice";
import { useAppDispatch } from "./useStore";

export interface Task {
  isBusy: boolean;
  run(work: () => Promise<unknown>): Promise<void>;
}

/** Runs what a press starts: once, however often a glove taps, and with any failure shown. */
export function useTask(onError?: (error: unknown) => void): Task {
  const dispatch = useAppDispatch();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      if (onError) onError(error);
      else await dispatch(showError(error));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { isBusy, run };
}
