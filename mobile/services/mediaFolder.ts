import { SNIFF_BYTES, sniffMime } from "@tackline/rules";
import type { Device } from "../types/device";
import type { DownloadOptions, Files } from "../types/media";

/** One user's photos, recordings and documents, by media path. */
export interface MediaFolder extends Omit<Files, "list" | "move" | "clearCache" | "formWith"> {
  list(): Promise<string[]>;
  formWith(path: string, mime: string): Promise<FormData>;
}

export function mediaFolderOf({ files, filePicker }: Device, vaultName: string): MediaFolder {
  const folder = `media/${vaultName}`;
  const inFolder = (path: string): string => `${folder}/${path}`;

  /** A file gets its name only once it is whole, so half of one never passes for it. */
  async function createWhole(
    path: string,
    create: (partPath: string) => Promise<void>,
  ): Promise<void> {
    const partPath = inFolder(`${path}.part`);
    try {
      await create(partPath);
      await files.move(partPath, inFolder(path));
    } finally {
      await files.remove(partPath);
    }
  }

  /** A Wi-Fi portal's page must not be kept as the file, which would then never be fetched again. */
  async function downloadMedia(url: string, to: string, options: DownloadOptions): Promise<void> {
    await files.download(url, to, options);
    const uri = await files.find(to);
    const mime = uri && sniffMime(await filePicker.readStart(uri, SNIFF_BYTES));
    if (!mime) throw new Error("What was downloaded is not a media file");
    if (options.signal.aborted) throw new Error("The download is no longer wanted");
  }

  return {
    list: () => files.list(folder),
    find: (path) => files.find(inFolder(path)),
    read: (path) => files.read(inFolder(path)),
    remove: (path) => files.remove(inFolder(path)),
    adopt: (uri, path) => files.adopt(uri, inFolder(path)),
    formWith: (path, mime) => files.formWith(inFolder(path), path, mime),
    write: (path, bytes) => createWhole(path, (partPath) => files.write(partPath, bytes)),
    download: (url, path, options) =>
      createWhole(path, (partPath) => downloadMedia(url, partPath, options)),
  };
}
