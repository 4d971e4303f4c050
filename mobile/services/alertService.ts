import type { Alert } from "@tackline/rules";
import type { Sql } from "./database";
import { queryRecords } from "./recordService";

export interface ListedAlert {
  alert: Alert;
  isRead: boolean;
}

// A badge shows no more, so a season's backlog is never counted through.
const MOST_UNREAD = 100;
const RECEIPTS_AT_ONCE = 1000;

const SQL = {
  newest:
    "SELECT record, is_read FROM alerts WHERE is_routine = ? ORDER BY created_at DESC LIMIT ?",
  unread: `SELECT count(*) AS count FROM (SELECT 1 FROM alerts WHERE is_read = 0 AND is_routine = ? LIMIT ${MOST_UNREAD})`,
  unreadPins: `
    SELECT total(record ->> 'count') AS count FROM alerts
    WHERE is_read = 0 AND is_routine = 1 AND created_at > ? AND project_id = ?`,
  markRead: "UPDATE alerts SET is_read = 1, receipt = coalesce(receipt, 'due') WHERE id = ?",
  markAllRead:
    "UPDATE alerts SET is_read = 1, receipt = coalesce(receipt, 'due') WHERE is_read = 0 AND is_routine = ?",
  unannounced:
    "SELECT record FROM alerts WHERE announced = 0 AND created_at > ? ORDER BY created_at",
  markAnnounced: "UPDATE alerts SET announced = 1 WHERE id IN (SELECT value FROM json_each(?))",
  markShown: "UPDATE alerts SET receipt = coalesce(receipt, 'due') WHERE id = ?",
  receiptsDue: `SELECT id FROM alerts WHERE receipt = 'due' AND kind = 'qc_fail' LIMIT ${RECEIPTS_AT_ONCE}`,
  receiptsSent: "UPDATE alerts SET receipt = 'sent' WHERE id IN (SELECT value FROM json_each(?))",
};

/** New pins are the routine alerts. They are listed apart, so that they cannot bury a failure. */
export async function listAlerts(
  sql: Sql,
  isRoutine: boolean,
  limit: number,
): Promise<ListedAlert[]> {
  const rows = await sql.all<{ record: string; is_read: number }>(SQL.newest, [
    Number(isRoutine),
    limit,
  ]);
  return rows.map((row) => ({ alert: JSON.parse(row.record), isRead: row.is_read === 1 }));
}

export async function countUnreadAlerts(sql: Sql, isRoutine: boolean): Promise<number> {
  const [row] = await sql.all<{ count: number }>(SQL.unread, [Number(isRoutine)]);
  return row?.count ?? 0;
}

export async function countUnreadPins(sql: Sql, projectId: string, since: string): Promise<number> {
  const [row] = await sql.all<{ count: number }>(SQL.unreadPins, [since, projectId]);
  return row?.count ?? 0;
}

export async function markAlertRead(sql: Sql, id: string): Promise<void> {
  await sql.run(SQL.markRead, [id]);
}

export async function markAlertsRead(sql: Sql, isRoutine: boolean): Promise<void> {
  await sql.run(SQL.markAllRead, [Number(isRoutine)]);
}

/** Oldest first. */
export function listUnannouncedAlerts(sql: Sql, since: string): Promise<Alert[]> {
  return queryRecords(sql, SQL.unannounced, [since]);
}

export async function markAlertsAnnounced(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(SQL.markAnnounced, [JSON.stringify(ids)]);
}

export async function markAlertShown(sql: Sql, id: string): Promise<void> {
  await sql.run(SQL.markShown, [id]);
}

/** Failed tests that the user has been told of, and that the server does not know that about. */
export async function listReceiptsDue(sql: Sql): Promise<string[]> {
  return (await sql.all<{ id: string }>(SQL.receiptsDue)).map(({ id }) => id);
}

export async function markReceiptsSent(sql: Sql, ids: string[]): Promise<void> {
  await sql.run(SQL.receiptsSent, [JSON.stringify(ids)]);
}
