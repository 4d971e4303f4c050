import type { ProjectDocument } from "@tackline/rules";
import type { Sql } from "./database";
import { queryRecords } from "./recordService";

export interface ListedDocument {
  document: ProjectDocument;
  /** This phone's own choice. It never syncs. */
  keepOffline: boolean;
}

const SQL = {
  ofProject: `
    SELECT record, keep_offline FROM documents WHERE project_id = ? AND deleted = 0
    ORDER BY record ->> 'folder' = '', lower(record ->> 'folder'), lower(record ->> 'name')`,
  kept: "SELECT record FROM documents WHERE keep_offline AND deleted = 0",
  unkept: "SELECT record FROM documents WHERE NOT keep_offline OR deleted",
  setKept: "UPDATE documents SET keep_offline = ? WHERE id = ?",
};

/** By folder, with those in no folder last. */
export async function listDocuments(sql: Sql, projectId: string): Promise<ListedDocument[]> {
  const rows = await sql.all<{ record: string; keep_offline: number }>(SQL.ofProject, [projectId]);
  return rows.map((row) => ({
    document: JSON.parse(row.record),
    keepOffline: row.keep_offline === 1,
  }));
}

export function listKeptDocuments(sql: Sql): Promise<ProjectDocument[]> {
  return queryRecords(sql, SQL.kept);
}

export function listUnkeptDocuments(sql: Sql): Promise<ProjectDocument[]> {
  return queryRecords(sql, SQL.unkept);
}

export async function setKeepOffline(sql: Sql, id: string, keepOffline: boolean): Promise<void> {
  await sql.run(SQL.setKept, [Number(keepOffline), id]);
}
