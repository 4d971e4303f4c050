import {
  audienceOf,
  changedHistory,
  entities,
  type Entity,
  type Envelope,
  type RecordChange,
} from "@tackline/rules";
import type { AddressedAlert } from "../adapters/push";
import { advanceCounter, type LockedProject } from "../database/counters";
import { inBatches, publish, type ServerEvent } from "../database/events";
import { storeHistory } from "../database/history";
import type { Sql } from "../database/pool";
import { setSeq, storeRecords } from "../database/records";

/** All that one push does to one project. */
export interface ProjectChanges {
  changes: RecordChange[];
  alerts: AddressedAlert[];
  newMessageIds: string[];
}

/** For the members who are in any of the audiences. */
function nudges(project: LockedProject, audiences: (string[] | null)[]): ServerEvent[] {
  const userIds = project.members
    .map(({ id }) => id)
    .filter((id) => audiences.some((audience) => audience?.includes(id) ?? true));
  return inBatches(userIds).map((batch) => ({ type: "nudge", userIds: batch }));
}

/** Writes the changes of one locked project, and tells those who may see them once that commits. */
export async function storeChanges(
  sql: Sql,
  project: LockedProject,
  { changes, alerts, newMessageIds }: ProjectChanges,
): Promise<void> {
  if (changes.length === 0) return;
  const rows = [
    ...changes.map(({ entity, before, after: { current } }) => ({
      entity,
      record: current,
      isNew: !before,
      audience: audienceOf(entity, current),
    })),
    ...alerts.map(({ alert, userIds }) => ({
      entity: "alert",
      record: alert,
      isNew: true,
      audience: userIds,
    })),
  ];
  let seq = project.seq;

  // The current version is always numbered after its history, also when it beat the edit and did
  // not change. So a phone that has pulled any version of a record goes on to pull the right one.
  await storeHistory(
    sql,
    changes.flatMap(changedHistory).map((version) => ({ ...version, seq: ++seq })),
  );
  for (const entity of entities) {
    const ofKind = rows.filter((row) => row.entity === entity);
    await storeRecords(
      sql,
      entity,
      ofKind.map(({ record, isNew, audience }) => ({ record, isNew, audience, seq: ++seq })),
    );
  }
  await advanceCounter(sql, project.id, seq);

  const audiences = rows.map(({ audience }) => audience);
  await publish(sql, [
    ...inBatches(newMessageIds).map((ids): ServerEvent => ({ type: "messages", ids })),
    ...nudges(project, audiences),
  ]);
}

/** Makes phones pull a record again. That is no edit: its revision and times stay as they are. */
export async function announceAgain(
  sql: Sql,
  project: LockedProject,
  entity: Entity,
  record: Envelope,
): Promise<void> {
  const seq = project.seq + 1;
  await setSeq(sql, { entity, id: record.id }, seq);
  await advanceCounter(sql, project.id, seq);
  await publish(sql, nudges(project, [audienceOf(entity, record)]));
}
