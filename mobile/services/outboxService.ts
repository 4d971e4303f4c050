import type { Entity, Envelope, Operation, PushItem, Refusal, RefusalCode } from "@tackline/rules";
import type { Sql } from "./database";

export interface OutboxItem extends PushItem {
  /** The length of its payload's JSON. */
  characters: number;
  attempts: number;
  /** Set while the item is failed. */
  lastError: Refusal | null;
}

interface OutboxRow {
  id: string;
  entity: Entity;
  op: Operation;
  payload: string;
  resent: number;
  attempts: number;
  last_error: string | null;
}

const ITEMS = "SELECT id, entity, op, payload, resent, attempts, last_error FROM outbox";
const LISTED = "(SELECT value FROM json_each(?))";

const SQL = {
  all: `${ITEMS} ORDER BY position`,
  ofRecord: `${ITEMS} WHERE entity_id = ? ORDER BY position`,
  recordIds: "SELECT DISTINCT entity_id AS id FROM outbox",
  append: "INSERT INTO outbox (id, entity, op, payload, server_record) VALUES (?, ?, ?, ?, ?)",
  prepend: `
    INSERT OR IGNORE INTO outbox (position, id, entity, op, payload, resent)
    SELECT (SELECT coalesce(min(position), 0) FROM outbox) - ? + key,
      value ->> 'id', value ->> 'entity', value ->> 'op', value -> 'payload', 1
    FROM json_each(?)`,
  remove: `DELETE FROM outbox WHERE id IN ${LISTED}`,
  removeOfRecord: "DELETE FROM outbox WHERE entity_id = ?",
  countAttempt: `UPDATE outbox SET attempts = attempts + 1 WHERE id IN ${LISTED}`,
  fail: "UPDATE outbox SET last_error = ?, attempts = attempts + 1 WHERE id = ?",
  retry:
    "UPDATE outbox SET last_error = NULL WHERE last_error ->> 'code' = coalesce(?, last_error ->> 'code')",
  serverRecord:
    "SELECT server_record FROM outbox WHERE entity_id = ? AND server_record IS NOT NULL LIMIT 1",
  noteCreated: `
    UPDATE outbox SET server_record = sent.payload FROM outbox AS sent
    WHERE sent.id IN ${LISTED} AND sent.op = 'create' AND outbox.entity_id = sent.entity_id
      AND outbox.id <> sent.id AND outbox.server_record IS NULL`,
  setServerRecord: "UPDATE outbox SET server_record = ? WHERE entity = ? AND entity_id = ?",
};

function toItem({ id, entity, op, payload, resent, attempts, last_error }: OutboxRow): OutboxItem {
  return {
    id,
    entity,
    op,
    attempts,
    payload: JSON.parse(payload),
    characters: payload.length,
    resent: resent === 1,
    lastError: last_error ? JSON.parse(last_error) : null,
  };
}

export function toPushItem(entity: Entity, payload: Envelope): PushItem {
  const change = payload.deleted ? "delete" : "update";
  return {
    id: payload.revision,
    entity,
    op: payload.baseRevision === null ? "create" : change,
    payload,
  };
}

/** Oldest first. */
export async function listOutbox(sql: Sql): Promise<OutboxItem[]> {
  return (await sql.all<OutboxRow>(SQL.all)).map(toItem);
}

export async function listItemsOfRecord(sql: Sql, recordId: string): Promise<OutboxItem[]> {
  return (await sql.all<OutboxRow>(SQL.ofRecord, [recordId])).map(toItem);
}

export async function listEditedRecordIds(sql: Sql): Promise<string[]> {
  return (await sql.all<{ id: string }>(SQL.recordIds)).map(({ id }) => id);
}

/** `serverRecord` is the server's version as last seen, which a discard brings back. */
export async function appendItem(
  sql: Sql,
  { id, entity, op, payload }: PushItem,
  serverRecord: Envelope | null,
): Promise<void> {
  await sql.run(SQL.append, [
    id,
    entity,
    op,
    JSON.stringify(payload),
    serverRecord && JSON.stringify(serverRecord),
  ]);
}

/** Queues work that was sent before, ahead of all that waits. */
export async function prependResentItems(sql: Sql, items: PushItem[]): Promise<void> {
  await sql.run(SQL.prepend, [items.length, JSON.stringify(items)]);
}

/** For items that the server has. Discarding a later edit then no longer discards their record. */
export async function removeItems(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(SQL.noteCreated, [JSON.stringify(ids)]);
  await sql.run(SQL.remove, [JSON.stringify(ids)]);
}

export async function removeItemsOfRecord(sql: Sql, recordId: string): Promise<void> {
  await sql.run(SQL.removeOfRecord, [recordId]);
}

export async function countAttempt(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(SQL.countAttempt, [JSON.stringify(ids)]);
}

export async function failItem(sql: Sql, id: string, refusal: Refusal): Promise<void> {
  await sql.run(SQL.fail, [JSON.stringify(refusal), id]);
}

/** Lets failed items go again: all of them, or those refused for one reason. Returns how many. */
export function retryFailedItems(sql: Sql, code: RefusalCode | null = null): Promise<number> {
  return sql.run(SQL.retry, [code]);
}

export async function getServerRecord(sql: Sql, recordId: string): Promise<Envelope | null> {
  const [row] = await sql.all<{ server_record: string }>(SQL.serverRecord, [recordId]);
  return row ? JSON.parse(row.server_record) : null;
}

export async function setServerRecord(sql: Sql, entity: Entity, record: Envelope): Promise<void> {
  await sql.run(SQL.setServerRecord, [JSON.stringify(record), entity, record.id]);
}
