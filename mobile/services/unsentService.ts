import { filesOf, type Entity, type Envelope, type Refusal } from "@tackline/rules";
import type { Sql } from "./database";
import { clearIfRemoved } from "./directoryService";
import { dropUnsentVersions } from "./editService";
import { getServerRecord, listItemsOfRecord, listOutbox, retryFailedItems } from "./outboxService";
import { sendableItems } from "./pushService";
import { getRecord, putRecords, removeRecord } from "./recordService";
import type { Session } from "./session";
import { isUnsentFile, listUploads, removeUpload, retryFailedUploads } from "./uploadQueueService";

/** A record with an edit or a file that the server lacks. However many, it counts as one pending. */
export interface UnsentWork {
  entity: Entity;
  record: Envelope;
  refusal: Refusal | null;
  /** It waits for something that failed. */
  isBlocked: boolean;
}

export interface UnsentRecord {
  id: string;
  projectId: string;
  failures: number;
}

const SQL = {
  records:
    "SELECT id, project_id AS projectId, count(last_error) AS failures FROM unsent GROUP BY id",
};

export function listUnsentRecords(sql: Sql): Promise<UnsentRecord[]> {
  return sql.all(SQL.records);
}

export async function listUnsentWork(sql: Sql): Promise<UnsentWork[]> {
  const items = await listOutbox(sql);
  const sendable = new Set(sendableItems(items));
  const byRecord = new Map<string, UnsentWork>();

  for (const item of items) {
    const refusal = byRecord.get(item.payload.id)?.refusal ?? item.lastError;
    byRecord.set(item.payload.id, {
      entity: item.entity,
      record: item.payload,
      refusal,
      isBlocked: !refusal && !sendable.has(item),
    });
  }
  for (const { entity, recordId, lastError } of await listUploads(sql)) {
    const known = byRecord.get(recordId);
    const record = await getRecord(sql, entity, recordId);
    if (record)
      byRecord.set(recordId, {
        isBlocked: false,
        ...known,
        entity,
        record,
        refusal: known?.refusal ?? lastError,
      });
  }
  return [...byRecord.values()];
}

/** Gives failed work another go, and syncs at once. Resolves to whether records could be synced. */
export async function retryEverything({
  database,
  events,
  worker,
  media,
}: Session): Promise<boolean> {
  const retries = (await retryFailedItems(database)) + (await retryFailedUploads(database));
  if (retries > 0) events.emit({ type: "changed", topics: ["outbox"] });
  void media.uploads.runAfresh();
  void media.keeper.runAfresh();
  return worker.syncAfresh();
}

/** Returns the files that nothing needs any more. */
async function giveUp(sql: Sql, { entity, record }: UnsentWork): Promise<string[]> {
  if ((await listItemsOfRecord(sql, record.id)).length > 0) {
    const serverRecord = await getServerRecord(sql, record.id);
    await (serverRecord
      ? putRecords(sql, entity, [serverRecord])
      : removeRecord(sql, entity, record.id));
    await dropUnsentVersions(sql, record.id);
    // Only an edit is given up. The record lives on, and still needs its files.
    if (serverRecord) return [];
  }

  const paths: string[] = [];
  for (const { path } of filesOf(entity, record)) {
    if (await isUnsentFile(sql, path)) paths.push(path);
    await removeUpload(sql, path);
  }
  return paths;
}

/** Gives up a record's unsent work, and goes back to the server's version if there is one. */
export async function discardUnsent(
  { database, events, folder, worker }: Session,
  work: UnsentWork,
): Promise<void> {
  const paths = await database.transaction(async (sql) => {
    const unneeded = await giveUp(sql, work);
    await clearIfRemoved(sql, folder, work.record.projectId);
    return unneeded;
  });
  await Promise.all(paths.map(folder.remove));
  events.emit({ type: "changed", topics: [work.entity, "outbox"] });
  void worker.sync();
}
