import { Client, type Pool } from "pg";
import { CHANNEL, publish, type EventBus, type ServerEvent } from "./events";
import { connectionTo } from "./pool";

const RECONNECT_MS = 1000;

/** Hears every process's events, through any number of PostgreSQL restarts, until it is closed. */
export async function openEventBus(
  databaseUrl: string,
  pool: Pool,
  onError: (error: Error) => void,
): Promise<EventBus> {
  const listeners: ((event: ServerEvent) => void)[] = [];
  let client: Client;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function emit(event: ServerEvent): void {
    for (const listener of listeners) listener(event);
  }

  function reconnectSoon(): void {
    retry = setTimeout(connect, RECONNECT_MS);
  }

  async function connect(): Promise<void> {
    client = new Client(connectionTo(databaseUrl));
    client.on("error", onError);
    client.on("notification", ({ payload = "" }) => emit(JSON.parse(payload)));
    client.once("end", reconnectSoon);
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      emit({ type: "reconnected" });
    } catch (error) {
      onError(error as Error);
      await client.end();
    }
  }

  await connect();
  return {
    publish: (events) => publish(pool, events),
    subscribe: (listener) => void listeners.push(listener),
    async close() {
      clearTimeout(retry);
      client.off("end", reconnectSoon);
      await client.end();
    },
  };
}
