import type { Entity, Envelope, User } from "@tackline/rules";
import { randomUUID } from "node:crypto";
import type { Context } from "../../server/services/context";
import { push } from "../../server/services/pushService";

/** The sample project, and who works on it. */
export interface Job {
  context: Context;
  projectId: string;
  crew: User;
  secondCrew: User;
  foreman: User;
  office: User;
}

export const NIGHTS = 4;

const HOUR_MS = 3_600_000;

/** A moment in one of the job's night shifts, which start at 9 pm in Nebraska. The last has ended. */
export function duringNight(night: number, hoursIn: number): string {
  const lastStart = new Date(Date.now() - 12 * HOUR_MS).setUTCHours(3, 0, 0, 0);
  return new Date(lastStart - (NIGHTS - night) * 24 * HOUR_MS + hoursIn * HOUR_MS).toISOString();
}

/** Creates a record the way a phone does, and returns its id. */
export async function create(
  job: Job,
  author: User,
  at: string,
  entity: Entity,
  fields: object,
): Promise<string> {
  const payload: Envelope = {
    id: randomUUID(),
    projectId: job.projectId,
    revision: randomUUID(),
    baseRevision: null,
    createdBy: author.id,
    createdAt: at,
    updatedBy: author.id,
    updatedAt: at,
    deleted: false,
    ...fields,
  };
  const items = [{ id: payload.revision, entity, op: "create", payload }];
  const { results } = await push(job.context, author, { sentAt: new Date().toISOString(), items });
  if (results[0]?.outcome !== "saved")
    throw new Error(`A sample ${entity} was refused: ${JSON.stringify(results)}`);
  return payload.id;
}
