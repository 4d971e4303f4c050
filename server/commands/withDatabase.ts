import { migrate } from "../database/migrate";
import { createPool, inTransaction, type Sql } from "../database/pool";
import { databaseSettings, loadEnvironment, readSettings } from "../settings";

/** Does an operator's work in one transaction, on a database that is brought up to date first. */
export async function withDatabase(work: (sql: Sql) => Promise<void>): Promise<void> {
  const { DATABASE_URL } = readSettings(databaseSettings, loadEnvironment());
  await migrate(DATABASE_URL);
  const pool = createPool(DATABASE_URL, (error) => console.error(error.message));
  try {
    await inTransaction(pool, work);
  } finally {
    await pool.end();
  }
}
