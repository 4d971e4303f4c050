import type { Actor, Envelope } from "@tackline/rules";
import { randomUUID } from "node:crypto";
import type { AddressedAlert } from "../adapters/push";
import type { LockedProject } from "../database/counters";
import { draftAlerts } from "./alertDrafts";
import type { Context } from "./context";
import type { ProjectNews } from "./news";

function newEnvelope(projectId: string, author: Actor): Envelope {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    projectId,
    revision: randomUUID(),
    baseRevision: null,
    createdBy: author.id,
    createdAt: now,
    updatedBy: author.id,
    updatedAt: now,
    deleted: false,
  };
}

export function alertsFor(
  news: ProjectNews,
  author: Actor,
  project: LockedProject,
): AddressedAlert[] {
  return draftAlerts(news, author, project.members).map(({ userIds, ...fields }) => ({
    alert: { ...newEnvelope(project.id, author), ...fields },
    userIds,
  }));
}

/** A failure here fails nothing else: the alerts are stored, and reach phones by their next pull. */
export async function sendAlerts(
  { pushGateway, log }: Context,
  alerts: AddressedAlert[],
): Promise<void> {
  try {
    await pushGateway.send(alerts);
  } catch (error) {
    log.warn({ err: error }, "The push gateway did not take the alerts");
  }
}
