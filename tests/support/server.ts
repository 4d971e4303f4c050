import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { dropDatabase, ensureDatabase } from "../../dev/postgres";
import { buildDevServer } from "../../dev/server";
import { fakeMailer } from "../../dev/standIns/mailer";
import { openDiskStore } from "../../server/adapters/diskStore";
import { createSocketPush } from "../../server/adapters/push";
import { createPool } from "../../server/database/pool";
import { emailMissedAlerts } from "../../server/services/alertEmailService";

/** The real server, on a database and a media folder of its own. */
export async function startServer({
  template = process.env.TEST_TEMPLATE,
  rates,
  ...overrides
} = {}) {
  const database = `tackline_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(database, template);
  const pool = createPool(databaseUrl, () => undefined);
  const mediaFolder = await mkdtemp(path.join(tmpdir(), "tackline-media-"));
  const mails = [];
  const adapters = {
    mailer: fakeMailer((mail) => mails.push(mail)),
    media: await openDiskStore(mediaFolder),
    createPushGateway: createSocketPush,
    ...overrides,
  };
  let app;

  async function listen(port) {
    app = await buildDevServer({
      databaseUrl,
      logLevel: process.env.TEST_LOG_LEVEL ?? "silent",
      adapters,
      rates,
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
    mediaFolder,
    mails,
    adapters,
    /** Sends the failed-test emails that will be due this many seconds from now. */
    sweepAlerts: (seconds) =>
      emailMissedAlerts({ ...adapters, pool, log: app.log }, new Date(Date.now() + seconds * 1000)),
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
      await rm(mediaFolder, { recursive: true, force: true });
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
