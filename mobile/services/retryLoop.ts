import { backoffMs } from "@tackline/rules";
import type { Clock, Stop } from "../types/device";

export interface RetryLoop {
  /** Resolves to whether the work succeeded, and never rejects. */
  run(): Promise<boolean>;
  /** The same, with the backoff started over. */
  runAfresh(): Promise<boolean>;
  isBackingOff(): boolean;
  stop(): void;
}

interface Job {
  work(): Promise<void>;
  onSuccess?(): void;
  onFailure?(error: unknown, nextTryAt: number): void;
  /** How long after a success to run again unasked. */
  repeatMs?: number;
}

/** Runs a job one run at a time, and after a failure again by the backoff. */
export function createRetryLoop(clock: Clock, job: Job): RetryLoop {
  let running: Promise<boolean> | null = null;
  let next: Promise<boolean> | null = null;
  let stopTimer: Stop | undefined;
  let isStopped = false;
  let failures = 0;

  function handleSuccess(): void {
    failures = 0;
    if (job.repeatMs) stopTimer = clock.after(job.repeatMs, run);
    job.onSuccess?.();
  }

  function handleFailure(error: unknown): void {
    failures += 1;
    stopTimer = clock.after(backoffMs(failures), run);
    job.onFailure?.(error, clock.now() + backoffMs(failures));
  }

  async function runOnce(): Promise<boolean> {
    stopTimer?.();
    try {
      await job.work();
      if (!isStopped) handleSuccess();
      return true;
    } catch (error) {
      if (!isStopped) handleFailure(error);
      return false;
    } finally {
      running = null;
    }
  }

  function run(): Promise<boolean> {
    if (isStopped) return Promise.resolve(false);
    if (!running && !next) {
      running = runOnce();
      return running;
    }
    // The run under way may have missed what prompted this call, so one more follows it.
    next ??= Promise.resolve(running).then(() => {
      next = null;
      return run();
    });
    return next;
  }

  return {
    run,
    runAfresh() {
      failures = 0;
      return run();
    },
    isBackingOff: () => failures > 0,
    stop() {
      isStopped = true;
      stopTimer?.();
    },
  };
}
