import type { Project } from "@tackline/rules";
import type { Sql } from "./pool";

export type NewProject = Pick<
  Project,
  "companyId" | "name" | "number" | "stationUnit" | "timeZone" | "dayStartHour"
>;

const PROJECT_COLUMNS = `
  projects.id, projects.company_id AS "companyId", name, number, station_unit AS "stationUnit",
  time_zone AS "timeZone", day_start_hour AS "dayStartHour", archived, iso(created_at) AS "createdAt",
  ARRAY(SELECT user_id::text FROM project_members WHERE project_id = projects.id AND NOT removed) AS "memberIds"`;

const SQL = {
  insert: `
    WITH project AS (
      INSERT INTO projects (company_id, name, number, station_unit, time_zone, day_start_hour)
      VALUES ($1, $2, $3, $4, $5, $6) RETURNING id
    )
    INSERT INTO project_counters (project_id) SELECT id FROM project RETURNING project_id`,
  ofMember: `
    SELECT ${PROJECT_COLUMNS} FROM projects JOIN project_members mine ON mine.project_id = projects.id
    WHERE mine.user_id = $1 AND NOT mine.removed AND NOT deleted`,
};

export async function insertProject(sql: Sql, project: NewProject): Promise<string> {
  const values = [
    project.companyId,
    project.name,
    project.number,
    project.stationUnit,
    project.timeZone,
    project.dayStartHour,
  ];
  return (await sql.query(SQL.insert, values)).rows[0].project_id;
}

export async function listProjectsOfMember(sql: Sql, userId: string): Promise<Project[]> {
  return (await sql.query<Project>(SQL.ofMember, [userId])).rows;
}
