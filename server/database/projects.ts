import type { Project, ProjectEntries } from "@tackline/rules";
import { randomUUID } from "node:crypto";
import type { Sql } from "./pool";

type StoredProject = ProjectEntries & Pick<Project, "id" | "companyId">;

export type NewProject = Omit<StoredProject, "id" | "archived">;

const PROJECT_COLUMNS = `
  projects.id, projects.company_id AS "companyId", name, number, station_unit AS "stationUnit",
  time_zone AS "timeZone", day_start_hour AS "dayStartHour", archived, iso(created_at) AS "createdAt",
  ARRAY(SELECT user_id::text FROM project_members WHERE project_id = projects.id AND NOT removed) AS "memberIds"`;

const SQL = {
  upsert: `
    WITH project AS (
      INSERT INTO projects (id, company_id, name, number, station_unit, time_zone, day_start_hour, archived)
      VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
      ON CONFLICT (id) DO UPDATE
        SET name = $3, number = $4, station_unit = $5, time_zone = $6, day_start_hour = $7, archived = $8
        WHERE projects.company_id = $2 AND NOT projects.deleted
      RETURNING id
    )
    INSERT INTO project_counters (project_id) SELECT id FROM project ON CONFLICT DO NOTHING`,
  markDeleted: "UPDATE projects SET deleted = true WHERE company_id = $1 AND id = $2",
  byId: `SELECT ${PROJECT_COLUMNS} FROM projects WHERE company_id = $1 AND id = $2 AND NOT deleted`,
  ofCompany: `SELECT ${PROJECT_COLUMNS} FROM projects WHERE company_id = $1 AND NOT deleted ORDER BY number`,
  ofMember: `
    SELECT ${PROJECT_COLUMNS} FROM projects JOIN project_members mine ON mine.project_id = projects.id
    WHERE mine.user_id = $1 AND NOT mine.removed AND NOT deleted`,
};

/** Leaves alone a project that is deleted, or is another company's. */
export async function upsertProject(sql: Sql, project: StoredProject): Promise<void> {
  await sql.query(SQL.upsert, [
    project.id,
    project.companyId,
    project.name,
    project.number,
    project.stationUnit,
    project.timeZone,
    project.dayStartHour,
    project.archived,
  ]);
}

export async function insertProject(sql: Sql, project: NewProject): Promise<string> {
  const id = randomUUID();
  await upsertProject(sql, { ...project, id, archived: false });
  return id;
}

/** False if the company never had such a project. */
export async function markProjectDeleted(
  sql: Sql,
  companyId: string,
  id: string,
): Promise<boolean> {
  return (await sql.query(SQL.markDeleted, [companyId, id])).rowCount === 1;
}

export async function findProject(
  sql: Sql,
  companyId: string,
  id: string,
): Promise<Project | undefined> {
  return (await sql.query<Project>(SQL.byId, [companyId, id])).rows[0];
}

export async function listProjectsOfCompany(sql: Sql, companyId: string): Promise<Project[]> {
  return (await sql.query<Project>(SQL.ofCompany, [companyId])).rows;
}

export async function listProjectsOfMember(sql: Sql, userId: string): Promise<Project[]> {
  return (await sql.query<Project>(SQL.ofMember, [userId])).rows;
}
