import type { Alert, Project, User } from "@tackline/rules";
import type { Sql } from "./pool";
import { recordTables } from "./recordTables";
import { recordJson } from "./tableSql";

export interface AlertEmail {
  userId: string;
  alertId: string;
}

export interface MissedAlert {
  alert: Alert;
  recipient: Pick<User, "id" | "email" | "language">;
  project: Pick<Project, "name" | "number">;
  authorName: string;
  /** False if the recipient has been deactivated, or has lost the project, since it was raised. */
  hasAccess: boolean;
}

const SQL = {
  schedule: `
    INSERT INTO alert_emails (user_id, alert_id, due_at)
    SELECT "userId", "alertId", $2 FROM json_to_recordset($1) AS email("userId" uuid, "alertId" uuid)`,
  claim: `
    WITH claimed AS (
      UPDATE alert_emails SET due_at = greatest($1, now()) + make_interval(mins => $2)
      WHERE (user_id, alert_id) = (
        SELECT user_id, alert_id FROM alert_emails WHERE due_at <= $1
        ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
      )
      RETURNING user_id, alert_id
    )
    SELECT
      ${recordJson(recordTables.alert)} AS alert,
      json_build_object('id', users.id, 'email', users.email, 'language', users.language) AS recipient,
      json_build_object('name', projects.name, 'number', projects.number) AS project,
      author.display_name AS "authorName",
      users.active AND NOT member.removed AND NOT projects.deleted AS "hasAccess"
    FROM claimed
    JOIN alerts ON alerts.id = claimed.alert_id
    JOIN users ON users.id = claimed.user_id
    JOIN users author ON author.id = alerts.created_by
    JOIN projects ON projects.id = alerts.project_id
    JOIN project_members member ON member.project_id = projects.id AND member.user_id = users.id`,
  remove: "DELETE FROM alert_emails WHERE user_id = $1 AND alert_id = ANY($2)",
};

export async function scheduleEmails(sql: Sql, emails: AlertEmail[], dueAt: Date): Promise<void> {
  if (emails.length > 0) await sql.query(SQL.schedule, [JSON.stringify(emails), dueAt]);
}

/** Takes one email that is due, and keeps every process off it for `minutes`. */
export async function claimDueEmail(
  sql: Sql,
  now: Date,
  minutes: number,
): Promise<MissedAlert | undefined> {
  return (await sql.query<MissedAlert>(SQL.claim, [now, minutes])).rows[0];
}

export async function removeEmails(sql: Sql, userId: string, alertIds: string[]): Promise<void> {
  await sql.query({ name: "remove alert emails", text: SQL.remove }, [userId, alertIds]);
}
