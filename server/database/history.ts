import { audienceOf, type Entity, type Envelope, type PastVersion } from "@tackline/rules";
import type { Sql } from "./pool";
import type { Sequenced } from "./records";
import { pluck, upsert } from "./writeRows";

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
  if (versions.length === 0) return;
  const records = versions.map(({ record }) => record);
  await upsert(sql, "history", ["entity", "recordId", "revision"], {
    ...pluck(versions, ["entity", "seq", "lost", "record"]),
    ...pluck(records, ["revision", "projectId"]),
    recordId: records.map(({ id }) => id),
    audience: versions.map(({ entity, record }) => audienceOf(entity, record)),
  });
}
