import { envelope } from "@tackline/rules";
import type { Sql } from "./pool";
import type { RecordTable, Table } from "./recordTables";

export const ENVELOPE_FIELDS = Object.keys(envelope.shape);

function columnOf(field: string): string {
  return field.replace(/[A-Z]+/g, (capitals) => `_${capitals.toLowerCase()}`);
}

function jsonPairs({ name, fields }: Table): string[] {
  return fields.map((field) => {
    const column = `${name}."${columnOf(field)}"`;
    return `'${field}', ${field.endsWith("At") ? `iso(${column})` : column}`;
  });
}

/** An SQL expression that gives a row of the table as the record that phones know. */
export function recordJson({ name, fields, details = [] }: RecordTable): string {
  const detailPairs = details.map(
    (detail) => `'${detail.field}', (
      SELECT json_build_object(${jsonPairs(detail).join(", ")})
      FROM ${detail.name} WHERE ${detail.name}.${columnOf(detail.ownerKey)} = ${name}.id
    )`,
  );
  const pairs = jsonPairs({ name, fields: [...ENVELOPE_FIELDS, ...fields] });
  return `json_build_object(${[...pairs, ...detailPairs].join(", ")})`;
}

/** Inserts or replaces all the rows in one statement. Only names from our own source enter the SQL. */
export async function upsertRows(
  sql: Sql,
  { name, fields }: Table,
  key: string[],
  rows: Record<string, unknown>[],
): Promise<void> {
  if (rows.length === 0) return;

  const columns = fields.map((field) => ({ field, column: columnOf(field) }));
  const quoted = columns.map(({ column }) => `"${column}"`);
  const values = rows.map((row) =>
    Object.fromEntries(columns.map(({ field, column }) => [column, row[field]])),
  );
  const text = `
     INSERT INTO ${name} (${quoted.join(", ")})
     SELECT ${quoted.join(", ")} FROM json_populate_recordset(NULL::${name}, $1)
     ON CONFLICT (${key.map(columnOf).join(", ")})
     DO UPDATE SET ${quoted.map((column) => `${column} = excluded.${column}`).join(", ")}`;
  await sql.query({ name: `upsert ${name}`, text }, [JSON.stringify(values)]);
}
