import type { Company } from "@tackline/rules";
import type { Sql } from "./pool";

const SQL = {
  insert: "INSERT INTO companies (name, domain) VALUES ($1, $2) RETURNING id, name, domain",
  byId: "SELECT id, name, domain FROM companies WHERE id = $1",
  byDomain: "SELECT id, name, domain FROM companies WHERE domain = $1",
};

export async function insertCompany(
  sql: Sql,
  { name, domain }: Omit<Company, "id">,
): Promise<Company> {
  return (await sql.query(SQL.insert, [name, domain])).rows[0];
}

export async function getCompany(sql: Sql, id: string): Promise<Company> {
  return (await sql.query(SQL.byId, [id])).rows[0];
}

export async function findCompanyByDomain(sql: Sql, domain: string): Promise<Company | undefined> {
  return (await sql.query<Company>(SQL.byDomain, [domain])).rows[0];
}
