import { cp, rm } from "node:fs/promises";
import { dropDatabase, ensureDatabase } from "../../../dev/postgres";
import { startNewEpoch } from "../../../server/database/counters";
import { afterThisTest } from "../../support/cleanUp";

/** PostgreSQL copies only a database that nobody is connected to. */
async function disconnect(pool) {
  while (pool.totalCount > 0) (await pool.connect()).release(true);
}

/** Copies the server's database and files. Resolves to a function that restores both. */
export async function backUp(server) {
  const { database, mediaFolder, pool } = server;
  const [databaseCopy, folderCopy] = [`${database}_backup`, `${mediaFolder}-backup`];
  afterThisTest(() => dropDatabase(databaseCopy));
  afterThisTest(() => rm(folderCopy, { recursive: true, force: true }));

  await server.restart(async () => {
    await disconnect(pool);
    await ensureDatabase(databaseCopy, database);
    await cp(mediaFolder, folderCopy, { recursive: true });
  });

  return () =>
    server.restart(async () => {
      await disconnect(pool);
      await dropDatabase(database);
      await ensureDatabase(database, databaseCopy);
      await rm(mediaFolder, { recursive: true });
      await cp(folderCopy, mediaFolder, { recursive: true });
      await startNewEpoch(pool);
    });
}
