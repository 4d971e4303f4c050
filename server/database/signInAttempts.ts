import type { Sql } from "./pool";

export type AttemptKind = "send" | "code" | "password";

const SQL = {
  forgetOld: "DELETE FROM sign_in_attempts WHERE ends_at <= now()",
  count: `
    INSERT INTO sign_in_attempts AS attempts (email, kind, count, ends_at)
    VALUES ($1, $2, 1, now() + make_interval(mins => $3))
    ON CONFLICT (email, kind) DO UPDATE SET count = attempts.count + 1 RETURNING count`,
  clear: "DELETE FROM sign_in_attempts WHERE email = $1",
};

/** Adds one attempt, and returns how many the current window holds. */
export async function countAttempt(
  sql: Sql,
  email: string,
  kind: AttemptKind,
  windowMinutes: number,
): Promise<number> {
  await sql.query(SQL.forgetOld);
  return (await sql.query(SQL.count, [email, kind, windowMinutes])).rows[0].count;
}

export async function clearAttempts(sql: Sql, email: string): Promise<void> {
  await sql.query(SQL.clear, [email]);
}
