import type { ServerFrame } from "@tackline/rules";
import { Client } from "pg";
import type { Sql } from "./pool";

/** What one server process tells all of them. */
export type ServerEvent =
  { type: "frame"; userIds: string[]; frame: ServerFrame } | { type: "access"; companyId: string };

export interface EventListeners {
  onEvent(event: ServerEvent): void;
  /** Events may have been missed while the connection was down. */
  onConnect(): void;
  onError(error: Error): void;
}

const CHANNEL = "tackline";
const RECONNECT_MS = 1000;
// A notification holds under 8,000 bytes.
const USERS_PER_EVENT = 150;

/** Inside a transaction, the event goes out only if and when that commits. */
export async function publish(sql: Sql, event: ServerEvent): Promise<void> {
  await sql.query("SELECT pg_notify($1, $2)", [CHANNEL, JSON.stringify(event)]);
}

export async function publishFrame(sql: Sql, userIds: string[], frame: ServerFrame): Promise<void> {
  for (let start = 0; start < userIds.length; start += USERS_PER_EVENT) {
    await publish(sql, {
      type: "frame",
      userIds: userIds.slice(start, start + USERS_PER_EVENT),
      frame,
    });
  }
}

/** Listens, through any number of PostgreSQL restarts, until the returned function is called. */
export async function listenForEvents(
  databaseUrl: string,
  listeners: EventListeners,
): Promise<() => Promise<void>> {
  let client: Client;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function reconnectSoon(): void {
    retry = setTimeout(connect, RECONNECT_MS);
  }

  async function connect(): Promise<void> {
    client = new Client({
      connectionString: databaseUrl,
      keepAlive: true,
      connectionTimeoutMillis: 10_000,
    });
    client.on("error", listeners.onError);
    client.on("notification", ({ payload = "" }) => listeners.onEvent(JSON.parse(payload)));
    client.once("end", reconnectSoon);
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      listeners.onConnect();
    } catch (error) {
      listeners.onError(error as Error);
      await client.end();
    }
  }

  await connect();
  return async () => {
    clearTimeout(retry);
    client.off("end", reconnectSoon);
    await client.end();
  };
}
