import { randomUUID } from "node:crypto";
import { dropDatabase, ensureDatabase } from "../../dev/postgres";
import { buildDevServer } from "../../dev/server";
import { fakeMailer } from "../../dev/standIns/mailer";
import { createPool } from "../../server/database/pool";

/** The real server, on a database of its own. */
export async function startServer({ template = process.env.TEST_TEMPLATE, ...overrides } = {}) {
  const database = `tackline_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(database, template);
  const pool = createPool(databaseUrl, () => undefined);
  const mails = [];
  const adapters = { mailer: fakeMailer((mail) => mails.push(mail)), ...overrides };
  let app;

  async function listen(port) {
    app = await buildDevServer({
      databaseUrl,
      logLevel: process.env.TEST_LOG_LEVEL ?? "silent",
      adapters,
    });
    return app.listen({ host: "127.0.0.1", port });
  }

  async function stop() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
  }

  const url = await listen(0);
  return {
    url,
    database,
    databaseUrl,
    pool,
    mails,
    adapters,
    /** Runs `meanwhile` while the server is down. */
    async restart(meanwhile) {
      await stop();
      await meanwhile?.();
      await listen(Number(new URL(url).port));
    },
    async close() {
      await stop();
      await pool.end();
      await dropDatabase(database);
    },
  };
}

/** One server for all the tests of a file. Its fields are there once the tests start. */
export function serverForThisFile(options) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close());
  return server;
}
