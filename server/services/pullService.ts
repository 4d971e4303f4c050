import {
  decodeCursor,
  encodeCursor,
  type Cursor,
  type Directory,
  type Envelope,
  type PullPage,
  type PullRequest,
  type User,
} from "@tackline/rules";
import { findChanges, type Change, type ChangeRange } from "../database/changes";
import { getCompany } from "../database/companies";
import { getHeads, type Heads, type ProjectHead } from "../database/counters";
import { listLostProjectIds } from "../database/members";
import type { Sql } from "../database/pool";
import { listProjectsOfMember } from "../database/projects";
import { listUsers } from "../database/users";
import type { Context } from "./context";

interface PagePlan {
  ranges: ChangeRange[];
  seqs: Cursor["seqs"];
  more: boolean;
}

async function getDirectory(sql: Sql, user: User): Promise<Directory> {
  return {
    company: await getCompany(sql, user.companyId),
    people: await listUsers(sql, user.companyId),
    projects: await listProjectsOfMember(sql, user.id),
    removedProjectIds: await listLostProjectIds(sql, user.id),
  };
}

/** A cursor ahead of the server betrays a restore even where nobody changed the epoch. */
function stillHolds(cursor: Cursor, heads: Heads): boolean {
  return (
    cursor.epoch === heads.epoch &&
    cursor.directoryVersion <= heads.directoryVersion &&
    heads.projects.every(({ shortId, seq }) => (cursor.seqs.get(shortId) ?? 0) <= seq)
  );
}

function planPage(projects: ProjectHead[], cursor: Cursor | null, limit: number): PagePlan {
  const plan: PagePlan = { ranges: [], seqs: new Map(), more: false };
  let room = limit;
  for (const { id, shortId, seq } of projects) {
    const from = cursor?.seqs.get(shortId) ?? 0;
    const to = Math.min(seq, from + room);
    room -= to - from;
    plan.seqs.set(shortId, to);
    if (to > from) plan.ranges.push({ projectId: id, from, to });
    if (to < seq) plan.more = true;
  }
  return plan;
}

function sortOut(changes: Change[]): Pick<PullPage, "records" | "history"> {
  const records: Record<string, Envelope[]> = {};
  const history: PullPage["history"] = [];
  for (const { entity, record, lost } of changes) {
    if (lost === null) (records[entity] ??= []).push(record);
    else history.push({ entity, record, lost });
  }
  return { records, history };
}

/** The cursor of a phone that has pulled all there is. */
export async function latestCursor({ pool }: Context, user: User): Promise<string> {
  const { epoch, directoryVersion, projects } = await getHeads(pool, user);
  return encodeCursor({ epoch, directoryVersion, seqs: planPage(projects, null, Infinity).seqs });
}

export async function pull(
  { pool }: Context,
  user: User,
  { since, limit }: PullRequest,
): Promise<PullPage> {
  const heads = await getHeads(pool, user);
  const sent = decodeCursor(since);
  const cursor = sent && stillHolds(sent, heads) ? sent : null;

  const directory =
    cursor?.directoryVersion === heads.directoryVersion ? null : await getDirectory(pool, user);
  // A removed project leaves the cursor, so that someone who is added again gets all of it.
  const projects = heads.projects.filter(({ id }) => !directory?.removedProjectIds.includes(id));
  const { ranges, seqs, more } = planPage(projects, cursor, limit);
  const changes = await Promise.all(ranges.map((range) => findChanges(pool, user.id, range)));

  return {
    since: encodeCursor({ epoch: heads.epoch, directoryVersion: heads.directoryVersion, seqs }),
    more,
    restored: since !== "" && cursor === null,
    directory,
    ...sortOut(changes.flat()),
  };
}
