import type { Entity, Envelope, MediaFile, Refusal } from "@tackline/rules";
import type { Sql } from "./database";

/** A file that the server does not have yet. */
export interface Upload extends MediaFile {
  entity: Entity;
  recordId: string;
  /** Queued again after a restore. The server may well have it. */
  resent: boolean;
  attempts: number;
  lastError: Refusal | null;
}

const UPLOADS =
  "SELECT path, mime, entity, record_id AS recordId, resent, attempts, last_error AS lastError FROM uploads";

const SQL = {
  add: "INSERT OR IGNORE INTO uploads (path, mime, entity, record_id, project_id, resent) VALUES (?, ?, ?, ?, ?, ?)",
  all: `${UPLOADS} ORDER BY rowid`,
  // The server takes a file once it has its record. A file that keeps failing lets the others past.
  next: `
    ${UPLOADS} WHERE last_error IS NULL AND record_id NOT IN (SELECT entity_id FROM outbox WHERE op = 'create')
    ORDER BY attempts, entity = 'document', rowid LIMIT 1`,
  has: "SELECT 1 FROM uploads WHERE path = ?",
  countAttempt: "UPDATE uploads SET attempts = attempts + 1, last_error = ? WHERE path = ?",
  retry: "UPDATE uploads SET last_error = NULL WHERE last_error IS NOT NULL",
  remove: "DELETE FROM uploads WHERE path = ?",
};

async function queryUploads(sql: Sql, statement: string): Promise<Upload[]> {
  const rows = await sql.all<Omit<Upload, "lastError"> & { lastError: string | null }>(statement);
  return rows.map((row) => ({
    ...row,
    resent: Boolean(row.resent),
    lastError: JSON.parse(row.lastError ?? "null"),
  }));
}

export async function queueUpload(
  sql: Sql,
  { path, mime }: MediaFile,
  entity: Entity,
  record: Envelope,
  resent: boolean = false,
): Promise<void> {
  await sql.run(SQL.add, [path, mime, entity, record.id, record.projectId, Number(resent)]);
}

export function listUploads(sql: Sql): Promise<Upload[]> {
  return queryUploads(sql, SQL.all);
}

export async function getNextUpload(sql: Sql): Promise<Upload | undefined> {
  return (await queryUploads(sql, SQL.next))[0];
}

export async function isUnsentFile(sql: Sql, path: string): Promise<boolean> {
  return (await sql.all(SQL.has, [path])).length > 0;
}

/** With a refusal, the upload is failed until it is retried. */
export async function countUploadAttempt(
  sql: Sql,
  path: string,
  refusal: Refusal | null,
): Promise<void> {
  await sql.run(SQL.countAttempt, [refusal && JSON.stringify(refusal), path]);
}

export function retryFailedUploads(sql: Sql): Promise<number> {
  return sql.run(SQL.retry);
}

export async function removeUpload(sql: Sql, path: string): Promise<void> {
  await sql.run(SQL.remove, [path]);
}
