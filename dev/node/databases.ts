import { Database } from "node-sqlite3-wasm";
import { existsSync } from "node:fs";
import path from "node:path";
import type { Databases } from "../../mobile/types/device";

/** Real SQLite files in a folder. Node's build has no SQLCipher, so they are plain. */
export function nodeDatabases(folder: string): Databases {
  return {
    exists: async (name) => existsSync(path.join(folder, name)),

    async open(name) {
      const database = new Database(path.join(folder, name));
      // This build has no shared memory, which a write-ahead log otherwise needs.
      database.exec("PRAGMA locking_mode = EXCLUSIVE");
      return {
        exec: async (statements) => database.exec(statements),
        run: async (statement, values) => database.run(statement, values).changes,
        all: async (statement, values) => database.all(statement, values) as never[],
        close: async () => (database.isOpen ? database.close() : undefined),
      };
    },
  };
}
