import { Pool, type ClientConfig, type PoolClient } from "pg";

/** The pool, or one connection inside a transaction. */
export type Sql = Pick<PoolClient, "query">;

export function connectionTo(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // The system's own default takes two hours to notice that the other end has gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that freezes in the middle of a push must not keep its project locked.
    idle_in_transaction_session_timeout: 60_000,
  };
}

export function createPool(databaseUrl: string, onError: (error: Error) => void): Pool {
  const pool = new Pool(connectionTo(databaseUrl));
  // A connection that breaks emits an error, which would end the process if nothing listened.
  pool.on("error", onError);
  pool.on("connect", (client) => client.on("error", onError));
  return pool;
}

export async function inTransaction<T>(pool: Pool, work: (sql: Sql) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query("BEGIN");
    const result = await work(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    // If this fails too, the first error is still the one that says why.
    await client.query("ROLLBACK").catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

export async function isReachable(sql: Sql): Promise<boolean> {
  try {
    await sql.query("SELECT 1");
    return true;
  } catch {
    return false;
  }
}
