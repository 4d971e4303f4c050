import type { Sql } from "./database";
import { queryRecords } from "./recordService";

/** A half-filled form, with the route that reopens it. */
export interface Draft {
  route: { key: string; name: string; params?: object };
  content: unknown;
}

const SQL = {
  all: "SELECT record FROM drafts ORDER BY rowid",
  put: "INSERT INTO drafts (route_key, record) VALUES (?, ?) ON CONFLICT (route_key) DO UPDATE SET record = excluded.record",
  naming: "SELECT 1 FROM drafts WHERE instr(record, ?)",
  remove: "DELETE FROM drafts WHERE route_key = ?",
};

export function listDrafts(sql: Sql): Promise<Draft[]> {
  return queryRecords(sql, SQL.all);
}

export async function putDraft(sql: Sql, draft: Draft): Promise<void> {
  await sql.run(SQL.put, [draft.route.key, JSON.stringify(draft)]);
}

export async function removeDraft(sql: Sql, routeKey: string): Promise<void> {
  await sql.run(SQL.remove, [routeKey]);
}

export async function isInDraft(sql: Sql, id: string): Promise<boolean> {
  return (await sql.all(SQL.naming, [id])).length > 0;
}
