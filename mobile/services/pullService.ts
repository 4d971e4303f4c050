import {
  entities,
  pagesAfter,
  unpackPage,
  type Envelope,
  type Offer,
  type PackedPage,
  type PullPage,
} from "@tackline/rules";
import { NoSignalError, type Api } from "./api";
import type { Sql } from "./database";
import { putDirectory } from "./directoryService";
import type { Topic } from "./events";
import { putHistory } from "./historyService";
import {
  listEditedRecordIds,
  removeItems,
  retryFailedItems,
  setServerRecord,
} from "./outboxService";
import { putRecords } from "./recordService";
import { recoverFromRestore } from "./restoreService";
import { getSetting, setSetting } from "./settingService";
import type { SyncContext } from "./syncWorker";
import { retryFailedUploads } from "./uploadQueueService";

// Short, so that the phone soon has something to store and to show.
const FIRST_PAGE = 1250;

interface StoredPage {
  topics: Topic[];
  /** The page gave some unsent work a new chance. */
  shouldPush: boolean;
}

/** A version that comes back in a pull has arrived, even if the reply to its push never did. */
async function confirmArrivals(sql: Sql, page: PullPage): Promise<Set<string>> {
  const versions: Envelope[] = [
    ...Object.values(page.records).flat(),
    ...page.history.map(({ record }) => record),
  ];
  await removeItems(
    sql,
    versions.map(({ revision }) => revision),
  );
  return new Set(await listEditedRecordIds(sql));
}

async function storeRecords(sql: Sql, page: PullPage, unsentIds: Set<string>): Promise<void> {
  for (const entity of entities) {
    const records: Envelope[] | undefined = page.records[entity];
    if (!records) continue;
    await putRecords(
      sql,
      entity,
      records.filter(({ id }) => !unsentIds.has(id)),
    );
    for (const record of records.filter(({ id }) => unsentIds.has(id)))
      await setServerRecord(sql, entity, record);
  }
  if (page.history.length > 0) await putHistory(sql, page.history);
}

/** New rights can mend any refusal, and new records can mend one over a missing record. */
async function retryWhatThePageMayMend(sql: Sql, page: PullPage): Promise<boolean> {
  if (page.directory) return (await retryFailedItems(sql)) > 0;
  return Object.keys(page.records).length > 0 && (await retryFailedItems(sql, "missingRecord")) > 0;
}

async function storePage(
  { userId, clock, folder }: SyncContext,
  sql: Sql,
  page: PullPage,
): Promise<StoredPage> {
  if (page.restored) await recoverFromRestore(sql, folder, userId);
  const hasUnsent = (await listEditedRecordIds(sql)).length > 0;
  await storeRecords(sql, page, hasUnsent ? await confirmArrivals(sql, page) : new Set());
  if (page.directory) {
    await putDirectory(sql, folder, page.directory);
    await retryFailedUploads(sql);
  }
  await setSetting(sql, "since", page.since);
  if (!page.more) await setSetting(sql, "syncedAt", clock.now());

  const topics: Topic[] = page.directory
    ? ["directory", ...entities]
    : entities.filter((entity) => page.records[entity]);
  if (page.directory || page.history.length > 0) topics.push("history");
  if (page.directory || hasUnsent) topics.push("outbox");
  const hasRetries = hasUnsent && (await retryWhatThePageMayMend(sql, page));
  return { topics, shouldPush: page.restored || hasRetries };
}

/** True if there is now more to push. */
async function takePage(context: SyncContext, page: PullPage): Promise<boolean> {
  const { topics, shouldPush } = await context.database.transaction((sql) =>
    storePage(context, sql, page),
  );
  if (topics.length > 0) context.events.emit({ type: "changed", topics });
  return shouldPush;
}

async function fetchPage(api: Api, since: string, limit: number): Promise<PullPage> {
  const page = await api.get<PackedPage>("/sync/pull", { since, limit });
  if (typeof page.since !== "string") throw new NoSignalError("Not a reply to a pull");
  return unpackPage(page);
}

/** Pulls to the end, storing each page with its cursor. True if there is now more to push. */
export async function pullChanges(context: SyncContext, limit: number): Promise<boolean> {
  const { api, database } = context;
  let shouldPush = false;
  const since = (await getSetting(database, "since")) ?? "";
  let coming: Promise<PullPage> | null = fetchPage(api, since, Math.min(limit, FIRST_PAGE));
  while (coming) {
    const page: PullPage = await coming;
    // The next page travels while this one is stored. If it fails, that is seen in its turn.
    coming = page.more ? fetchPage(api, page.since, limit) : null;
    coming?.catch(() => undefined);

    if (await takePage(context, page)) shouldPush = true;
  }
  return shouldPush;
}

/** Stores the pages that came with nudges. True if that leaves nothing to pull or to push. */
export async function takeOffers(context: SyncContext, offers: Offer[]): Promise<boolean> {
  const pages = pagesAfter((await getSetting(context.database, "since")) ?? "", offers);
  for (const page of pages ?? []) if (await takePage(context, page)) return false;
  return pages !== null;
}
