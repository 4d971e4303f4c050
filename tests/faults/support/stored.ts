import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { findRecords } from "../../../server/database/records";

/** Straight from PostgreSQL, by id: all of them, or those that one user may see. */
export async function recordsOnServer({ server, projectId }, entity, user) {
  const { rows } = await server.pool.query(
    `SELECT id FROM ${entity}s WHERE project_id = $1 AND coalesce($2 = ANY(audience), true)`,
    [projectId, user?.id],
  );
  const ids = rows.map(({ id }) => id);
  return (await findRecords(server.pool, entity, ids)).sort((a, b) => (a.id < b.id ? -1 : 1));
}

export async function historyOnServer({ server, projectId }) {
  const statement = "SELECT entity, record, lost FROM history WHERE project_id = $1 ORDER BY seq";
  return (await server.pool.query(statement, [projectId])).rows;
}

/** Media paths, in order. */
export function filesOnServer({ server, projectId }) {
  const folder = path.join(server.mediaFolder, projectId);
  return existsSync(folder) ? readdirSync(folder).sort() : [];
}
