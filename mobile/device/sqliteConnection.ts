import { openDatabaseAsync } from "expo-sqlite";
import type { Connection } from "../types/device";

export async function openConnection(name: string): Promise<Connection> {
  const database = await openDatabaseAsync(name);
  return {
    exec: (statements) => database.execAsync(statements),
    run: async (statement, values) => (await database.runAsync(statement, values)).changes,
    all: (statement, values) => database.getAllAsync(statement, values),
    close: () => database.closeAsync(),
  };
}
