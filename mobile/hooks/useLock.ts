import { useEffect } from "react";
import { locked, screensClosed, selectTriesLeft } from "../store/lockSlice";
import { signOut } from "../store/sessionSlice";
import { useDevice } from "./useDevice";
import { useAppDispatch, useAppSelector } from "./useStore";

const LOCK_AFTER_MS = 5 * 60_000;

/** Locks the app after a long absence, and ends the session once the passcode's tries are spent. */
export function useLock(): void {
  const { clock, lifecycle } = useDevice();
  const dispatch = useAppDispatch();
  const triesLeft = useAppSelector(selectTriesLeft);

  useEffect(() => {
    let leftAt: number | null = null;
    return lifecycle.onChange((state) => {
      if (state === "background") {
        leftAt ??= clock.now();
        return;
      }
      const awayMs = leftAt === null ? 0 : clock.now() - leftAt;
      leftAt = null;
      // Turning the clock back must not be a way in.
      if (awayMs > LOCK_AFTER_MS || awayMs < 0) dispatch(locked());
    });
  }, [clock, dispatch, lifecycle]);

  // Android can destroy the screens and keep the store. Coming back from that is a cold start.
  useEffect(() => () => void dispatch(screensClosed()), [dispatch]);

  useEffect(() => {
    if (triesLeft === 0) void dispatch(signOut("lockedOut"));
  }, [dispatch, triesLeft]);
}
