import { packItems, referencesOf, type PushReply, type PushResult } from "@tackline/rules";
import { NoSignalError } from "./api";
import type { Sql } from "./database";
import { countAttempt, failItem, listOutbox, removeItems, type OutboxItem } from "./outboxService";
import { sendOverSocket } from "./socketSend";
import type { SyncContext } from "./syncWorker";

// Far under the server's limit on a body, which only several large alignments could reach.
const BATCH_CHARACTERS = 2_000_000;

/** Leaves out failed items and those that depend on one. The rest go on. */
export function sendableItems(items: OutboxItem[]): OutboxItem[] {
  const stuck = new Set<string>();
  const neverCreated = new Set<string>();
  return items.filter(({ entity, op, payload, lastError }) => {
    const waits =
      stuck.has(payload.id) || referencesOf(entity, payload).some(({ id }) => neverCreated.has(id));
    if (!lastError && !waits) return true;

    stuck.add(payload.id);
    if (op === "create") neverCreated.add(payload.id);
    return false;
  });
}

function firstBatch(items: OutboxItem[], size: number): OutboxItem[] {
  const batch: OutboxItem[] = [];
  let characters = 0;
  for (const item of items.slice(0, size)) {
    if (characters > BATCH_CHARACTERS) break;
    characters += item.characters;
    batch.push(item);
  }
  return batch;
}

async function send(context: SyncContext, batch: OutboxItem[]): Promise<PushResult[]> {
  const { api, database } = context;
  const items = batch.map(({ id, entity, op, payload, resent }) => ({
    id,
    entity,
    op,
    payload,
    resent,
  }));
  try {
    const lone = items.length === 1 ? items[0] : undefined;
    const ack = lone?.entity === "message" ? await sendOverSocket(context, lone) : null;
    if (ack) return [ack];

    const { results } = await api.postWithTime<Partial<PushReply>>("/sync/push", {
      items: packItems(items),
    });
    if (results?.length !== items.length) throw new NoSignalError("Not a reply to a push");
    return results;
  } catch (error) {
    await countAttempt(
      database,
      items.map(({ id }) => id),
    );
    throw error;
  }
}

async function storeResults(sql: Sql, batch: OutboxItem[], results: PushResult[]): Promise<void> {
  const storedIds: string[] = [];
  for (const [index, { id }] of batch.entries()) {
    const result = results[index];
    if (result?.outcome === "refused") await failItem(sql, id, result.refusal);
    // A version that lost is on the server too. The next pull brings it back, marked as a conflict.
    if (result?.outcome === "saved" || result?.outcome === "conflict") storedIds.push(id);
  }
  await removeItems(sql, storedIds);
}

/** Sends the outbox in order until nothing sendable is left. */
export async function pushOutbox(context: SyncContext, batchSize: number): Promise<void> {
  let waiting = sendableItems(await listOutbox(context.database));
  while (waiting.length > 0) {
    const batch = firstBatch(waiting, batchSize);
    const results = await send(context, batch);
    await context.database.transaction((sql) => storeResults(sql, batch, results));
    context.events.emit({ type: "changed", topics: ["outbox"] });

    const hasRefusals = results.some(({ outcome }) => outcome === "refused");
    waiting = hasRefusals
      ? sendableItems(await listOutbox(context.database))
      : waiting.slice(batch.length);
  }
}
