import { changedHistory, entities, type RecordChange } from "@tackline/rules";
import { advanceCounter, type LockedProject } from "../database/counters";
import { publishFrame } from "../database/events";
import { storeHistory } from "../database/history";
import { listMemberIds } from "../database/members";
import type { Sql } from "../database/pool";
import { storeRecords } from "../database/records";

/** Writes the changes of one locked project, and nudges its members once that commits. */
export async function storeChanges(
  sql: Sql,
  project: LockedProject,
  changes: RecordChange[],
): Promise<void> {
  if (changes.length === 0) return;
  let seq = project.seq;

  // The current version is always numbered after its history, also when it beat the edit and did
  // not change. So a phone that has pulled any version of a record goes on to pull the right one.
  await storeHistory(
    sql,
    changes.flatMap(changedHistory).map((version) => ({ ...version, seq: ++seq })),
  );
  for (const entity of entities) {
    const ofKind = changes.filter((change) => change.entity === entity);
    await storeRecords(
      sql,
      entity,
      ofKind.map(({ after }) => ({ ...after.current, seq: ++seq })),
    );
  }

  await advanceCounter(sql, project.id, seq);
  await publishFrame(sql, await listMemberIds(sql, [project.id]), { type: "nudge" });
}
