import type { User } from "@tackline/rules";
import type { Sql } from "./pool";
import { USER_COLUMNS } from "./users";

const SQL = {
  insert: "INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)",
  user: `
    SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = $1 AND users.active`,
  stillValid: `
    SELECT token_hash FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = ANY($1) AND users.active`,
  remove: "DELETE FROM sessions WHERE token_hash = $1",
  removeOfUser: "DELETE FROM sessions WHERE user_id = $1",
};

export async function insertSession(sql: Sql, tokenHash: string, userId: string): Promise<void> {
  await sql.query(SQL.insert, [tokenHash, userId]);
}

export async function findSessionUser(sql: Sql, tokenHash: string): Promise<User | undefined> {
  return (await sql.query<User>({ name: "session user", text: SQL.user }, [tokenHash])).rows[0];
}

export async function filterValidSessions(sql: Sql, tokenHashes: string[]): Promise<Set<string>> {
  const { rows } = await sql.query(SQL.stillValid, [tokenHashes]);
  return new Set(rows.map((row) => row.token_hash));
}

export async function deleteSession(sql: Sql, tokenHash: string): Promise<void> {
  await sql.query(SQL.remove, [tokenHash]);
}

export async function deleteSessionsOf(sql: Sql, userId: string): Promise<void> {
  await sql.query(SQL.removeOfUser, [userId]);
}
