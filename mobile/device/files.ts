import { Directory, File, Paths } from "expo-file-system";
import type { Files } from "../types/media";

// Not the whole cache, which also holds the fonts that are in use.
const CACHES_OF_USER_FILES = [
  // The recorder's folder on Android, and on iOS.
  "Audio",
  "ExpoAudio",
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "reports",
];

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

function placeFor(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  async find(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  read: (path) => fileAt(path).bytes(),
  write: async (path, bytes) => placeFor(path).write(bytes),
  adopt: (uri, path) => new File(uri).move(placeFor(path), { overwrite: true }),
  move: (from, to) => fileAt(from).move(placeFor(to), { overwrite: true }),

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  async clearCache() {
    const folders = CACHES_OF_USER_FILES.map((name) => new Directory(Paths.cache, name));
    folders.filter(({ exists }) => exists).forEach((folder) => folder.delete());
  },

  async formWith(path, name, type) {
    const form = new FormData();
    // React Native streams a part of this shape from the disk. The DOM's types do not know it.
    form.append("file", { uri: fileAt(path).uri, name, type } as Pick<Blob, "type"> as Blob);
    return form;
  },

  async download(url, path, { headers, signal, onProgress }) {
    await File.downloadFileAsync(url, placeFor(path), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
  },
};
