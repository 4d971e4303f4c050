import {
  isEdit,
  judgePush,
  readPush,
  type PushContext,
  type PushReply,
  type PushRequest,
  type ReadItem,
  type User,
} from "@tackline/rules";
import type { AddressedAlert } from "../adapters/push";
import { lockProjects, type LockedProject } from "../database/counters";
import { inTransaction, type Sql } from "../database/pool";
import { scheduleAlertEmails } from "./alertEmailService";
import { alertsFor, sendAlerts } from "./alertService";
import { storeChanges } from "./changeService";
import type { Context } from "./context";
import { loadLineages } from "./lineageService";
import { newsIn } from "./news";

interface StoredPush extends PushReply {
  raised: AddressedAlert[];
}

function projectsById(locked: LockedProject[]): PushContext["projects"] {
  return new Map(
    locked.map(({ id, archived, members }) => [
      id,
      { archived, memberIds: members.map((member) => member.id) },
    ]),
  );
}

async function storePush(sql: Sql, user: User, items: ReadItem[]): Promise<StoredPush> {
  const edits = items.filter(isEdit);
  const projectIds = [...new Set(edits.map((edit) => edit.record.projectId))];

  // A retry that overtakes its first try waits here, and then finds its items already stored.
  const locked = await lockProjects(sql, user.id, projectIds);
  const judged = judgePush(items, {
    user,
    now: Date.now(),
    projects: projectsById(locked),
    lineages: await loadLineages(sql, edits),
  });

  const raised: AddressedAlert[] = [];
  for (const project of locked) {
    const changes = judged.changes.filter(({ after }) => after.current.projectId === project.id);
    const news = newsIn(changes, edits);
    const alerts = alertsFor(news, user, project);
    const newMessageIds = news.messages.map(({ id }) => id);
    await storeChanges(sql, project, { changes, alerts, newMessageIds });
    raised.push(...alerts);
  }
  await scheduleAlertEmails(sql, raised);
  return { results: judged.results, raised };
}

/** `begunAt` is when its first bytes came. On a weak link the last come minutes later. */
export async function push(
  context: Context,
  user: User,
  request: PushRequest,
  begunAt: number = Date.now(),
): Promise<PushReply> {
  const items = readPush(request, begunAt);
  const { results, raised } = await inTransaction(context.pool, (sql) =>
    storePush(sql, user, items),
  );
  await sendAlerts(context, raised);
  return { results };
}
