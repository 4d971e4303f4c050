import type { Company, UnitSystem } from "@tackline/rules";
import type { Sql } from "./database";

interface Settings {
  /** The cursor of the last pull. */
  since: string;
  syncedAt: number;
  company: Company;
  units: UnitSystem;
  /** Half-written messages, by thread. */
  typing: Record<string, string>;
}

const SQL = {
  get: "SELECT value FROM settings WHERE name = ?",
  set: "INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)",
};

export async function getSetting<Name extends keyof Settings>(
  sql: Sql,
  name: Name,
): Promise<Settings[Name] | null> {
  const [row] = await sql.all<{ value: string }>(SQL.get, [name]);
  return row ? JSON.parse(row.value) : null;
}

export async function setSetting<Name extends keyof Settings>(
  sql: Sql,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await sql.run(SQL.set, [name, JSON.stringify(value)]);
}
