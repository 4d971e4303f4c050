import { openDatabaseAsync } from "expo-sqlite";
import { encryptedDatabases } from "./encryptedDatabases";

jest.mock("expo-file-system", () => ({}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

function sqliteAnswering(cipherVersions) {
  const statements = [];
  openDatabaseAsync.mockResolvedValue({
    execAsync: async (statement) => statements.push(statement),
    getAllAsync: async (statement) => statements.push(statement) && cipherVersions,
    closeAsync: async () => undefined,
  });
  return statements;
}

test("the key is the first thing that the database is given", async () => {
  const statements = sqliteAnswering([{ cipher_version: "4.7.0" }]);

  await encryptedDatabases.open("crew.db", "00ff");

  expect(statements[0]).toBe(`PRAGMA key = "x'00ff'"`);
});

test("a build without SQLCipher is refused, so nothing is written in the clear", async () => {
  sqliteAnswering([]);

  await expect(encryptedDatabases.open("crew.db", "00ff")).rejects.toThrow("lacks SQLCipher");
});
