import type { Message } from "@tackline/rules";
import type { Sql } from "./database";
import { queryRecords } from "./recordService";

export interface Thread {
  projectId: string;
  /** The other person. Null for the project's channel. */
  otherId: string | null;
}

export interface ThreadSummary extends Thread {
  last: Message | null;
  unread: number;
}

// A badge shows no more, so a season's backlog is never counted through.
const MOST_UNREAD = 100;

const NEWEST_FIRST = "ORDER BY position DESC, rowid DESC";

const SQL = {
  newest: `SELECT record FROM messages WHERE project_id = ? AND thread = ? ${NEWEST_FIRST} LIMIT ?`,
  summaries: `
    SELECT
      (SELECT record FROM messages WHERE project_id = ?1 AND thread = threads.value ${NEWEST_FIRST} LIMIT 1) AS last,
      (SELECT count(*) FROM (
        SELECT 1 FROM messages
        WHERE project_id = ?1 AND thread = threads.value AND created_by <> ?2
          AND position > coalesce(read_marks.seq, 0) AND NOT was_read
        LIMIT ${MOST_UNREAD}
      )) AS unread
    FROM json_each(?3) AS threads
    LEFT JOIN read_marks ON read_marks.project_id = ?1 AND read_marks.thread = threads.value
    ORDER BY threads.key`,
  markRead: `
    INSERT INTO read_marks (project_id, thread, seq) VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE SET seq = excluded.seq WHERE seq < excluded.seq`,
  unannounced:
    "SELECT record FROM messages WHERE announced = 0 AND created_at > ? ORDER BY position",
  markAnnounced: "UPDATE messages SET announced = 1 WHERE id IN (SELECT value FROM json_each(?))",
  rememberRead: `
    UPDATE messages SET was_read = 1 FROM read_marks AS mark
    WHERE mark.project_id = messages.project_id AND mark.thread = messages.thread AND position <= seq`,
  forgetMarks: "DELETE FROM read_marks",
  forgetOrder: "UPDATE messages SET record = json_set(record, '$.seq', 0) WHERE record ->> 'seq'",
};

/** As the table's `thread` column derives it. */
function threadKey(userId: string, otherId: string | null): string {
  return otherId ? [userId, otherId].sort().join("") : "";
}

export function threadOf({ projectId, createdBy, recipientId }: Message, userId: string): Thread {
  return { projectId, otherId: recipientId === userId ? createdBy : recipientId };
}

/** In the server's order, newest first, behind those that are still unsent. */
export function listMessages(
  sql: Sql,
  userId: string,
  { projectId, otherId }: Thread,
  limit: number,
): Promise<Message[]> {
  return queryRecords(sql, SQL.newest, [projectId, threadKey(userId, otherId), limit]);
}

export async function summariseThreads(
  sql: Sql,
  userId: string,
  projectId: string,
  otherIds: (string | null)[],
): Promise<ThreadSummary[]> {
  const keys = JSON.stringify(otherIds.map((otherId) => threadKey(userId, otherId)));
  const rows = await sql.all<{ last: string | null; unread: number }>(SQL.summaries, [
    projectId,
    userId,
    keys,
  ]);
  return rows.map(({ last, unread }, index) => ({
    projectId,
    otherId: otherIds[index] ?? null,
    last: JSON.parse(last ?? "null"),
    unread,
  }));
}

/** True if that is further than the user had read. */
export async function markReadUpTo(
  sql: Sql,
  userId: string,
  { projectId, otherId }: Thread,
  seq: number,
): Promise<boolean> {
  return (await sql.run(SQL.markRead, [projectId, threadKey(userId, otherId), seq])) > 0;
}

/** A restored server numbers messages from an earlier point, so old numbers would bury new ones. */
export async function forgetMessageOrder(sql: Sql): Promise<void> {
  await sql.run(SQL.rememberRead);
  await sql.run(SQL.forgetMarks);
  await sql.run(SQL.forgetOrder);
}

/** In the server's order. */
export function listUnannouncedMessages(sql: Sql, since: string): Promise<Message[]> {
  return queryRecords(sql, SQL.unannounced, [since]);
}

export async function markMessagesAnnounced(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(SQL.markAnnounced, [JSON.stringify(ids)]);
}
