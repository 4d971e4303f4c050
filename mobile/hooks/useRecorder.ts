import { limits } from "@tackline/rules";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Recorded } from "../store/noteSlice";
import { showError } from "../store/toastSlice";
import type { Recording } from "../types/media";
import { useDevice } from "./useDevice";
import { useIsOnScreen } from "./useIsOnScreen";
import { useAppDispatch } from "./useStore";

interface Recorder {
  /** Null while nothing is being recorded. */
  seconds: number | null;
  isDenied: boolean;
  start(): Promise<void>;
  finish(): Promise<void>;
}

const TICK_MS = 250;

/** Whatever ends a recording (the limit, a call, leaving the screen or the app), it is kept. */
export function useRecorder(onRecorded: (recorded: Recorded) => Promise<void>): Recorder {
  const { audio, clock } = useDevice();
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();
  const recording = useRef<Promise<Recording | null> | null>(null);
  const [progress, setProgress] = useState<{ running: Recording; ms: number } | null>(null);
  const [isDenied, setDenied] = useState(false);

  async function begin(): Promise<Recording | null> {
    const isAllowed = await audio.askMicrophonePermission();
    setDenied(!isAllowed);
    return isAllowed ? audio.record() : null;
  }

  async function start(): Promise<void> {
    if (recording.current) return;
    const starting = begin().catch((error) => dispatch(showError(error)).then(() => null));
    recording.current = starting;
    const running = await starting;
    if (recording.current !== starting) return;
    if (running) setProgress({ running, ms: 0 });
    else recording.current = null;
  }

  async function finish(): Promise<void> {
    const finishing = recording.current;
    recording.current = null;
    const running = await finishing;
    if (!running) return;
    setProgress(null);
    try {
      // Under half a second holds no word, and on Android may not be a file that plays.
      const seconds = Math.round((running.elapsedMs() ?? progress?.ms ?? 0) / 1000);
      const uri = await running.stop();
      if (seconds > 0)
        await onRecorded({ uri, durationSec: Math.min(seconds, limits.voiceSeconds) });
    } catch (error) {
      await dispatch(showError(error));
    }
  }

  const handleLeave = useEffectEvent(finish);
  const handleTick = useEffectEvent((running: Recording) => {
    if (!recording.current) return;
    const ms = running.elapsedMs();
    if (ms === null || ms >= limits.voiceSeconds * 1000) void finish();
    else setProgress({ running, ms });
  });
  // The permission prompt takes the app off the screen too, before anything is recorded.
  const isRunning = progress !== null;

  useEffect(
    () => (progress ? clock.after(TICK_MS, () => handleTick(progress.running)) : undefined),
    [clock, progress],
  );
  // Android runs no timer in the background, so this cannot wait for the next tick.
  useEffect(() => {
    if (isRunning && !isOnScreen) void handleLeave();
  }, [isRunning, isOnScreen]);
  useEffect(() => () => void handleLeave(), []);

  return { seconds: progress && Math.floor(progress.ms / 1000), isDenied, start, finish };
}
