import type { Alert } from "@tackline/rules";
import type { Sql } from "./pool";

/** What one server process tells all of them. */
export type ServerEvent =
  | { type: "nudge"; userIds: string[] }
  | { type: "alert"; userIds: string[]; alert: Alert }
  // By id, because one message can be longer than a notification.
  | { type: "messages"; ids: string[] }
  // Sent by the database's own triggers when people, projects or memberships change.
  | { type: "access"; companyId: string }
  // Raised within a process that may have missed events.
  | { type: "reconnected" };

export interface EventBus {
  publish(events: ServerEvent[]): Promise<void>;
  subscribe(listener: (event: ServerEvent) => void): void;
  close(): Promise<void>;
}

export const CHANNEL = "tackline";

// A notification holds under 8,000 bytes. These ids take half, which leaves room for an alert.
const IDS_PER_EVENT = 100;

const SQL = {
  publish: "SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload",
};

/** Splits ids into lists that each fit in one event. */
export function inBatches(ids: string[]): string[][] {
  const batches = [];
  for (let start = 0; start < ids.length; start += IDS_PER_EVENT) {
    batches.push(ids.slice(start, start + IDS_PER_EVENT));
  }
  return batches;
}

/** Inside a transaction, the events go out only if and when that commits. */
export async function publish(sql: Sql, events: ServerEvent[]): Promise<void> {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify(event));
  await sql.query({ name: "publish", text: SQL.publish }, [CHANNEL, payloads]);
}
