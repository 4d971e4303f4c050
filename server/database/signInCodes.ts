import { CODE_LIFETIME_MINUTES } from "@tackline/rules";
import type { Sql } from "./pool";

const TRIES_PER_CODE = 5;

const SQL = {
  replace: `
    INSERT INTO sign_in_codes (user_id, code_hash, expires_at)
    VALUES ($1, $2, now() + make_interval(mins => $3))
    ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, tries = 0, expires_at = excluded.expires_at`,
  spendTry: `
    UPDATE sign_in_codes SET tries = tries + 1
    WHERE user_id = $1 AND tries < $2 AND expires_at > now() RETURNING code_hash`,
  redeem: "DELETE FROM sign_in_codes WHERE user_id = $1 AND code_hash = $2",
};

export async function replaceCode(sql: Sql, userId: string, codeHash: string): Promise<void> {
  await sql.query(SQL.replace, [userId, codeHash, CODE_LIFETIME_MINUTES]);
}

/** The hash of the user's live code, at the cost of one of its tries. */
export async function spendCodeTry(sql: Sql, userId: string): Promise<string | null> {
  return (await sql.query(SQL.spendTry, [userId, TRIES_PER_CODE])).rows[0]?.code_hash ?? null;
}

/** True for only one of several callers with the same code. */
export async function redeemCode(sql: Sql, userId: string, codeHash: string): Promise<boolean> {
  return (await sql.query(SQL.redeem, [userId, codeHash])).rowCount === 1;
}
