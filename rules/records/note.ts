import * as z from "zod";
import { limits } from "../limits";
import { canEdit } from "../rights";
import { envelope } from "./envelope";
import { id, longText } from "./fields";
import type { Kind } from "./kinds";
import { referenceTo } from "./reference";

export const noteEntries = z.object({
  pinId: id.nullable(),
  kind: z.enum(["text", "voice"]),
  text: longText,
  durationSec: z.int().min(0).max(limits.voiceSeconds).nullable(),
});

const noteRecord = envelope.extend(noteEntries.shape);

export type Note = z.infer<typeof noteRecord>;

export function voicePath(noteId: string): string {
  return `voice-${noteId}.m4a`;
}

export const noteKind: Kind<Note> = {
  schema: noteRecord,
  canCreate: () => true,
  canChange: (user, stored, next) => canEdit(user, stored) && next.kind === stored.kind,
  references: (note) => referenceTo("pin", note.pinId),
  files: (note) => (note.kind === "voice" ? [{ path: voicePath(note.id), mime: "audio/mp4" }] : []),
};
