import * as z from "zod";
import type { Directory } from "../directory";
import { limits } from "../limits";
import type { Envelope } from "../records/envelope";
import type { Entity, Records } from "../records/kinds";
import type { Refusal } from "../refusals";

import { sentColumn } from "./sentColumn";

export * from "./cursor";
export * from "./offers";
export * from "./packedItems";
export * from "./packedPage";

export const operations = ["create", "update", "delete"] as const;
export type Operation = (typeof operations)[number];

export interface PushItem {
  /** The payload's revision. */
  id: string;
  entity: Entity;
  op: Operation;
  payload: Envelope;
  /** Set on work that is sent again after a restore: its times are already the server's. */
  resent?: boolean;
}

/** Items are checked one by one, so that a bad one fails alone. */
export const pushRequest = z.object({
  sentAt: z.iso.datetime(),
  items: sentColumn.pipe(z.array(z.looseObject({ id: z.string() }))),
});

export type PushRequest = z.infer<typeof pushRequest>;

/**
 * `conflict`: stored, but another edit is later.
 * `blocked`: not looked at, because an item that it depends on was refused.
 */
export type PushResult =
  | { outcome: "saved" | "conflict" | "blocked" }
  | { outcome: "refused"; status: number; refusal: Refusal };

export interface PushReply {
  /** One for each item, in the items' order. */
  results: PushResult[];
}

export const pullRequest = z.object({
  since: z.string().default(""),
  limit: z.coerce.number().int().min(1).max(limits.pullRecords).default(limits.pullRecords),
});

export type PullRequest = z.infer<typeof pullRequest>;

/** A version that is no longer the current one. */
export interface PastVersion<R extends Envelope = Envelope> {
  entity: Entity;
  record: R;
  /** It lost a conflict: the current version was made without seeing it. */
  lost: boolean;
}

export interface PullPage {
  /** Opaque. Send it with the next pull. */
  since: string;
  more: boolean;
  /** The server was restored from a backup, and this page starts from the beginning. */
  restored: boolean;
  /** Present when it has changed. */
  directory: Directory | null;
  records: { [E in Entity]?: Records[E][] };
  history: PastVersion[];
}

/**
 * The type of a request body that a phone has compressed. Phones cannot use Content-Encoding:
 * React Native removes it from a binary body on Android, and may compress again on iOS.
 */
export const GZIPPED_JSON = "application/gzip";
