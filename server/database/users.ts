import { RefusalError, type Language, type User, type UserChange } from "@tackline/rules";
import { v5 as uuidFromName } from "uuid";
import type { Sql } from "./pool";

export const USER_COLUMNS = `
  users.id, users.company_id AS "companyId", users.display_name AS "displayName",
  users.email, users.role, users.language, users.active`;

const SQL = {
  insert: `
    INSERT INTO users (id, company_id, email, display_name, role, language)
    VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING ${USER_COLUMNS}`,
  update: `
    UPDATE users SET display_name = $2, role = $3, active = $4
    WHERE id = $1 RETURNING ${USER_COLUMNS}`,
  // Always in one order, so that two admins cannot wait on each other.
  lockWithAdmins: `
    SELECT ${USER_COLUMNS} FROM users WHERE company_id = $1 AND (id = $2 OR role = 'admin')
    ORDER BY id FOR NO KEY UPDATE`,
  byEmail: "SELECT FROM users WHERE email = $1",
  activeByEmail: `SELECT ${USER_COLUMNS} FROM users WHERE email = $1 AND active`,
  ofCompany: `SELECT ${USER_COLUMNS} FROM users WHERE company_id = $1 ORDER BY display_name`,
  passwordHash: "SELECT password_hash FROM users WHERE id = $1",
  setPasswordHash: "UPDATE users SET password_hash = $2 WHERE id = $1",
  setLanguage: "UPDATE users SET language = $2 WHERE id = $1 AND language <> $2",
};

export async function insertUser(sql: Sql, user: Omit<User, "id" | "active">): Promise<User> {
  // Someone lost in a restore and invited again keeps their id, and so the work on their phone.
  const id = uuidFromName(user.email, user.companyId);
  const values = [id, user.companyId, user.email, user.displayName, user.role, user.language];
  const [inserted] = (await sql.query<User>(SQL.insert, values)).rows;
  if (!inserted) throw new RefusalError("alreadyInvited", { field: "email" });
  return inserted;
}

export async function updateUser(sql: Sql, id: string, change: UserChange): Promise<User> {
  return (await sql.query(SQL.update, [id, change.displayName, change.role, change.active]))
    .rows[0];
}

/** Locks one user of the company and all its admins, until the transaction ends. */
export async function lockUserAndAdmins(sql: Sql, companyId: string, id: string): Promise<User[]> {
  return (await sql.query<User>(SQL.lockWithAdmins, [companyId, id])).rows;
}

export async function isEmailTaken(sql: Sql, email: string): Promise<boolean> {
  return (await sql.query(SQL.byEmail, [email])).rowCount === 1;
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

export async function setLanguage(sql: Sql, userId: string, language: Language): Promise<void> {
  await sql.query(SQL.setLanguage, [userId, language]);
}
