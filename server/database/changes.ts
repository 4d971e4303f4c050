import { entities, type Entity, type Envelope, type PastVersion } from "@tackline/rules";
import type { Sql } from "./pool";
import { recordTables } from "./recordTables";
import { recordJson } from "./tableSql";

/** The changes after `from`, up to and including `to`. */
export interface ChangeRange {
  projectId: string;
  from: number;
  to: number;
}

export type Changes = Record<Entity, Envelope[] | null> & { history: PastVersion[] | null };

const VISIBLE_IN_RANGE =
  "project_id = $1 AND seq > $2 AND seq <= $3 AND (audience IS NULL OR $4 = ANY(audience))";

function changedRecords(entity: Entity): string {
  const table = recordTables[entity];
  return `(SELECT json_agg(${recordJson(table)}) FROM ${table.name} WHERE ${VISIBLE_IN_RANGE}) AS "${entity}"`;
}

const SQL = {
  inRange: `
    SELECT ${entities.map(changedRecords).join(", ")}, (
      SELECT json_agg(json_build_object('entity', entity, 'record', record, 'lost', lost))
      FROM history WHERE ${VISIBLE_IN_RANGE}
    ) AS history`,
};

export async function findChanges(
  sql: Sql,
  userId: string,
  { projectId, from, to }: ChangeRange,
): Promise<Changes> {
  return (await sql.query({ name: "changes", text: SQL.inRange }, [projectId, from, to, userId]))
    .rows[0];
}
