import {
  filesOf,
  kinds,
  referencesOf,
  type Entity,
  type Envelope,
  type Records,
  type Unstamped,
} from "@tackline/rules";
import { v4 as newId } from "uuid";
import type { Sql } from "./database";
import type { Topic } from "./events";
import { removeUnsentHistory } from "./historyService";
import {
  appendItem,
  getServerRecord,
  listItemsOfRecord,
  removeItemsOfRecord,
  toPushItem,
  type OutboxItem,
} from "./outboxService";
import { getRecord, putRecords } from "./recordService";
import type { Session } from "./session";
import { queueUpload } from "./uploadQueueService";

/** One transaction of the user's own writing. */
export interface Edit {
  sql: Sql;
  /** Writes the record and its outbox item. A `revision` in `entries` is the version being edited. */
  save<E extends Entity>(entity: E, entries: Unstamped<Records[E]>): Promise<Records[E]>;
}

export async function dropUnsentVersions(sql: Sql, recordId: string): Promise<void> {
  await removeUnsentHistory(sql, recordId);
  await removeItemsOfRecord(sql, recordId);
}

function isCorrectedBy({ entity, payload, lastError }: OutboxItem, edited: Envelope): boolean {
  if (lastError?.code !== "missingRecord") return lastError?.code === "invalid";
  const stillNeeded = referencesOf(entity, edited).map(({ id }) => id);
  return referencesOf(entity, payload).some(({ id }) => !stillNeeded.includes(id));
}

async function writeRecord(
  { userId, clock }: Session,
  sql: Sql,
  entity: Entity,
  entries: Unstamped<Envelope>,
): Promise<Envelope> {
  const stored = await getRecord(sql, entity, entries.id);
  const [firstUnsent] = stored ? await listItemsOfRecord(sql, entries.id) : [];
  const serverRecord = firstUnsent ? await getServerRecord(sql, entries.id) : stored;

  const now = new Date(clock.now()).toISOString();
  const edited = kinds[entity].schema.parse({
    deleted: false,
    ...entries,
    revision: newId(),
    baseRevision: entries.revision ?? stored?.revision ?? null,
    createdBy: stored?.createdBy ?? userId,
    createdAt: stored?.createdAt ?? now,
    updatedBy: userId,
    updatedAt: now,
  });
  // A version that the server will never take holds up the rest, so its correction takes its place.
  const corrected = firstUnsent && isCorrectedBy(firstUnsent, edited) ? firstUnsent.payload : null;
  const record = corrected ? { ...edited, baseRevision: corrected.baseRevision } : edited;

  await putRecords(sql, entity, [record]);
  if (corrected) await dropUnsentVersions(sql, record.id);
  await appendItem(sql, toPushItem(entity, record), serverRecord);
  if (record.baseRevision === null)
    for (const file of filesOf(entity, record)) await queueUpload(sql, file, entity, record);
  return record;
}

/** Everything that `work` saves is stored together or not at all. Then screens and sync hear of it. */
export async function editRecords<T>(
  session: Session,
  work: (edit: Edit) => Promise<T>,
): Promise<T> {
  const topics = new Set<Topic>(["outbox"]);
  const result = await session.database.transaction((sql) =>
    work({
      sql,
      async save<E extends Entity>(entity: E, entries: Unstamped<Records[E]>) {
        topics.add(entity);
        return (await writeRecord(session, sql, entity, entries)) as Records[E];
      },
    }),
  );
  session.events.emit({ type: "changed", topics: [...topics] });
  void session.worker.sync();
  return result;
}

export function saveRecord<E extends Entity>(
  session: Session,
  entity: E,
  entries: Unstamped<Records[E]>,
): Promise<Records[E]> {
  return editRecords(session, (edit) => edit.save(entity, entries));
}
