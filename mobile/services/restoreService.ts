import { entities, type PushItem } from "@tackline/rules";
import type { Sql } from "./database";
import { listHistoryUpdatedBy } from "./historyService";
import { prependResentItems, toPushItem } from "./outboxService";
import { listRecordsUpdatedBy } from "./recordService";

function creationsFirst(a: PushItem, b: PushItem): number {
  const byOperation = Number(b.op === "create") - Number(a.op === "create");
  return byOperation || Date.parse(a.payload.updatedAt) - Date.parse(b.payload.updatedAt);
}

/**
 * Queues every version that the user ever wrote, because a restored server may have lost any of
 * them. The fresh pull then takes off the queue each one that the server still has.
 */
export async function queueOwnWorkAgain(sql: Sql, userId: string): Promise<void> {
  const history = await listHistoryUpdatedBy(sql, userId);
  const itemsByKind: PushItem[][] = [];
  for (const entity of entities) {
    const past = history.filter((version) => version.entity === entity).map(({ record }) => record);
    const versions = [...past, ...(await listRecordsUpdatedBy(sql, entity, userId))];
    itemsByKind.push(versions.map((record) => toPushItem(entity, record)).sort(creationsFirst));
  }
  await prependResentItems(sql, itemsByKind.flat());
}
