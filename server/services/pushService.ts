import {
  isEdit,
  judgePush,
  readPush,
  type PushReply,
  type PushRequest,
  type User,
} from "@tackline/rules";
import { lockProjects } from "../database/counters";
import { inTransaction } from "../database/pool";
import { storeChanges } from "./changeService";
import type { Context } from "./context";
import { loadLineages } from "./lineageService";

export async function push(
  { pool }: Context,
  user: User,
  request: PushRequest,
): Promise<PushReply> {
  const items = readPush(request, Date.now());
  const edits = items.filter(isEdit);
  const projectIds = [...new Set(edits.map((edit) => edit.record.projectId))];

  return inTransaction(pool, async (sql) => {
    // A retry that overtakes its first try waits here, and then finds its items already stored.
    const locked = await lockProjects(sql, user.id, projectIds);
    const { results, changes } = judgePush(items, {
      user,
      now: Date.now(),
      projects: new Map(locked.map((project) => [project.id, project])),
      lineages: await loadLineages(sql, edits),
    });
    for (const project of locked) {
      await storeChanges(
        sql,
        project,
        changes.filter(({ after }) => after.current.projectId === project.id),
      );
    }
    return { results };
  });
}
