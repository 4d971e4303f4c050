import type { Sql } from "./pool";

const SQL = {
  add: `
    INSERT INTO project_members (project_id, user_id, company_id)
    SELECT projects.id, users.id, company_id FROM projects JOIN users USING (company_id)
    WHERE projects.id = $1 AND users.id = ANY($2)
    ON CONFLICT (project_id, user_id) DO UPDATE SET removed = false`,
  remove: "UPDATE project_members SET removed = true WHERE project_id = $1 AND user_id = ANY($2)",
  lostProjects: `
    SELECT project_id FROM project_members JOIN projects ON projects.id = project_id
    WHERE user_id = $1 AND (removed OR deleted)`,
};

/** Users of another company are passed over. */
export async function addMembers(sql: Sql, projectId: string, userIds: string[]): Promise<void> {
  await sql.query(SQL.add, [projectId, userIds]);
}

export async function removeMembers(sql: Sql, projectId: string, userIds: string[]): Promise<void> {
  await sql.query(SQL.remove, [projectId, userIds]);
}

/** Projects that the user was taken off, or that were deleted. */
export async function listLostProjectIds(sql: Sql, userId: string): Promise<string[]> {
  return (await sql.query(SQL.lostProjects, [userId])).rows.map((row) => row.project_id);
}
