import {
  audienceOf,
  filesOf,
  ownerOfMedia,
  RefusalError,
  type Entity,
  type ProjectDocument,
  type User,
} from "@tackline/rules";
import type { Readable } from "node:stream";
import type { ByteRange } from "../adapters/mediaStore";
import { lockProjects } from "../database/counters";
import { inTransaction } from "../database/pool";
import { findStanding, type RecordStanding } from "../database/records";
import { announceAgain } from "./changeService";
import type { Context } from "./context";
import { checkedFile, type ExpectedFile } from "./fileCheck";

interface OwnedFile extends RecordStanding, ExpectedFile {
  entity: Entity;
  key: string;
}

export interface Download {
  mime: string;
  size: number;
  read(range?: ByteRange): Promise<Readable>;
}

/** Null unless the path is a file of a stored record. */
async function findFile({ pool }: Context, user: User, path: string): Promise<OwnedFile | null> {
  const owner = ownerOfMedia(path);
  const standing = owner && (await findStanding(pool, user.id, owner));
  if (!standing) return null;

  const { entity } = owner;
  const { record } = standing;
  const mime = filesOf(entity, record).find((file) => file.path === path)?.mime;
  const sizeBytes = entity === "document" ? (record as ProjectDocument).sizeBytes : null;
  // By project, so that a file whose record was lost in a restore cannot be claimed from another.
  const key = `${record.projectId}/${path}`;
  return mime ? { ...standing, entity, key, mime, sizeBytes } : null;
}

/** Resolves once the file is durable. The first upload of a path is the one that stays. */
export async function receiveMedia(
  context: Context,
  user: User,
  path: string,
  content: AsyncIterable<Uint8Array>,
): Promise<void> {
  if (!ownerOfMedia(path)) throw new RefusalError("invalid", { field: "filename" });
  const file = await findFile(context, user, path);
  if (!file) throw new RefusalError("missingRecord");
  if (!file.isMember) throw new RefusalError("notMember");
  if (file.record.createdBy !== user.id) throw new RefusalError("notAllowed");

  if ((await context.media.sizeOf(file.key)) === null) {
    if (file.isArchived) throw new RefusalError("projectArchived");
    await context.media.put(file.key, checkedFile(content, file));
  }

  // Also for a repeat, since the first try may have ended between the file and this step.
  await inTransaction(context.pool, async (sql) => {
    const [project] = await lockProjects(sql, user.id, [file.record.projectId]);
    if (!project) throw new RefusalError("notMember");
    await announceAgain(sql, project, file.entity, file.record);
  });
}

function isVisible(user: User, { entity, record, isMember }: OwnedFile): boolean {
  return isMember && !record.deleted && (audienceOf(entity, record)?.includes(user.id) ?? true);
}

/** A file that the user may not see is refused just like one that does not exist. */
export async function openMedia(context: Context, user: User, path: string): Promise<Download> {
  const file = await findFile(context, user, path);
  if (!file || !isVisible(user, file)) throw new RefusalError("notFound");

  const size = await context.media.sizeOf(file.key);
  if (size === null) throw new RefusalError("notFound");
  return { mime: file.mime, size, read: (range) => context.media.read(file.key, range) };
}
