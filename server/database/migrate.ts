import { runner } from "node-pg-migrate";
import path from "node:path";

/** Processes that start together take turns, and the later ones find nothing to do. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const applied = await runner({
    databaseUrl,
    dir: path.join(__dirname, "migrations"),
    direction: "up",
    migrationsTable: "migrations",
    advisoryLockMode: "wait",
    singleTransaction: true,
    log: () => undefined,
  });
  return applied.map((migration) => migration.name);
}
