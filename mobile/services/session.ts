import type { ServerFrame } from "@tackline/rules";
import type { Device, Stop } from "../types/device";
import { createApi } from "./api";
import { prepareDatabase } from "./database";
import type { Events } from "./events";
import { createSocketClient } from "./socketClient";
import { createSyncWorker, type SyncContext, type SyncWorker } from "./syncWorker";
import { databaseNameOf, openVault, type Vault } from "./vaultService";

export interface Account {
  userId: string;
  token: string;
}

/** All that is open for the signed-in user. */
export interface Session extends SyncContext {
  vault: Vault;
  worker: SyncWorker;
  /** Opens the socket and syncs whenever there is reason to. The background task does without. */
  stayInSync(): void;
  close(): Promise<void>;
}

export async function openSession(
  device: Device,
  events: Events,
  { userId, token }: Account,
): Promise<Session> {
  const vault = await openVault(device, userId);
  const database = await prepareDatabase(
    await device.databases.open(databaseNameOf(vault.name), vault.key),
  );
  let subscriptions: Stop[] = [];
  let isClosed = false;

  function handleRefusedToken(): void {
    // A late reply must not sign out whoever has signed in since.
    if (!isClosed) events.emit({ type: "tokenRefused" });
  }

  const credentials = { token, onRefused: handleRefusedToken };
  const context: SyncContext = {
    userId,
    database,
    events,
    clock: device.clock,
    api: createApi(device, credentials),
  };
  const worker = createSyncWorker(context);
  const socket = createSocketClient(device, credentials, {
    onOpen: worker.syncAfresh,
    onFrame: handleFrame,
  });

  function handleFrame(frame: ServerFrame): void {
    if (frame.type === "nudge") void worker.sync();
  }

  function reconnect(): void {
    socket.connect();
    void worker.syncAfresh();
  }

  function handleSignal(hasSignal: boolean): void {
    events.emit({ type: "signal", hasSignal });
    if (hasSignal) reconnect();
  }

  return {
    ...context,
    vault,
    worker,
    stayInSync() {
      subscriptions.forEach((stop) => stop());
      subscriptions = [
        device.network.onSignal(handleSignal),
        device.lifecycle.onChange((state) => state === "foreground" && reconnect()),
      ];
      reconnect();
    },
    async close() {
      isClosed = true;
      subscriptions.forEach((stop) => stop());
      socket.stop();
      worker.stop();
      await database.close();
    },
  };
}
