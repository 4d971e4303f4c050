import * as z from "zod";
import { limits } from "../limits";
import { canEdit, directAudience } from "../rights";
import { envelope } from "./envelope";
import { id, instant, latitude, longitude } from "./fields";
import type { Kind } from "./kinds";
import { referenceTo } from "./reference";

const pixels = z.int().min(1).max(limits.photoPixels);

const photoRecord = envelope.extend({
  pinId: id.nullable(),
  noteId: id.nullable(),
  /** Set on a photo that was sent in a direct thread. */
  recipientId: id.nullable(),
  width: pixels,
  height: pixels,
  takenAt: instant,
  lat: latitude.nullable(),
  lon: longitude.nullable(),
});

export type Photo = z.infer<typeof photoRecord>;

export function photoPath(photoId: string): string {
  return `photo-${photoId}.jpg`;
}

export function thumbnailPath(photoId: string): string {
  return `thumbnail-${photoId}.jpg`;
}

export const photoKind: Kind<Photo> = {
  schema: photoRecord,
  canCreate: () => true,
  canChange: (user, stored, next) =>
    canEdit(user, stored) && next.recipientId === stored.recipientId,
  references: (photo) => [...referenceTo("pin", photo.pinId), ...referenceTo("note", photo.noteId)],
  audience: directAudience,
  files: (photo) =>
    [thumbnailPath(photo.id), photoPath(photo.id)].map((path) => ({ path, mime: "image/jpeg" })),
};
