import type { User } from "@tackline/rules";
import { v5 as uuidFromName } from "uuid";
import type { Sql } from "./pool";

export const USER_COLUMNS = `
  users.id, users.company_id AS "companyId", users.display_name AS "displayName",
  users.email, users.role, users.language, users.active`;

const SQL = {
  insert: `
    INSERT INTO users (id, company_id, email, display_name, role, language)
    VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${USER_COLUMNS}`,
  activeByEmail: `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 AND active`,
  ofCompany: `SELECT ${USER_COLUMNS} FROM users WHERE company_id = $1 ORDER BY display_name`,
  passwordHash: "SELECT password_hash FROM users WHERE id = $1",
  setPasswordHash: "UPDATE users SET password_hash = $2 WHERE id = $1",
};

export async function insertUser(sql: Sql, user: Omit<User, "id" | "active">): Promise<User> {
  // Someone lost in a restore and invited again keeps their id, and so the work on their phone.
  const id = uuidFromName(user.email, user.companyId);
  const values = [id, user.companyId, user.email, user.displayName, user.role, user.language];
  return (await sql.query(SQL.insert, values)).rows[0];
}

export async function findActiveUser(sql: Sql, email: string): Promise<User | undefined> {
  return (await sql.query<User>(SQL.activeByEmail, [email])).rows[0];
}

export async function listUsers(sql: Sql, companyId: string): Promise<User[]> {
  return (await sql.query<User>(SQL.ofCompany, [companyId])).rows;
}

export async function getPasswordHash(sql: Sql, userId: string): Promise<string | null> {
  return (await sql.query(SQL.passwordHash, [userId])).rows[0].password_hash;
}

export async function setPasswordHash(sql: Sql, userId: string, hash: string): Promise<void> {
  await sql.query(SQL.setPasswordHash, [userId, hash]);
}
