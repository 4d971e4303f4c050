import type { Envelope } from "../records/envelope";
import { audienceOf, kinds, referencesOf, type Entity } from "../records/kinds";
import type { Reference } from "../records/reference";
import { refusalStatus, type Refusal, type RefusalCode } from "../refusals";
import type { Actor } from "../rights";
import { addVersion, ancestorsOf, hasLost, hasRevision, type Lineage } from "./lineage";
import { isEdit, type Edit, type ReadItem } from "./readPush";
import type { PastVersion, PushResult } from "./wire";

/** What the server has stored that bears on a push. */
export interface PushContext {
  user: Actor;
  now: number;
  /** The projects that the user is a member of. */
  projects: Map<string, { archived: boolean; memberIds: string[] }>;
  /** By `recordKey`: the records that the push edits or refers to. */
  lineages: Map<string, Lineage>;
}

/** What a push did to one record. */
export interface RecordChange {
  entity: Entity;
  before: Lineage | undefined;
  after: Lineage;
}

export interface Judgement {
  results: PushResult[];
  changes: RecordChange[];
}

export function recordKey(entity: Entity, id: string): string {
  return `${entity}/${id}`;
}

function refusedResult(refusal: Refusal): PushResult {
  return { outcome: "refused", status: refusalStatus[refusal.code], refusal };
}

function canSee(user: Actor, entity: Entity, record: Envelope): boolean {
  return audienceOf(entity, record)?.includes(user.id) ?? true;
}

function isReachable({ entity, id }: Reference, projectId: string, context: PushContext): boolean {
  const target = context.lineages.get(recordKey(entity, id))?.current;
  return target?.projectId === projectId && canSee(context.user, entity, target);
}

/** Whoever may see a record must also be allowed to see what it refers to. */
function sharesAudience({ entity, id }: Reference, edit: Edit, context: PushContext): boolean {
  const target = context.lineages.get(recordKey(entity, id))?.current;
  const allowed = target && audienceOf(entity, target);
  if (!allowed) return true;
  const audience = audienceOf(edit.entity, edit.record);
  return audience !== null && audience.every((userId) => allowed.includes(userId));
}

function isForMembers({ entity, record }: Edit, { projects }: PushContext): boolean {
  const memberIds = projects.get(record.projectId)?.memberIds ?? [];
  return audienceOf(entity, record)?.every((userId) => memberIds.includes(userId)) ?? true;
}

function reasonToRefuse(
  edit: Edit,
  stored: Envelope | undefined,
  context: PushContext,
): RefusalCode | null {
  const { entity, op, record } = edit;
  const { user, projects } = context;
  if (projects.get(record.projectId)?.archived) return "projectArchived";
  if (!stored && op !== "create") return "missingRecord";

  const isAllowed = stored
    ? canSee(user, entity, stored) && kinds[entity].canChange(user, stored, record)
    : kinds[entity].canCreate(user, record) && isForMembers(edit, context);
  if (!isAllowed) return "notAllowed";

  const references = referencesOf(entity, record);
  if (!references.every((reference) => isReachable(reference, record.projectId, context))) {
    return "missingRecord";
  }
  return references.every((reference) => sharesAudience(reference, edit, context))
    ? null
    : "notAllowed";
}

/** The record's lineage with the edit in it, or the reason that it cannot go in. */
function applyEdit(
  edit: Edit,
  lineage: Lineage | undefined,
  context: PushContext,
): Lineage | RefusalCode {
  const stored = lineage?.current;
  if (!context.projects.has(edit.record.projectId)) return "notMember";
  if (stored && stored.projectId !== edit.record.projectId) return "notAllowed";
  if (lineage && hasRevision(lineage, edit.id)) return lineage;

  const record = {
    ...edit.record,
    createdBy: stored?.createdBy ?? context.user.id,
    createdAt: stored?.createdAt ?? edit.record.createdAt,
    updatedBy: context.user.id,
  };
  const reason = reasonToRefuse({ ...edit, record }, stored, context);
  if (reason) return reason;
  return lineage ? addVersion(lineage, record, context.now) : { current: record, past: [] };
}

/** Decides each item in order. It stores nothing: the caller writes `changes`. */
export function judgePush(items: ReadItem[], stored: PushContext): Judgement {
  const context = { ...stored, lineages: new Map(stored.lineages) };
  const changes = new Map<string, RecordChange>();
  const stuckRecordIds = new Set<string | undefined>();

  function neverArrived({ entity, id }: Reference): boolean {
    return stuckRecordIds.has(id) && !context.lineages.has(recordKey(entity, id));
  }

  function judge(item: ReadItem): PushResult {
    if (!isEdit(item)) {
      stuckRecordIds.add(item.recordId);
      return refusedResult(item.refusal);
    }
    const { id, entity, record } = item;
    if (stuckRecordIds.has(record.id) || referencesOf(entity, record).some(neverArrived)) {
      stuckRecordIds.add(record.id);
      return { outcome: "blocked" };
    }

    const key = recordKey(entity, record.id);
    const lineage = context.lineages.get(key);
    const after = applyEdit(item, lineage, context);
    if (typeof after === "string") {
      stuckRecordIds.add(record.id);
      return refusedResult({ code: after });
    }
    if (after !== lineage) {
      context.lineages.set(key, after);
      changes.set(key, { entity, before: stored.lineages.get(key), after });
    }
    return { outcome: hasLost(after, id) ? "conflict" : "saved" };
  }

  const results = items.map(judge);
  return { results, changes: [...changes.values()] };
}

function historyOf(entity: Entity, lineage: Lineage): PastVersion[] {
  const ancestors = ancestorsOf(lineage);
  return lineage.past.map((record) => ({ entity, record, lost: !ancestors.has(record.revision) }));
}

/** The history entries that a change adds, or whose `lost` mark it turns. */
export function changedHistory({ entity, before, after }: RecordChange): PastVersion[] {
  const earlier = before ? historyOf(entity, before) : [];
  const wasLost = new Map(earlier.map(({ record, lost }) => [record.revision, lost]));
  return historyOf(entity, after).filter(
    ({ record, lost }) => wasLost.get(record.revision) !== lost,
  );
}
