import type { Entity, Envelope } from "@tackline/rules";
import type { Sql } from "./database";
import { editRecords } from "./editService";
import { listUnsettledLosses, settleLosses } from "./historyService";
import { getRecord } from "./recordService";
import type { Session } from "./session";

/** An edit of the user's that lost, beside the version that stands. */
export interface Conflict {
  entity: Entity;
  mine: Envelope;
  theirs: Envelope;
}

/** One for each record: the user's last losing version holds their earlier ones. */
export async function listConflicts(sql: Sql, userId: string): Promise<Conflict[]> {
  const conflicts = new Map<string, Conflict>();
  for (const { entity, record: mine } of await listUnsettledLosses(sql, userId)) {
    const theirs = await getRecord(sql, entity, mine.id);
    if (theirs && theirs.revision !== mine.revision)
      conflicts.set(mine.id, { entity, mine, theirs });
  }
  return [...conflicts.values()];
}

/** Either way, both versions stay in the history. */
export async function settleConflict(
  session: Session,
  { entity, mine, theirs }: Conflict,
  choice: "mine" | "theirs",
): Promise<void> {
  await editRecords(session, async ({ sql, save }) => {
    if (choice === "mine") await save(entity, { ...mine, revision: theirs.revision });
    await settleLosses(sql, mine.id);
  });
  session.events.emit({ type: "changed", topics: ["history"] });
}
