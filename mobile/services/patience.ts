import type { Clock } from "../types/device";

/** Nothing answered, or something other than our server did. */
export class NoSignalError extends Error {}

export class TimeoutError extends NoSignalError {}

const PATIENCE_MS = 15_000;

/** Gives up after 15 s without progress, so that a slow transfer that keeps moving can finish. */
export async function withPatience<T>(
  clock: Clock,
  cancel: AbortSignal | undefined,
  transfer: (signal: AbortSignal, onProgress: (nextWithinMs?: number) => void) => Promise<T>,
): Promise<T> {
  if (cancel?.aborted) throw new NoSignalError("Cancelled");
  const controller = new AbortController();
  const giveUp = (): void => controller.abort();
  cancel?.addEventListener("abort", giveUp);
  let stopTimer = clock.after(PATIENCE_MS, giveUp);
  let isOver = false;
  try {
    return await transfer(controller.signal, (nextWithinMs = PATIENCE_MS) => {
      stopTimer();
      if (!isOver) stopTimer = clock.after(nextWithinMs, giveUp);
    });
  } catch (cause) {
    const hasTimedOut = controller.signal.aborted && !cancel?.aborted;
    throw hasTimedOut ? new TimeoutError() : new NoSignalError("No reply", { cause });
  } finally {
    isOver = true;
    stopTimer();
    cancel?.removeEventListener("abort", giveUp);
  }
}
