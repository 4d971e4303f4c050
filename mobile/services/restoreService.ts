import { entities, filesOf, type PushItem } from "@tackline/rules";
import type { Sql } from "./database";
import { listHistoryUpdatedBy } from "./historyService";
import type { MediaFolder } from "./mediaFolder";
import { forgetMessageOrder } from "./messageService";
import { prependResentItems, toPushItem } from "./outboxService";
import { listRecordsUpdatedBy } from "./recordService";
import { queueUpload } from "./uploadQueueService";

async function queueFilesAgain(sql: Sql, folder: MediaFolder, items: PushItem[]): Promise<void> {
  for (const { entity, payload } of items.filter(({ op }) => op === "create")) {
    for (const file of filesOf(entity, payload)) {
      if (await folder.find(file.path)) await queueUpload(sql, file, entity, payload, true);
    }
  }
}

function creationsFirst(a: PushItem, b: PushItem): number {
  const byOperation = Number(b.op === "create") - Number(a.op === "create");
  return byOperation || Date.parse(a.payload.updatedAt) - Date.parse(b.payload.updatedAt);
}

/**
 * Queues every version that the user ever wrote, because a restored server may have lost any of
 * them. The fresh pull then takes off the queue each one that the server still has.
 */
export async function recoverFromRestore(
  sql: Sql,
  folder: MediaFolder,
  userId: string,
): Promise<void> {
  const history = await listHistoryUpdatedBy(sql, userId);
  const itemsByKind: PushItem[][] = [];
  // An alert names the user who caused it, but only the server can write one.
  for (const entity of entities.filter((kind) => kind !== "alert")) {
    const past = history.filter((version) => version.entity === entity).map(({ record }) => record);
    const versions = [...past, ...(await listRecordsUpdatedBy(sql, entity, userId))];
    itemsByKind.push(versions.map((record) => toPushItem(entity, record)).sort(creationsFirst));
  }
  await prependResentItems(sql, itemsByKind.flat());
  await queueFilesAgain(sql, folder, itemsByKind.flat());
  await forgetMessageOrder(sql);
}
