import type { Entity } from "./kinds";
import type { Reference } from "./reference";

/**
 * A file of a record. Its path follows from the record's id, so it is known before the upload:
 * finishing one edits nothing, and sending it twice stores it once.
 */
export interface MediaFile {
  path: string;
  mime: string;
}

const OWNERS: Record<string, Entity> = {
  photo: "photo",
  thumbnail: "photo",
  voice: "note",
  document: "document",
};
const MEDIA_PATH =
  /^(photo|thumbnail|voice|document)-([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[a-z0-9]+$/;

/** The record that a media path belongs to, or null if it is no media path. */
export function ownerOfMedia(path: string): Reference | null {
  const [, prefix = "", id] = MEDIA_PATH.exec(path) ?? [];
  const entity = OWNERS[prefix];
  return entity && id ? { entity, id } : null;
}
