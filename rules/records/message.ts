import * as z from "zod";
import { limits } from "../limits";
import { directAudience } from "../rights";
import { envelope } from "./envelope";
import { id, longText } from "./fields";
import type { Kind } from "./kinds";
import { referenceTo } from "./reference";

const messageRecord = envelope
  .extend({
    /** Null in the project's channel. */
    recipientId: id.nullable(),
    text: longText,
    photoId: id.nullable(),
    mentionIds: z.array(id).max(limits.mentions),
    /** Its place in the server's order. Null until the server has it. */
    seq: z.int().nullable().default(null),
  })
  .refine((message) => message.text !== "" || message.photoId !== null, { path: ["text"] });

export type Message = z.infer<typeof messageRecord>;

export const messageKind: Kind<Message> = {
  schema: messageRecord,
  canCreate: (user, message) => message.recipientId !== user.id,
  canChange: () => false,
  references: (message) => referenceTo("photo", message.photoId),
  audience: directAudience,
};
