import { audienceOf, type Entity, type Envelope, type PastVersion } from "@tackline/rules";
import type { Sql } from "./pool";
import type { Sequenced } from "./records";
import { upsertRows } from "./tableSql";

const KEY = ["entity", "recordId", "revision"];
const TABLE = {
  name: "history",
  fields: [...KEY, "projectId", "seq", "audience", "lost", "record"],
};

const SQL = {
  ofRecords: "SELECT record FROM history WHERE entity = $1 AND record_id = ANY($2)",
};

export async function findPastVersions(
  sql: Sql,
  entity: Entity,
  recordIds: string[],
): Promise<Envelope[]> {
  if (recordIds.length === 0) return [];
  return (await sql.query(SQL.ofRecords, [entity, recordIds])).rows.map((row) => row.record);
}

export async function storeHistory(sql: Sql, versions: Sequenced<PastVersion>[]): Promise<void> {
  const rows = versions.map((version) => ({
    ...version,
    recordId: version.record.id,
    revision: version.record.revision,
    projectId: version.record.projectId,
    audience: audienceOf(version.entity, version.record),
  }));
  await upsertRows(sql, TABLE, KEY, rows);
}
