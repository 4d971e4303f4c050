import { envelope } from "@tackline/rules";
import type { Sql } from "./pool";
import type { RecordTable, Table } from "./recordTables";

type Row = Record<string, unknown>;

export const ENVELOPE_FIELDS = Object.keys(envelope.shape);

const columnNames: Record<string, string> = {};

function columnOf(field: string): string {
  columnNames[field] ??= field.replace(/[A-Z]+/g, (capitals) => `_${capitals.toLowerCase()}`);
  return columnNames[field];
}

function selections({ name, fields }: Table): string[] {
  return fields.map((field) => {
    const column = `${name}."${columnOf(field)}"`;
    return `${field.endsWith("At") ? `iso(${column})` : column} AS "${field}"`;
  });
}

function jsonOf(query: string): string {
  return `(SELECT row_to_json(fields) FROM (${query}) AS fields)`;
}

/** An SQL expression that gives a row of the table as the record that phones know. */
export function recordJson({ name, fields, details = [] }: RecordTable): string {
  const ofDetails = details.map((detail) => {
    const query = `
      SELECT ${selections(detail).join(", ")}
      FROM ${detail.name} WHERE ${detail.name}.${columnOf(detail.ownerKey)} = ${name}.id`;
    return `${jsonOf(query)} AS "${detail.field}"`;
  });
  const own = selections({ name, fields: [...ENVELOPE_FIELDS, ...fields] });
  return jsonOf(`SELECT ${[...own, ...ofDetails].join(", ")}`);
}

function byColumn(rows: Row[], fields: string[]): Row[] {
  const columns = fields.map((field) => ({ field, column: columnOf(field) }));
  return rows.map((row) => {
    const renamed: Row = {};
    for (const { field, column } of columns) renamed[column] = row[field];
    return renamed;
  });
}

/** Inserts or replaces all the rows in one statement. Only names from our own source enter the SQL. */
export async function upsertRows(
  sql: Sql,
  { name, fields }: Table,
  key: string[],
  rows: Row[],
): Promise<void> {
  const [first] = rows;
  if (!first) return;

  // PostgreSQL is slow to read JSON, so what all the rows have in common is sent once.
  const varying = fields.filter((field) => rows.some((row) => row[field] !== first[field]));
  const [common] = byColumn(
    [first],
    fields.filter((field) => !varying.includes(field)),
  );

  const columns = fields.map((field) => `"${columnOf(field)}"`);
  const text = `
     INSERT INTO ${name} (${columns.join(", ")})
     SELECT ${columns.join(", ")}
     FROM json_populate_recordset(json_populate_record(NULL::${name}, $1), $2)
     ON CONFLICT (${key.map(columnOf).join(", ")})
     DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(", ")}`;
  const values = [JSON.stringify(common), JSON.stringify(byColumn(rows, varying))];
  await sql.query({ name: `upsert ${name}`, text }, values);
}
