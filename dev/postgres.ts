import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client, escapeIdentifier } from "pg";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];

function localServerUrl(): string {
  // Over its socket, PostgreSQL knows this computer's users without a password.
  const folder = SOCKET_FOLDERS.find((candidate) => existsSync(`${candidate}/.s.PGSQL.5432`));
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(folder ?? "localhost")}/postgres`;
}

const serverUrl = process.env.DATABASE_URL ?? localServerUrl();

/** The address of a database on the PostgreSQL server that development and tests use. */
function databaseUrlOf(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

async function administer(statement: string, values?: string[]): Promise<number | null> {
  const client = new Client({ connectionString: serverUrl });
  try {
    await client.connect();
    return (await client.query(statement, values)).rowCount;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to a server where you may create databases, such as postgres://user:password@localhost:5432/postgres`,
    );
  } finally {
    await client.end();
  }
}

/** Creates it unless it exists, and returns its address. */
export async function ensureDatabase(
  name: string,
  template: string = "template0",
): Promise<string> {
  if (!(await administer("SELECT FROM pg_database WHERE datname = $1", [name]))) {
    await administer(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(template)} ENCODING 'UTF8'`,
    );
  }
  return databaseUrlOf(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
