import type { FastifyInstance } from "fastify";
import path from "node:path";
import { openDiskStore } from "../../server/adapters/diskStore";
import type { Mail } from "../../server/adapters/mailer";
import { createSocketPush } from "../../server/adapters/push";
import { migrate } from "../../server/database/migrate";
import { ensureDatabase } from "../postgres";
import { buildDevServer } from "../server";
import { fakeMailer } from "../standIns/mailer";
import { fakeServerPush } from "../standIns/serverPush";
import { seedOnce } from "./seed";

/** A server on the named database, which is created, migrated and seeded as far as it needs. */
export async function buildSampleServer(
  database: string,
  onMail: (mail: Mail) => void,
): Promise<FastifyInstance> {
  const databaseUrl = await ensureDatabase(database);
  await migrate(databaseUrl);
  const mailer = fakeMailer(onMail);
  const media = await openDiskStore(path.join(__dirname, "../.data/media"));
  const server = await buildDevServer({
    databaseUrl,
    logLevel: "warn",
    adapters: { mailer, media, createPushGateway: createSocketPush },
  });
  await seedOnce(databaseUrl, { mailer, media, pushGateway: fakeServerPush(), log: server.log });
  return server;
}
