import { File, Paths } from "expo-file-system";
import type { Databases } from "../types/device";
import { openConnection } from "./sqliteConnection";

export const encryptedDatabases: Databases = {
  // expo-sqlite keeps its files in this folder on both systems.
  exists: async (name) => new File(Paths.document, "SQLite", name).exists,

  async open(name, key) {
    const connection = await openConnection(name);
    // In this form SQLCipher takes the key as it is, and skips stretching it at every start.
    await connection.exec(`PRAGMA key = "x'${key}'"`);
    // A build without SQLCipher accepts the key, and then writes in the clear.
    const versions = await connection.all("PRAGMA cipher_version", []);
    if (versions.length === 0) {
      await connection.close();
      throw new Error("This build lacks SQLCipher. Set useSQLCipher in app.config.ts.");
    }
    return connection;
  },
};
