import type { Device, Stop } from "../types/device";
import { createAnnouncer, type Announcer } from "./announcer";
import { createApi } from "./api";
import type { Events } from "./events";
import { keepInSync } from "./keepInSync";
import { createMediaService, type MediaService } from "./mediaService";
import { createSocketClient } from "./socketClient";
import { createSyncWorker, type SyncContext, type SyncWorker } from "./syncWorker";
import { closeStorage, openStorage } from "./userStorage";
import type { Vault } from "./vaultService";

export interface Account {
  userId: string;
  token: string;
}

/** All that is open for the signed-in user. */
export interface Session extends SyncContext {
  vault: Vault;
  worker: SyncWorker;
  media: MediaService;
  announcer: Announcer;
  /** Opens the socket and syncs whenever there is reason to. The background task does without. */
  stayInSync(): void;
  /** Leaves nothing of the user's on the phone but what is encrypted. */
  close(): Promise<void>;
}

export async function openSession(
  device: Device,
  events: Events,
  { userId, token }: Account,
): Promise<Session> {
  const storage = await openStorage(device, userId);
  const { vault, database, folder } = storage;
  const closing = new AbortController();
  let stopSyncing: Stop | undefined;

  function onRefused(): void {
    // A late reply must not sign out whoever has signed in since.
    if (!closing.signal.aborted) events.emit({ type: "tokenRefused" });
  }

  const api = createApi(device, { token, onRefused, signal: closing.signal });
  const socket = createSocketClient(device, onRefused);
  const context: SyncContext = {
    userId,
    database,
    folder,
    api,
    socket,
    events,
    clock: device.clock,
  };

  const session: Session = {
    ...context,
    vault,
    worker: createSyncWorker(context),
    media: createMediaService(context),
    announcer: createAnnouncer(context, device.notifier),
    stayInSync() {
      stopSyncing ??= keepInSync(session, device, token);
    },
    async close() {
      const { worker, media, announcer } = session;
      closing.abort();
      stopSyncing?.();
      [socket, worker, media.uploads, media.keeper, announcer.news, announcer.receipts].forEach(
        (running) => running.stop(),
      );
      await closeStorage(device, storage, api.serverNow());
    },
  };
  return session;
}
