import { entities, type Entity, type Envelope, type Records } from "@tackline/rules";
import type { SqlValue } from "../types/device";
import type { Sql } from "./database";

const TABLES: Record<Entity, string> = {
  alignment: "alignments",
  mix: "mixes",
  shift: "shifts",
  pin: "pins",
  note: "notes",
  photo: "photos",
  document: "documents",
  message: "messages",
  alert: "alerts",
};

const SQL = {
  get: (table: string) => `SELECT record FROM ${table} WHERE id = ?`,
  updatedBy: (table: string) => `SELECT record FROM ${table} WHERE record ->> 'updatedBy' = ?`,
  put: (table: string) => `
    INSERT INTO ${table} (id, record) SELECT value ->> 'id', value FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET record = excluded.record`,

  remove: (table: string) => `DELETE FROM ${table} WHERE id = ?`,
  removeSynced: (table: string) =>
    `DELETE FROM ${table} WHERE project_id = ? AND id NOT IN (SELECT id FROM unsent)`,
};

/** For any statement that selects a `record` column. */
export async function queryRecords<R>(
  sql: Sql,
  statement: string,
  values: SqlValue[] = [],
): Promise<R[]> {
  const rows = await sql.all<{ record: string }>(statement, values);
  return rows.map((row) => JSON.parse(row.record));
}

/** Deleted records too. */
export async function getRecord<E extends Entity>(
  sql: Sql,
  entity: E,
  id: string,
): Promise<Records[E] | null> {
  const [record] = await queryRecords<Records[E]>(sql, SQL.get(TABLES[entity]), [id]);
  return record ?? null;
}

export function listRecordsUpdatedBy(
  sql: Sql,
  entity: Entity,
  userId: string,
): Promise<Envelope[]> {
  return queryRecords(sql, SQL.updatedBy(TABLES[entity]), [userId]);
}

/** A trigger moves each version that is replaced to the history. */
export async function putRecords(sql: Sql, entity: Entity, records: Envelope[]): Promise<void> {
  await sql.run(SQL.put(TABLES[entity]), [JSON.stringify(records)]);
}

export async function removeRecord(sql: Sql, entity: Entity, id: string): Promise<void> {
  await sql.run(SQL.remove(TABLES[entity]), [id]);
}

export async function removeSyncedRecords(sql: Sql, projectId: string): Promise<void> {
  for (const entity of entities) await sql.run(SQL.removeSynced(TABLES[entity]), [projectId]);
}
