import { audienceOf, type Entity, type Envelope, type Records } from "@tackline/rules";
import type { Sql } from "./pool";
import { recordTables } from "./recordTables";
import { ENVELOPE_FIELDS, recordJson, upsertRows } from "./tableSql";

/** With its place in the project's order of changes. */
export type Sequenced<T> = T & { seq: number };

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

export async function storeRecords(
  sql: Sql,
  entity: Entity,
  records: Sequenced<Envelope>[],
): Promise<void> {
  const { name, fields, details = [] } = recordTables[entity];
  const rows: Record<string, unknown>[] = records.map((record) => ({
    ...record,
    audience: audienceOf(entity, record),
  }));
  const allFields = new Set([...ENVELOPE_FIELDS, "seq", "audience", ...fields]);
  await upsertRows(sql, { name, fields: [...allFields] }, ["id"], rows);

  for (const detail of details) {
    const detailRows = rows.flatMap((row) => {
      const value = row[detail.field];
      return value ? [{ ...value, [detail.ownerKey]: row.id }] : [];
    });
    await upsertRows(
      sql,
      { ...detail, fields: [detail.ownerKey, ...detail.fields] },
      [detail.ownerKey],
      detailRows,
    );
  }
}
