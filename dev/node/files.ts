import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import type { StoredFiles } from "../standIns/transfers";

/** Here a file's address is its full path. */
export function nodeFiles(root: string): StoredFiles {
  const at = (relative: string): string => path.join(root, relative);

  function placeFor(relative: string): string {
    mkdirSync(path.dirname(at(relative)), { recursive: true });
    return at(relative);
  }

  return {
    find: async (file) => (existsSync(at(file)) ? at(file) : null),
    list: async (folder) => (existsSync(at(folder)) ? readdirSync(at(folder)) : []),
    read: async (file) => new Uint8Array(readFileSync(at(file))),
    write: async (file, bytes) => writeFileSync(placeFor(file), bytes),
    adopt: async (uri, file) => renameSync(uri, placeFor(file)),
    move: async (from, to) => renameSync(at(from), placeFor(to)),
    clearCache: async () => rmSync(at("cache"), { recursive: true, force: true }),
    remove: async (file) => rmSync(at(file), { force: true }),
  };
}
