import { limits, RefusalError, type Offer } from "@tackline/rules";
import type { Clock } from "../types/device";
import type { SocketClient } from "../types/notifications";
import { NoSignalError, TimeoutError, type Api } from "./api";
import type { Database } from "./database";
import type { Events } from "./events";
import type { MediaFolder } from "./mediaFolder";
import { pullChanges, takeOffers } from "./pullService";
import { pushOutbox } from "./pushService";
import { createRetryLoop } from "./retryLoop";

export interface SyncContext {
  userId: string;
  database: Database;
  folder: MediaFolder;
  api: Api;
  socket: SocketClient;
  clock: Clock;
  events: Events;
}

export interface SyncWorker {
  /** Pushes, then pulls. Resolves to whether that worked, and never rejects. */
  sync(): Promise<boolean>;
  /** The same, with the backoff started over. */
  syncAfresh(): Promise<boolean>;
  /** Syncs, unless the page that came with the nudge is all that the phone lacks. */
  answerNudge(offer: Offer | undefined): Promise<boolean>;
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
  // The share of a full batch or page that the link is trusted with.
  let share = 1;
  // An offer can be older than a push, so none is taken until a pull has followed that push.
  let needsFullRound = true;
  const offers: Offer[] = [];

  function pull(): Promise<boolean> {
    return pullChanges(context, Math.ceil(limits.pullRecords * share));
  }

  async function push(): Promise<void> {
    try {
      await pushOutbox(context, Math.ceil(limits.pushItems * share));
    } catch (error) {
      // The server is there, so the crew's news need not wait for our own.
      if (error instanceof RefusalError) await pull();
      throw error;
    }
  }

  const loop = createRetryLoop(clock, {
    repeatMs: POLL_MS,
    async work() {
      const offered = offers.splice(0);
      if (!needsFullRound && offered.length > 0 && (await takeOffers(context, offered))) return;

      needsFullRound = false;
      events.emit({ type: "sync", status: { state: "syncing" } });
      do {
        await push();
      } while (await pull());
    },
    onSuccess() {
      share = Math.min(1, share * 2);
      events.emit({ type: "sync", status: { state: "synced", at: clock.now() } });
    },
    onFailure(error, nextTryAt) {
      needsFullRound = true;
      if (isTooMuchAtOnce(error)) share = Math.max(share / 8, 1 / limits.pullRecords);
      events.emit({
        type: "sync",
        status: { state: error instanceof NoSignalError ? "noSignal" : "failed", nextTryAt },
      });
    },
  });

  function inFull(run: () => Promise<boolean>): Promise<boolean> {
    needsFullRound = true;
    return run();
  }

  return {
    sync: () => inFull(loop.run),
    syncAfresh: () => inFull(loop.runAfresh),
    answerNudge(offer) {
      if (!offer) return inFull(loop.run);
      offers.push(offer);
      return loop.run();
    },
    stop: loop.stop,
  };
}
