import { documentPath, ownerOfMedia } from "@tackline/rules";
import type { Sql } from "./database";
import { listUnkeptDocuments } from "./documentService";
import type { MediaFolder } from "./mediaFolder";
import { getRecord } from "./recordService";
import { isUnsentFile } from "./uploadQueueService";

/** Removes a file, unless this phone has the only copy. */
export async function removeDownload(sql: Sql, folder: MediaFolder, path: string): Promise<void> {
  if (!(await isUnsentFile(sql, path))) await folder.remove(path);
}

/** Documents that were only looked at would otherwise fill the phone. */
export async function removeUnkeptDocuments(sql: Sql, folder: MediaFolder): Promise<void> {
  for (const document of await listUnkeptDocuments(sql)) {
    if (await folder.find(documentPath(document)))
      await removeDownload(sql, folder, documentPath(document));
  }
}

export async function removeDownloadsOfProject(
  sql: Sql,
  folder: MediaFolder,
  projectId: string,
): Promise<void> {
  for (const path of await folder.list()) {
    const owner = ownerOfMedia(path);
    const record = owner && (await getRecord(sql, owner.entity, owner.id));
    if (record?.projectId === projectId) await removeDownload(sql, folder, path);
  }
}

/** Removes the files that a discarded draft names, and that no record has come to own. */
export async function removeFilesOfDraft(
  sql: Sql,
  folder: MediaFolder,
  draftJson: string,
): Promise<void> {
  for (const path of await folder.list()) {
    const owner = ownerOfMedia(path);
    if (owner && draftJson.includes(owner.id) && !(await getRecord(sql, owner.entity, owner.id)))
      await folder.remove(path);
  }
}
