import { randomUUID } from "node:crypto";
import { mkdir, readdir, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";

const ABANDONED_AFTER_MS = 24 * 3_600_000;

/** Makes the folder for uploads under way, and clears what killed processes left in it. */
export async function prepareSpool(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    // Another process may finish with the file at any moment.
    const stats = await stat(file).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) await rm(file, { force: true });
  }
}

/** Writes all of `content` to a file that lasts until `keep` is done with it. */
export async function spool(
  folder: string,
  content: AsyncIterable<Uint8Array>,
  keep: (file: string) => Promise<void>,
): Promise<void> {
  const file = path.join(folder, randomUUID());
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(file, content);
    await keep(file);
  } finally {
    await rm(file, { force: true });
  }
}
