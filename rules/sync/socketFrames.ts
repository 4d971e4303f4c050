import * as z from "zod";

export const HEARTBEAT_MS = 20_000;

/** The close code of a socket whose token no longer holds. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

export const phoneFrame = z.discriminatedUnion("type", [z.object({ type: z.literal("ping") })]);

export type PhoneFrame = z.infer<typeof phoneFrame>;

/** A nudge says only that there is something to pull. */
export type ServerFrame = { type: "pong" } | { type: "nudge" };
