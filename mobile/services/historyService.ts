import type { Entity, Envelope, PastVersion } from "@tackline/rules";
import type { Sql } from "./database";

interface HistoryRow {
  entity: Entity;
  record: string;
  lost: number;
}

const SQL = {
  put: `
    INSERT INTO history (entity, record, lost)
    SELECT value ->> 'entity', value -> 'record', value ->> 'lost' FROM json_each(?) WHERE true
    ON CONFLICT (record_id, revision) DO UPDATE SET record = excluded.record, lost = excluded.lost`,
  ofRecord:
    "SELECT entity, record, lost FROM history WHERE record_id = ? ORDER BY record ->> 'updatedAt' DESC",
  updatedBy: "SELECT entity, record, lost FROM history WHERE updated_by = ?",
  unsettled: `
    SELECT entity, record, lost FROM history WHERE lost AND NOT settled AND updated_by = ?
    ORDER BY record ->> 'updatedAt'`,
  settle: "UPDATE history SET settled = 1 WHERE record_id = ? AND lost",
  removeUnsent:
    "DELETE FROM history WHERE record_id = ?1 AND revision IN (SELECT id FROM outbox WHERE entity_id = ?1)",
  removeSynced:
    "DELETE FROM history WHERE project_id = ? AND revision NOT IN (SELECT id FROM outbox)",
};

async function queryVersions<R extends Envelope>(
  sql: Sql,
  statement: string,
  value: string,
): Promise<PastVersion<R>[]> {
  const rows = await sql.all<HistoryRow>(statement, [value]);
  return rows.map((row) => ({
    entity: row.entity,
    record: JSON.parse(row.record),
    lost: row.lost === 1,
  }));
}

export async function putHistory(sql: Sql, versions: PastVersion[]): Promise<void> {
  await sql.run(SQL.put, [JSON.stringify(versions)]);
}

/** Newest first. */
export function listHistory<R extends Envelope>(
  sql: Sql,
  recordId: string,
): Promise<PastVersion<R>[]> {
  return queryVersions(sql, SQL.ofRecord, recordId);
}

export function listHistoryUpdatedBy(sql: Sql, userId: string): Promise<PastVersion[]> {
  return queryVersions(sql, SQL.updatedBy, userId);
}

export async function removeUnsentHistory(sql: Sql, recordId: string): Promise<void> {
  await sql.run(SQL.removeUnsent, [recordId]);
}

export async function removeSyncedHistory(sql: Sql, projectId: string): Promise<void> {
  await sql.run(SQL.removeSynced, [projectId]);
}

/** The user's versions that lost, oldest first, until they have chosen between the two. */
export function listUnsettledLosses(sql: Sql, userId: string): Promise<PastVersion[]> {
  return queryVersions(sql, SQL.unsettled, userId);
}

export async function settleLosses(sql: Sql, recordId: string): Promise<void> {
  await sql.run(SQL.settle, [recordId]);
}
