import {
  audienceOf,
  changedHistory,
  judgePush,
  readPush,
  recordKey,
  type Directory,
  type Envelope,
  type Lineage,
  type PastVersion,
  type PullPage,
  type PullRequest,
  type PushReply,
  type PushRequest,
  type User,
} from "@tackline/rules";

export interface MemoryRecords {
  push(user: User, request: PushRequest): PushReply;
  pull(user: User, request: PullRequest): PullPage;
}

type LogEntry = PastVersion & { wasCurrent: boolean };

export function memoryRecords(directory: Directory): MemoryRecords {
  const lineages = new Map<string, Lineage>();
  const log: LogEntry[] = [];

  function directoryOf(user: User): Directory {
    return {
      ...directory,
      projects: directory.projects.filter(({ memberIds }) => memberIds.includes(user.id)),
    };
  }

  function push(user: User, request: PushRequest): PushReply {
    const projects = new Map(directoryOf(user).projects.map((project) => [project.id, project]));
    const now = Date.now();
    const { results, changes } = judgePush(readPush(request, now), {
      user,
      now,
      projects,
      lineages,
    });
    for (const change of changes) {
      const { entity, after } = change;
      log.push(...changedHistory(change).map((version) => ({ ...version, wasCurrent: false })));
      const place = entity === "message" ? { seq: log.length + 1 } : {};
      const current = { ...after.current, ...place };
      lineages.set(recordKey(entity, current.id), { ...after, current });
      log.push({ entity, record: current, lost: false, wasCurrent: true });
    }
    return { results };
  }

  function isVisible(user: User, { entity, record }: LogEntry): boolean {
    const isMember = directoryOf(user).projects.some(({ id }) => id === record.projectId);
    return isMember && (audienceOf(entity, record)?.includes(user.id) ?? true);
  }

  function pull(user: User, { since, limit }: PullRequest): PullPage {
    const end = Math.min(Number(since) + limit, log.length);
    const records: Record<string, Envelope[]> = {};
    const history: PastVersion[] = [];
    for (const { entity, record, lost, wasCurrent } of log
      .slice(Number(since), end)
      .filter((entry) => isVisible(user, entry))) {
      if (!wasCurrent) history.push({ entity, record, lost });
      else if (lineages.get(recordKey(entity, record.id))?.current === record)
        (records[entity] ??= []).push(record);
    }
    return {
      since: String(end),
      more: end < log.length,
      restored: false,
      directory: since === "" ? directoryOf(user) : null,
      records,
      history,
    };
  }

  return { push, pull };
}
