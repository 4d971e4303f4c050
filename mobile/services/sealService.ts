import { ownerOfMedia } from "@tackline/rules";
import type { Cipher } from "../types/media";
import type { Sql } from "./database";
import { isInDraft } from "./draftService";
import type { MediaFolder } from "./mediaFolder";
import { isUnsentFile } from "./uploadQueueService";

const SEALED = ".sealed";

async function isOnlyCopy(sql: Sql, path: string): Promise<boolean> {
  const owner = ownerOfMedia(path);
  return owner !== null && ((await isUnsentFile(sql, path)) || isInDraft(sql, owner.id));
}

/** Encrypts unsent files and removes the rest. At each step, one whole copy of an unsent file exists. */
export async function sealFolder(
  sql: Sql,
  folder: MediaFolder,
  cipher: Cipher,
  key: string,
): Promise<void> {
  for (const path of await folder.list()) {
    if (path.endsWith(SEALED)) continue;
    if (await isOnlyCopy(sql, path))
      await folder.write(path + SEALED, await cipher.seal(await folder.read(path), key));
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
    await folder.write(
      sealed.slice(0, -SEALED.length),
      await cipher.unseal(await folder.read(sealed), key),
    );
    await folder.remove(sealed);
  }
}
