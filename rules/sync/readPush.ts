import * as z from "zod";
import type { Envelope } from "../records/envelope";
import { id } from "../records/fields";
import { entities, kinds, type Entity } from "../records/kinds";
import type { Refusal } from "../refusals";
import { wholePayload } from "./packedItems";
import { operations, type Operation, type PushRequest } from "./wire";

export interface Edit {
  id: string;
  entity: Entity;
  op: Operation;
  record: Envelope;
  /** Sent again after a restore, so it is news to nobody. */
  resent: boolean;
}

export interface UnreadableItem {
  recordId: string | undefined;
  refusal: Refusal;
}

export type ReadItem = Edit | UnreadableItem;

/** Twice as fast. It waits for the first use, so a phone, which reads no push, never compiles it. */
function compiled<T>(schema: z.ZodType<T>): z.ZodType<T> {
  return z.lazy(() => z.compile(schema));
}

const pushItem = compiled(
  z.object({
    id,
    entity: z.enum(entities),
    op: z.enum(operations),
    payload: z.unknown(),
    resent: z.boolean().default(false),
  }),
);

const payloads = Object.fromEntries(
  entities.map((entity) => [entity, compiled(kinds[entity].schema)]),
) as Record<Entity, z.ZodType<Envelope>>;

const namesItsRecord = z.object({ payload: z.object({ id }) });

// A smaller difference is more likely the request's time on a slow link than a wrong clock.
const CLOCK_TOLERANCE_MS = 30_000;
// To the millisecond, as every stored time is.
const TIME_LENGTH = "2027-06-09T03:00:00.000Z".length;

export function invalidValue(error: z.ZodError): Refusal {
  return { code: "invalid", field: error.issues[0]?.path.join(".") };
}

export function isEdit(item: ReadItem): item is Edit {
  return "record" in item;
}

function corrected(time: string, correctionMs: number, now: number): string {
  const phoneTime = Date.parse(time);
  const serverTime = Math.min(Math.max(phoneTime + correctionMs, 0), now);
  const isRight = serverTime === phoneTime && time.length === TIME_LENGTH;
  return isRight ? time : new Date(serverTime).toISOString();
}

function unreadable(item: unknown, error: z.ZodError): UnreadableItem {
  return {
    recordId: namesItsRecord.safeParse(item).data?.payload.id,
    refusal: invalidValue(error),
  };
}

/** Checks each item, and moves its times from the phone's clock to the server's. */
export function readPush(request: PushRequest, now: number): ReadItem[] {
  const behindMs = now - Date.parse(request.sentAt);
  const clockErrorMs = Math.abs(behindMs) > CLOCK_TOLERANCE_MS ? behindMs : 0;

  return request.items.map((sent) => {
    const item = pushItem.safeParse(sent);
    if (!item.success) return unreadable(sent, item.error);
    const { entity, op, resent } = item.data;

    const payload = payloads[entity].safeParse(wholePayload(item.data));
    if (!payload.success) return unreadable(sent, payload.error);

    const correctionMs = resent ? 0 : clockErrorMs;
    const record = payload.data;

    record.createdAt = corrected(record.createdAt, correctionMs, now);
    record.updatedAt = corrected(record.updatedAt, correctionMs, now);
    return { id: sent.id, entity, op, record, resent };
  });
}
