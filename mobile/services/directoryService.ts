import type { Directory, Project, User } from "@tackline/rules";
import type { Sql } from "./database";
import { removeDownloadsOfProject } from "./downloadCleanup";
import { removeSyncedHistory } from "./historyService";
import type { MediaFolder } from "./mediaFolder";
import { queryRecords, removeSyncedRecords } from "./recordService";
import { setSetting } from "./settingService";

export interface ListedProject extends Project {
  /** The user has lost access, and the project is listed only for its unsent work. */
  removed: boolean;
}

const SQL = {
  putPeople:
    "INSERT OR REPLACE INTO people (id, record) SELECT value ->> 'id', value FROM json_each(?)",
  putProjects:
    "INSERT OR REPLACE INTO projects (id, record) SELECT value ->> 'id', value FROM json_each(?)",
  markRemoved: "UPDATE projects SET removed = 1 WHERE id = ? AND NOT removed",
  isRemoved: "SELECT 1 FROM projects WHERE id = ? AND removed",
  people: "SELECT record FROM people ORDER BY record ->> 'displayName'",
  projects: `
    SELECT record, removed FROM projects WHERE NOT removed OR id IN (SELECT project_id FROM unsent)
    ORDER BY record ->> 'archived', record ->> 'createdAt' DESC`,
};

export async function putPeople(sql: Sql, people: User[]): Promise<void> {
  await sql.run(SQL.putPeople, [JSON.stringify(people)]);
}

/** Of a project that the user has lost, only unsent work stays. */
export async function clearIfRemoved(
  sql: Sql,
  folder: MediaFolder,
  projectId: string,
): Promise<void> {
  if ((await sql.all(SQL.isRemoved, [projectId])).length === 0) return;
  await removeDownloadsOfProject(sql, folder, projectId);
  await removeSyncedRecords(sql, projectId);
  await removeSyncedHistory(sql, projectId);
}

export async function putDirectory(
  sql: Sql,
  folder: MediaFolder,
  directory: Directory,
): Promise<void> {
  await setSetting(sql, "company", directory.company);
  await putPeople(sql, directory.people);
  await sql.run(SQL.putProjects, [JSON.stringify(directory.projects)]);

  for (const projectId of directory.removedProjectIds) {
    if ((await sql.run(SQL.markRemoved, [projectId])) > 0)
      await clearIfRemoved(sql, folder, projectId);
  }
}

export function listPeople(sql: Sql): Promise<User[]> {
  return queryRecords(sql, SQL.people);
}

export async function listProjects(sql: Sql): Promise<ListedProject[]> {
  const rows = await sql.all<{ record: string; removed: number }>(SQL.projects);
  return rows.map((row) => ({ ...JSON.parse(row.record), removed: row.removed === 1 }));
}
