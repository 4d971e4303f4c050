import type { Alert, Message } from "@tackline/rules";
import type { Link, Notification, Notifier } from "../types/notifications";
import {
  countUnreadPins,
  listReceiptsDue,
  listUnannouncedAlerts,
  markAlertsAnnounced,
  markAlertShown,
  markReceiptsSent,
} from "./alertService";
import { listPeople, listProjects } from "./directoryService";
import { t } from "./i18n";
import { alertLabel } from "./labels/alertLabels";
import { labelsOf } from "./labels/recordLabels";
import {
  listUnannouncedMessages,
  markMessagesAnnounced,
  threadOf,
  type Thread,
} from "./messageService";
import { createRetryLoop, type RetryLoop } from "./retryLoop";
import type { SyncContext } from "./syncWorker";

/** Turns what has arrived into notifications, once each, however it arrived. */
export interface Announcer {
  news: RetryLoop;
  /** Tells the server which failed tests the user has been told of, so that it sends no email. */
  receipts: RetryLoop;
  /** The thread on the screen, whose messages need no notification. */
  setOpenThread(thread: Thread | null): void;
}

// Anything older, as on a first sync, waits in the feed without a sound.
const NEWS_FOR_MS = 24 * 3_600_000;

export function linkTo({ id, kind, projectId, refId }: Alert): Link {
  return { type: "alert", id, kind, projectId, refId };
}

/** The records that share one notification, which describes the last of them. */
interface Group<T> {
  last: T;
  ids: string[];
}

function groupsOf<T extends Alert | Message>(
  records: T[],
  keyOf: (record: T) => string,
): Group<T>[] {
  const groups = new Map<string, Group<T>>();
  for (const record of records) {
    const ids = groups.get(keyOf(record))?.ids ?? [];
    ids.push(record.id);
    groups.set(keyOf(record), { last: record, ids });
  }
  return [...groups.values()];
}

function idOfThread({ projectId, otherId }: Thread): string {
  return `thread-${projectId}-${otherId}`;
}

function idOfAlert({ id, kind, projectId }: Alert): string {
  return kind === "new_pin" ? `pins-${projectId}` : id;
}

export function createAnnouncer(
  { userId, database, api, clock }: SyncContext,
  notifier: Notifier,
): Announcer {
  let openThreadId: string | null = null;
  const receipts = createRetryLoop(clock, { work: sendReceipts });

  async function show(
    projectId: string,
    content: Omit<Notification, "title" | "channelName">,
  ): Promise<boolean> {
    const project = (await listProjects(database)).find(({ id }) => id === projectId);
    return notifier.show({
      ...content,
      title: project?.name ?? t("app.name"),
      channelName: t(`alerts.channel.${content.channel}`),
    });
  }

  async function authorOf({ createdBy }: Alert | Message): Promise<string | undefined> {
    return (await listPeople(database)).find(({ id }) => id === createdBy)?.displayName;
  }

  async function announceAlert(alert: Alert, since: string): Promise<void> {
    const count =
      alert.kind === "new_pin" ? await countUnreadPins(database, alert.projectId, since) : 1;
    const wasShown = await show(alert.projectId, {
      id: idOfAlert(alert),
      body: alertLabel({ ...alert, count }, await authorOf(alert)),
      channel: alert.kind === "qc_fail" || alert.kind === "mention" ? "urgent" : "quiet",
      link: count > 1 ? { type: "feed" } : linkTo(alert),
    });
    if (wasShown) await markAlertShown(database, alert.id);
  }

  async function announceMessage(message: Message): Promise<void> {
    const thread = threadOf(message, userId);
    if (idOfThread(thread) === openThreadId) return;
    const body = t("messages.from", {
      author: await authorOf(message),
      text: labelsOf("message").name(message),
    });
    await show(message.projectId, {
      id: idOfThread(thread),
      body,
      channel: "messages",
      link: { type: "thread", ...thread },
    });
  }

  /** A mention has its own, louder notification. */
  function needsNoNotification({ createdBy, mentionIds }: Message): boolean {
    return createdBy === userId || mentionIds.includes(userId);
  }

  function groupOfMessage(message: Message): string {
    return needsNoNotification(message) ? "none" : idOfThread(threadOf(message, userId));
  }

  /** Each is marked after it is shown, so that a failure in between repeats it and loses nothing. */
  async function announceNews(): Promise<void> {
    const since = new Date(api.serverNow() - NEWS_FOR_MS).toISOString();
    for (const { last, ids } of groupsOf(await listUnannouncedAlerts(database, since), idOfAlert)) {
      await announceAlert(last, since);
      await markAlertsAnnounced(database, ids);
    }
    const messages = await listUnannouncedMessages(database, since);
    for (const { last, ids } of groupsOf(messages, groupOfMessage)) {
      if (!needsNoNotification(last)) await announceMessage(last);
      await markMessagesAnnounced(database, ids);
    }
    void receipts.run();
  }

  async function sendReceipts(): Promise<void> {
    const ids = await listReceiptsDue(database);
    if (ids.length === 0) return;
    await api.send("POST", "/alerts/received", { ids });
    await markReceiptsSent(database, ids);
  }

  return {
    news: createRetryLoop(clock, { work: announceNews }),
    receipts,
    setOpenThread(thread) {
      openThreadId = thread && idOfThread(thread);
    },
  };
}
