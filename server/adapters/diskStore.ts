import { link, mkdir, open, stat } from "node:fs/promises";
import path from "node:path";
import type { MediaStore } from "./mediaStore";
import { prepareSpool, spool } from "./spool";

async function flush(fileOrFolder: string, flags: string): Promise<void> {
  const handle = await open(fileOrFolder, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** A new name outlasts a power cut only once its folder is flushed. Windows has no such call. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform !== "win32") await flush(folder, "r");
}

function hasCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException).code === code;
}

export async function openDiskStore(root: string): Promise<MediaStore> {
  const incoming = path.join(root, "incoming");
  await prepareSpool(incoming);

  async function keep(file: string, key: string): Promise<void> {
    const target = path.join(root, key);
    await flush(file, "r+");
    await mkdir(path.dirname(target), { recursive: true });
    try {
      // Unlike a rename, a link never replaces a file that is there.
      await link(file, target);
    } catch (error) {
      if (!hasCode(error, "EEXIST")) throw error;
    }
    await flushFolder(path.dirname(target));
    await flushFolder(root);
  }

  return {
    put: (key, content) => spool(incoming, content, (file) => keep(file, key)),
    async sizeOf(key) {
      try {
        return (await stat(path.join(root, key))).size;
      } catch (error) {
        if (hasCode(error, "ENOENT")) return null;
        throw error;
      }
    },
    async read(key, range) {
      const handle = await open(path.join(root, key));
      return handle.createReadStream(range);
    },
  };
}
