import { ownerOfMedia } from "@tackline/rules";
import type { Cipher } from "../types/media";
import { isInDraft } from "./draftService";
import type { MediaFolder } from "./mediaFolder";
import { getRecord } from "./recordService";
import { isUnsentFile } from "./uploadQueueService";
import type { UserStorage } from "./userStorage";

const SEALED = ".sealed";
// A server that is restored from a backup loses its newest files, and needs them from their authors.
const KEEP_OWN_FILES_MS = 3 * 24 * 3_600_000;

async function isWorthKeeping(
  { database, userId }: UserStorage,
  path: string,
  now: number,
): Promise<boolean> {
  const owner = ownerOfMedia(path);
  if (!owner) return false;
  if ((await isUnsentFile(database, path)) || (await isInDraft(database, owner.id))) return true;

  const record = await getRecord(database, owner.entity, owner.id);
  return record?.createdBy === userId && Date.parse(record.createdAt) > now - KEEP_OWN_FILES_MS;
}

/**
 * Encrypts the files that the server may need, and removes the rest.
 * At each step, one whole copy of each of the former exists.
 */
export async function sealFolder(storage: UserStorage, cipher: Cipher, now: number): Promise<void> {
  const { folder, vault } = storage;
  for (const path of await folder.list()) {
    if (path.endsWith(SEALED)) continue;
    if (await isWorthKeeping(storage, path, now))
      await folder.write(path + SEALED, await cipher.seal(await folder.read(path), vault.key));
    await folder.remove(path);
  }
}

export async function unsealFolder(
  folder: MediaFolder,
  cipher: Cipher,
  key: string,
): Promise<void> {
  for (const sealed of await folder.list()) {
    if (!sealed.endsWith(SEALED)) continue;
    // A damaged file stays as it is. It must not keep the user from the rest of their work.
    const bytes = await cipher.unseal(await folder.read(sealed), key).catch(() => null);
    if (!bytes) continue;
    await folder.write(sealed.slice(0, -SEALED.length), bytes);
    await folder.remove(sealed);
  }
}
