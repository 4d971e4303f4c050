import * as z from "zod";
import { limits } from "../limits";
import { canEdit, isForemanOrOffice } from "../rights";
import { envelope } from "./envelope";
import { shortText } from "./fields";
import type { Kind } from "./kinds";

export const documentMimes = [
  "application/pdf",
  "image/jpeg",
  "image/png",
  "image/webp",
  "image/heic",
  "image/gif",
] as const;

export const documentEntries = z.object({
  /** Empty for a document that is in no folder. */
  folder: shortText,
  name: shortText.min(1),
});

const documentRecord = envelope.extend({
  ...documentEntries.shape,
  mime: z.enum(documentMimes),
  sizeBytes: z.int().min(1).max(limits.fileBytes),
});

export type ProjectDocument = z.infer<typeof documentRecord>;

export function documentPath({ id, mime }: Pick<ProjectDocument, "id" | "mime">): string {
  return `document-${id}.${mime.split("/")[1]}`;
}

export const documentKind: Kind<ProjectDocument> = {
  schema: documentRecord,
  canCreate: isForemanOrOffice,
  canChange: (user, stored, next) =>
    canEdit(user, stored) && next.mime === stored.mime && next.sizeBytes === stored.sizeBytes,
  files: (document) => [{ path: documentPath(document), mime: document.mime }],
};
