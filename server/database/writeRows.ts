import type { Sql } from "./pool";
import { columnOf } from "./tableSql";

export type Row = Record<string, unknown>;

/** For each field, its value in each row. */
export type Lists = Record<string, unknown[]>;

export function pluck<R>(rows: R[], fields: (keyof R)[]): Lists {
  return Object.fromEntries(fields.map((field) => [field, rows.map((row) => row[field])]));
}

/** PostgreSQL is slow to read JSON, so what all the rows have in common is sent once. */
function toJson(lists: Lists): [common: string, rows: string] {
  const common: Row = {};
  const rows = (Object.values(lists)[0] ?? []).map((): Row => ({}));
  for (const [field, values] of Object.entries(lists)) {
    const column = columnOf(field);
    if (values.every((value) => value === values[0])) common[column] = values[0];
    else rows.forEach((row, index) => (row[column] = values[index]));
  }
  return [JSON.stringify(common), JSON.stringify(rows)];
}

function columnsOf(lists: Lists): string[] {
  return Object.keys(lists).map((field) => `"${columnOf(field)}"`);
}

/** Takes all the rows at once. Only names from our own source enter the SQL. */
function insertion(table: string, lists: Lists): string {
  const columns = columnsOf(lists).join(", ");
  return `
    INSERT INTO ${table} (${columns})
    SELECT ${columns} FROM json_populate_recordset(json_populate_record(NULL::${table}, $1), $2)`;
}

export async function insert(sql: Sql, table: string, lists: Lists): Promise<void> {
  await sql.query({ name: `insert ${table}`, text: insertion(table, lists) }, toJson(lists));
}

/** Replaces the rows that are there already. */
export async function upsert(sql: Sql, table: string, key: string[], lists: Lists): Promise<void> {
  const text = `${insertion(table, lists)}
    ON CONFLICT (${key.map(columnOf).join(", ")})
    DO UPDATE SET ${columnsOf(lists)
      .map((column) => `${column} = excluded.${column}`)
      .join(", ")}`;
  await sql.query({ name: `upsert ${table}`, text }, toJson(lists));
}
