import { entities, type Entity, type Envelope } from "@tackline/rules";
import type { Pool } from "pg";
import { gathered } from "./gather";
import { recordTables } from "./recordTables";
import { recordJson } from "./tableSql";

/** The changes after `from`, up to and including `to`. */
export interface ChangeRange {
  projectId: string;
  from: number;
  to: number;
}

export interface Change {
  entity: Entity;
  record: Envelope;
  /** Null for a current version. */
  lost: boolean | null;
  /** Null for every member of the project. */
  audience: string[] | null;
}

const IN_RANGE = "project_id = $1 AND seq > $2 AND seq <= $3";

function changedRecords(entity: Entity): string {
  const table = recordTables[entity];
  return `SELECT '${entity}', ${recordJson(table)}, NULL, to_json(audience) FROM ${table.name} WHERE ${IN_RANGE}`;
}

const SQL = {
  inRange: [
    `SELECT entity, record, lost, to_json(audience) AS audience FROM history WHERE ${IN_RANGE}`,
    ...entities.map(changedRecords),
  ].join(" UNION ALL "),
};

async function readRange(pool: Pool, { projectId, from, to }: ChangeRange): Promise<Change[]> {
  return (await pool.query({ name: "changes", text: SQL.inRange }, [projectId, from, to])).rows;
}

const readRangeOnce = gathered((pool, ranges: ChangeRange[]) => {
  const reads = new Map<string, Promise<Change[]>>();
  return Promise.all(
    ranges.map((range) => {
      const key = JSON.stringify(range);
      const read = reads.get(key) ?? readRange(pool, range);
      reads.set(key, read);
      return read;
    }),
  );
});

/** Those that this member of the project may see. */
export async function findChanges(
  pool: Pool,
  userId: string,
  range: ChangeRange,
): Promise<Change[]> {
  const changes = await readRangeOnce(pool, range);
  return changes.filter(({ audience }) => audience?.includes(userId) ?? true);
}
