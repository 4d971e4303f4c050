import { envelope } from "@tackline/rules";
import type { RecordTable, Table } from "./recordTables";

export const ENVELOPE_FIELDS = Object.keys(envelope.shape);

const columnNames: Record<string, string> = {};

export function columnOf(field: string): string {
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
export function recordJson({ name, fields, details = {} }: RecordTable): string {
  const ofDetails = Object.entries(details).map(([type, fields]) => {
    const query = `SELECT ${selections({ name, fields }).join(", ")} WHERE ${name}.type = '${type}'`;
    return `${jsonOf(query)} AS "${type}"`;
  });
  const own = selections({ name, fields: [...ENVELOPE_FIELDS, ...fields] });
  return jsonOf(`SELECT ${[...own, ...ofDetails].join(", ")}`);
}
