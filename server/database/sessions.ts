import type { User } from "@tackline/rules";
import { gathered } from "./gather";
import type { Sql } from "./pool";
import { USER_COLUMNS } from "./users";

const SQL = {
  insert: "INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)",
  // The subquery hides the list's length, for each of which PostgreSQL would plan anew.
  users: `
    SELECT token_hash, ${USER_COLUMNS} FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = ANY((SELECT $1::text[])::text[]) AND users.active`,
  remove: "DELETE FROM sessions WHERE token_hash = $1",
  removeOfUser: "DELETE FROM sessions WHERE user_id = $1",
};

export async function insertSession(sql: Sql, tokenHash: string, userId: string): Promise<void> {
  await sql.query(SQL.insert, [tokenHash, userId]);
}

/** By token hash, without the sessions that have ended. */
export async function findSessionUsers(
  sql: Sql,
  tokenHashes: string[],
): Promise<Map<string, User>> {
  const { rows } = await sql.query({ name: "session users", text: SQL.users }, [tokenHashes]);
  return new Map(rows.map(({ token_hash, ...user }) => [token_hash, user]));
}

export const findSessionUser = gathered(async (pool, tokenHashes: string[]) => {
  const users = await findSessionUsers(pool, tokenHashes);
  return tokenHashes.map((tokenHash) => users.get(tokenHash));
});

export async function deleteSession(sql: Sql, tokenHash: string): Promise<void> {
  await sql.query(SQL.remove, [tokenHash]);
}

export async function deleteSessionsOf(sql: Sql, userId: string): Promise<void> {
  await sql.query(SQL.removeOfUser, [userId]);
}
