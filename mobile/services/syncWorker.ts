import { backoffMs, limits, RefusalError } from "@tackline/rules";
import type { Clock, Stop } from "../types/device";
import { NoSignalError, TimeoutError, type Api } from "./api";
import type { Database } from "./database";
import type { Events } from "./events";
import { pullChanges } from "./pullService";
import { pushOutbox } from "./pushService";

export interface SyncContext {
  userId: string;
  database: Database;
  api: Api;
  clock: Clock;
  events: Events;
}

export interface SyncWorker {
  /** Pushes, then pulls. Resolves to whether that worked, and never rejects. */
  sync(): Promise<boolean>;
  /** The same, with the backoff started over. */
  syncAfresh(): Promise<boolean>;
  stop(): void;
}

// Nudges bring changes at once. This is for networks that let no socket through.
const POLL_MS = 60_000;

function isTooMuchAtOnce(error: unknown): boolean {
  return (
    error instanceof TimeoutError ||
    (error instanceof RefusalError && error.refusal.code === "tooLarge")
  );
}

export function createSyncWorker(context: SyncContext): SyncWorker {
  const { clock, events } = context;
  let running: Promise<boolean> | null = null;
  let next: Promise<boolean> | null = null;
  let stopTimer: Stop | undefined;
  let isStopped = false;
  let failures = 0;
  // The share of a full batch or page that the link is trusted with.
  let share = 1;

  async function pushThenPull(): Promise<void> {
    const pull = (): Promise<boolean> =>
      pullChanges(context, Math.ceil(limits.pullRecords * share));
    do {
      await pushOutbox(context, Math.ceil(limits.pushItems * share)).catch(async (error) => {
        // The server is there, so the crew's news need not wait for our own.
        if (error instanceof RefusalError) await pull();
        throw error;
      });
    } while (await pull());
  }

  function handleSuccess(): void {
    failures = 0;
    share = Math.min(1, share * 2);
    stopTimer = clock.after(POLL_MS, sync);
    events.emit({ type: "sync", status: { state: "synced", at: clock.now() } });
  }

  function handleFailure(error: unknown): void {
    failures += 1;
    if (isTooMuchAtOnce(error)) share = Math.max(share / 8, 1 / limits.pullRecords);
    const delayMs = backoffMs(failures);
    stopTimer = clock.after(delayMs, sync);
    const state = error instanceof NoSignalError ? "noSignal" : "failed";
    events.emit({ type: "sync", status: { state, nextTryAt: clock.now() + delayMs } });
  }

  async function runOnce(): Promise<boolean> {
    stopTimer?.();
    events.emit({ type: "sync", status: { state: "syncing" } });
    try {
      await pushThenPull();
      if (!isStopped) handleSuccess();
      return true;
    } catch (error) {
      if (!isStopped) handleFailure(error);
      return false;
    } finally {
      running = null;
    }
  }

  function sync(): Promise<boolean> {
    if (isStopped) return Promise.resolve(false);
    if (!running && !next) {
      running = runOnce();
      return running;
    }
    // The run under way may have missed what prompted this call, so one more follows it.
    next ??= Promise.resolve(running).then(() => {
      next = null;
      return sync();
    });
    return next;
  }

  return {
    sync,
    syncAfresh() {
      failures = 0;
      return sync();
    },
    stop() {
      isStopped = true;
      stopTimer?.();
    },
  };
}
