import type { Entity, Envelope, Records, Reference } from "@tackline/rules";
import type { Sql } from "./pool";
import { recordTables } from "./recordTables";
import { ENVELOPE_FIELDS, recordJson } from "./tableSql";
import { insert, pluck, upsert, type Row } from "./writeRows";

/** With its place in the project's order of changes. */
export type Sequenced<T> = T & { seq: number };

/** A null audience is every member of the project. */
export type StoredRecord = Sequenced<{
  record: Envelope;
  isNew: boolean;
  audience: string[] | null;
}>;

/** A record, and how one user stands to its project. */
export interface RecordStanding {
  record: Envelope;
  isMember: boolean;
  isArchived: boolean;
}

export async function findRecords<E extends Entity>(
  sql: Sql,
  entity: E,
  ids: string[],
): Promise<Records[E][]> {
  const table = recordTables[entity];
  const text = `SELECT ${recordJson(table)} AS record FROM ${table.name} WHERE id = ANY($1)`;
  const { rows } = await sql.query({ name: `find ${entity}`, text }, [ids]);
  return rows.map((row) => row.record);
}

export async function findStanding(
  sql: Sql,
  userId: string,
  { entity, id }: Reference,
): Promise<RecordStanding | undefined> {
  const table = recordTables[entity];
  const text = `
    SELECT ${recordJson(table)} AS record, archived AS "isArchived", NOT projects.deleted AND EXISTS (
      SELECT FROM project_members WHERE project_id = projects.id AND user_id = $2 AND NOT removed
    ) AS "isMember"
    FROM ${table.name} JOIN projects ON projects.id = project_id WHERE ${table.name}.id = $1`;
  return (await sql.query({ name: `standing ${entity}`, text }, [id, userId])).rows[0];
}

/** Moves a record in the order of changes, so that phones pull it again. */
export async function setSeq(sql: Sql, { entity, id }: Reference, seq: number): Promise<void> {
  await sql.query(`UPDATE ${recordTables[entity].name} SET seq = $2 WHERE id = $1`, [id, seq]);
}

export async function storeRecords(
  sql: Sql,
  entity: Entity,
  stored: StoredRecord[],
): Promise<void> {
  if (stored.length === 0) return;
  const { name, fields, details = {} } = recordTables[entity];
  const records: Row[] = stored.map(({ record }) => record);
  const types = Object.keys(details);
  const theirDetails = records.map((record): Row =>
    Object(types.map((type) => record[type]).find(Boolean)),
  );

  const lists = {
    ...pluck(records, [...ENVELOPE_FIELDS, ...fields]),
    ...pluck(theirDetails, Object.values(details).flat()),
    ...pluck(stored, ["seq", "audience"]),
  };
  if (stored.every(({ isNew }) => isNew)) await insert(sql, name, lists);
  else await upsert(sql, name, ["id"], lists);
}
