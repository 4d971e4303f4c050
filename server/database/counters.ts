import type { Actor, User } from "@tackline/rules";
import { gathered } from "./gather";
import type { Sql } from "./pool";

export interface LockedProject {
  id: string;
  archived: boolean;
  seq: number;
  /** Without those who are deactivated. */
  members: Actor[];
}

export interface ProjectHead {
  id: string;
  shortId: number;
  seq: number;
}

/** How far everything that one user may pull has got. */
export interface Heads {
  epoch: string;
  directoryVersion: number;
  projects: ProjectHead[];
}

const COUNTERS_OF_MEMBERS = `
  FROM project_counters
  JOIN project_members USING (project_id)
  JOIN projects ON projects.id = project_id
  WHERE NOT removed AND NOT deleted`;

const SQL = {
  // Always in one order, so that two pushes cannot wait on each other.
  lock: `
    SELECT projects.id, archived, seq, (
      SELECT coalesce(json_agg(json_build_object('id', users.id, 'role', role)), '[]')
      FROM project_members member JOIN users ON users.id = member.user_id
      WHERE member.project_id = projects.id AND NOT member.removed AND active
    ) AS members
    ${COUNTERS_OF_MEMBERS} AND user_id = $1 AND project_id = ANY($2)
    ORDER BY project_id FOR UPDATE OF project_counters`,
  advance: "UPDATE project_counters SET seq = $2 WHERE project_id = $1",
  // The subqueries hide the lists' length, for each of which PostgreSQL would plan anew.
  heads: `
    SELECT (SELECT epoch FROM sync_epoch), directory_version AS "directoryVersion", (
      SELECT coalesce(json_agg(
        json_build_object('id', project_id, 'shortId', short_id, 'seq', seq) ORDER BY archived, short_id DESC
      ), '[]') ${COUNTERS_OF_MEMBERS} AND user_id = asker.id
    ) AS projects
    FROM unnest((SELECT $1::uuid[]), (SELECT $2::uuid[]))
      WITH ORDINALITY AS asker (id, company_id, place)
    JOIN companies ON companies.id = asker.company_id ORDER BY place`,
  newEpoch: "UPDATE sync_epoch SET epoch = gen_random_uuid()",
};

/** Locks those of the projects that the user is a member of, until the transaction ends. */
export async function lockProjects(
  sql: Sql,
  userId: string,
  projectIds: string[],
): Promise<LockedProject[]> {
  return (
    await sql.query<LockedProject>({ name: "lock projects", text: SQL.lock }, [userId, projectIds])
  ).rows;
}

export async function advanceCounter(sql: Sql, projectId: string, seq: number): Promise<void> {
  await sql.query({ name: "advance counter", text: SQL.advance }, [projectId, seq]);
}

export const getHeads = gathered(async (pool, users: User[]) => {
  const askers = [users.map(({ id }) => id), users.map(({ companyId }) => companyId)];
  return (await pool.query<Heads>({ name: "heads", text: SQL.heads }, askers)).rows;
});

export async function startNewEpoch(sql: Sql): Promise<void> {
  await sql.query(SQL.newEpoch);
}
