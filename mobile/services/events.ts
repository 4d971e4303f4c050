import type { Entity } from "@tackline/rules";
import type { Emitter } from "./emitter";

/** A part of the phone's database that a screen may be showing. */
export type Topic = Entity | "directory" | "outbox" | "history";

export type SyncStatus =
  | { state: "syncing" }
  | { state: "synced"; at: number }
  | { state: "noSignal" | "failed"; nextTryAt: number };

export interface Transfer {
  doneBytes: number;
  totalBytes: number;
}

export type ServiceEvent =
  | { type: "transfer"; path: string; progress: Transfer | null }
  | { type: "changed"; topics: Topic[] }
  | { type: "sync"; status: SyncStatus }
  | { type: "signal"; hasSignal: boolean }
  | { type: "tokenRefused" };

/** How services tell the store what happened, without knowing that there is one. */
export type Events = Emitter<ServiceEvent>;
