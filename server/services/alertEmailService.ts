import type { User } from "@tackline/rules";
import type { AddressedAlert } from "../adapters/push";
import {
  claimDueEmail,
  removeEmails,
  scheduleEmails,
  type MissedAlert,
} from "../database/alertEmails";
import type { Sql } from "../database/pool";
import type { Context } from "./context";
import { failedTestEmail } from "./emails";

const EMAIL_AFTER_MS = 60_000;
// Longer than a send can take, so that no second process starts on the same email.
const RETRY_MINUTES = 2;
const GIVE_UP_AFTER_MS = 24 * 3_600_000;

/** Each failed test is emailed to its recipients, unless a phone of theirs confirms it first. */
export async function scheduleAlertEmails(sql: Sql, alerts: AddressedAlert[]): Promise<void> {
  const emails = alerts
    .filter(({ alert }) => alert.kind === "qc_fail")
    .flatMap(({ alert, userIds }) =>
      userIds
        .filter((id) => id !== alert.createdBy)
        .map((userId) => ({ userId, alertId: alert.id })),
    );
  await scheduleEmails(sql, emails, new Date(Date.now() + EMAIL_AFTER_MS));
}

export async function confirmAlerts({ pool }: Context, user: User, ids: string[]): Promise<void> {
  await removeEmails(pool, user.id, ids);
}

/** False if it should be tried again. */
async function settle({ mailer, log }: Context, missed: MissedAlert, now: Date): Promise<boolean> {
  try {
    if (missed.hasAccess) await mailer.send(failedTestEmail(missed));
    return true;
  } catch (error) {
    const givesUp = now.getTime() - Date.parse(missed.alert.createdAt) > GIVE_UP_AFTER_MS;
    log.error({ err: error, alertId: missed.alert.id, givesUp }, "Could not email a failed test");
    return givesUp;
  }
}

/** Sends the emails that are due at `now`. Any number of processes may do so at once. */
export async function emailMissedAlerts(
  context: Context,
  now: Date,
  stopping?: AbortSignal,
): Promise<void> {
  while (!stopping?.aborted) {
    const missed = await claimDueEmail(context.pool, now, RETRY_MINUTES);
    if (!missed) return;
    if (await settle(context, missed, now)) {
      await removeEmails(context.pool, missed.recipient.id, [missed.alert.id]);
    }
  }
}
