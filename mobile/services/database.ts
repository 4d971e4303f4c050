import type { Connection, SqlValue } from "../types/device";
import { migrations } from "./migrations";
import { createQueue } from "./queue";

/** The database, or the inside of one of its transactions. */
export interface Sql {
  run(statement: string, values?: SqlValue[]): Promise<number>;
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends Sql {
  /** Everything else waits meanwhile, so `work` must use its argument and stay off the network. */
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export class DatabaseClosedError extends Error {}

async function atomically<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
  await connection.exec("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await connection.exec("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and the first error is the one that matters.
    await connection.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function migrate(connection: Connection): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>("PRAGMA user_version", []);
  for (let version = row?.user_version ?? 0; version < migrations.length; version++) {
    await atomically(connection, () =>
      connection.exec(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}

/** One connection behind one queue: a second would lack the key, and transactions must not overlap. */
export async function prepareDatabase(connection: Connection): Promise<Database> {
  await connection.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
  // 8 MB holds a page of a pull, which would otherwise be written out and read back before it commits.
  await connection.exec("PRAGMA cache_size = -8000");
  await migrate(connection);

  const direct: Sql = {
    run: (statement, values = []) => connection.run(statement, values),
    all: (statement, values = []) => connection.all(statement, values),
  };
  const queue = createQueue();
  let isClosed = false;

  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    return isClosed ? Promise.reject(new DatabaseClosedError()) : queue(work);
  }

  return {
    run: (statement, values) => inTurn(() => direct.run(statement, values)),
    all: (statement, values) => inTurn(() => direct.all(statement, values)),
    transaction: (work) => inTurn(() => atomically(connection, () => work(direct))),
    close() {
      const closed = inTurn(() => connection.close());
      isClosed = true;
      return closed;
    },
  };
}
