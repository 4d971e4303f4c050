import type { FastifyInstance } from "fastify";
import type { Mail } from "../../server/adapters/mailer";
import { migrate } from "../../server/database/migrate";
import { ensureDatabase } from "../postgres";
import { buildDevServer } from "../server";
import { fakeMailer } from "../standIns/mailer";
import { seedOnce } from "./seed";

/** A server on the named database, which is created, migrated and seeded as far as it needs. */
export async function buildSampleServer(
  database: string,
  onMail: (mail: Mail) => void,
): Promise<FastifyInstance> {
  const databaseUrl = await ensureDatabase(database);
  await migrate(databaseUrl);
  const adapters = { mailer: fakeMailer(onMail) };
  const server = await buildDevServer({ databaseUrl, logLevel: "warn", adapters });
  await seedOnce(databaseUrl, { ...adapters, log: server.log });
  return server;
}
