import { runner } from "node-pg-migrate";
import path from "node:path";
import { Client } from "pg";
import { connectionTo } from "./pool";

/** Processes that start together take turns, and the later ones find nothing to do. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const dbClient = new Client(connectionTo(databaseUrl));
  await dbClient.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`Cannot use the PostgreSQL at DATABASE_URL (${message || code}).`);
  });
  try {
    const applied = await runner({
      dbClient,
      dir: path.join(__dirname, "migrations"),
      direction: "up",
      migrationsTable: "migrations",
      advisoryLockMode: "wait",
      singleTransaction: true,
      log: () => undefined,
    });
    return applied.map((migration) => migration.name);
  } finally {
    await dbClient.end();
  }
}
