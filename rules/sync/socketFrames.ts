import * as z from "zod";
import type { Alert } from "../records/alert";
import type { Message } from "../records/message";
import type { Offer } from "./offers";
import type { PushResult } from "./wire";

export const HEARTBEAT_MS = 20_000;

/** The close code of a socket whose token no longer holds. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

export const phoneFrame = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ping") }),
  z.object({
    type: z.literal("message.send"),
    sentAt: z.iso.datetime(),
    item: z.looseObject({ id: z.string(), entity: z.literal("message") }),
  }),
]);

export type PhoneFrame = z.infer<typeof phoneFrame>;

/** A nudge says that there is something to pull. */
export type ServerFrame =
  | { type: "pong" }
  | { type: "nudge"; offer?: Offer }
  | { type: "message.ack"; id: string; result: PushResult }
  | { type: "message.new"; message: Message }
  | { type: "alert.new"; alert: Alert };
