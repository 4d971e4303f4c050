import { limits, photoPath, thumbnailPath, type LatLon, type Photo } from "@tackline/rules";
import { v4 as newId } from "uuid";
import type { Capture, Pictures } from "../types/media";
import type { Sql } from "./database";
import type { Edit } from "./editService";
import type { MediaFolder } from "./mediaFolder";
import { queryRecords } from "./recordService";

/** A project's newest photos, or those of one pin or note. */
export type PhotoQuery = { projectId: string; limit: number } | { ownerId: string };

export type PhotoOwner = Pick<Photo, "projectId"> &
  Partial<Pick<Photo, "pinId" | "noteId" | "recipientId">>;

export interface Original {
  uri: string;
  takenAt: number;
  place: LatLon | null;
}

const JPEG_QUALITY = 0.8;
const THUMBNAIL_PIXELS = 400;

const SQL = {
  // A photo from a direct thread stays in that thread.
  ofProject: `
    SELECT record FROM photos WHERE project_id = ? AND deleted = 0 AND record ->> 'recipientId' IS NULL
      AND NOT EXISTS (SELECT 1 FROM pins WHERE id = photos.pin_id AND deleted)
      AND NOT EXISTS (SELECT 1 FROM notes WHERE id = photos.note_id AND deleted)
    ORDER BY taken_at DESC LIMIT ?`,
  ofOwner:
    "SELECT record FROM photos WHERE (pin_id = ?1 OR note_id = ?1) AND deleted = 0 ORDER BY taken_at",
};

export function listPhotos(sql: Sql, query: PhotoQuery): Promise<Photo[]> {
  return "ownerId" in query
    ? queryRecords(sql, SQL.ofOwner, [query.ownerId])
    : queryRecords(sql, SQL.ofProject, [query.projectId, query.limit]);
}

/** Shrinks a picture, makes its thumbnail, and moves both out of the cache. */
export async function keepPicture(
  pictures: Pictures,
  folder: MediaFolder,
  { uri, takenAt, place }: Original,
): Promise<Capture> {
  const id = newId();
  const photo = await pictures.shrink(uri, limits.photoPixels, JPEG_QUALITY);
  const thumbnail = await pictures.shrink(photo.uri, THUMBNAIL_PIXELS, JPEG_QUALITY);
  await folder.adopt(photo.uri, photoPath(id));
  await folder.adopt(thumbnail.uri, thumbnailPath(id));
  pictures.release(uri);
  return {
    id,
    width: photo.width,
    height: photo.height,
    takenAt: new Date(takenAt).toISOString(),
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
  };
}

export async function savePhotos(
  { save }: Edit,
  captures: Capture[],
  owner: PhotoOwner,
): Promise<void> {
  for (const capture of captures)
    await save("photo", { pinId: null, noteId: null, recipientId: null, ...owner, ...capture });
}
