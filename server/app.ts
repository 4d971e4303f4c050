import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import Fastify, { type FastifyInstance } from "fastify";
import type { Mailer } from "./adapters/mailer";
import type { MediaStore } from "./adapters/mediaStore";
import type { PushGateway } from "./adapters/push";
import { openEventBus } from "./database/eventBus";
import type { EventBus } from "./database/events";
import { createPool } from "./database/pool";
import { loggerOptions } from "./logging";
import { addRoutes } from "./routes";
import { answerErrorsWithRefusals } from "./routes/errors";
import { acceptGzippedBodies } from "./routes/gzippedBodies";
import { DEFAULT_RATES, type Rates } from "./routes/rates";
import { startAlertSweeper } from "./services/alertSweeper";
import type { Context } from "./services/context";
import { createSocketHub } from "./services/socketHub";

/** What an entry point hands in. */
export interface Adapters {
  mailer: Mailer;
  media: MediaStore;
  createPushGateway(events: EventBus): PushGateway;
}

export interface AppOptions {
  databaseUrl: string;
  logLevel: string;
  adapters: Adapters;
  /** The addresses whose `X-Forwarded-For` is believed, with commas between them. */
  trustedProxies?: string;
  rates?: Rates;
}

const LARGEST_BODY_BYTES = 64 * 1024;
const LARGEST_FRAME_BYTES = 128 * 1024;
// Most pulls bring one reading and its alert, which are too small to be worth the time.
const SMALLEST_ZIPPED_BYTES = 2048;
// Without progress, not in all: a plan sheet on a weak link takes many minutes.
const LONGEST_STALL_MS = 120_000;

/** The whole server, not yet listening. The database must be migrated. */
export async function buildApp({
  databaseUrl,
  logLevel,
  adapters: { mailer, media, createPushGateway },
  trustedProxies,
  rates = DEFAULT_RATES,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(logLevel),
    trustProxy: trustedProxies,
    bodyLimit: LARGEST_BODY_BYTES,
    connectionTimeout: LONGEST_STALL_MS,
  });
  const { log } = app;

  const handleLoss = (err: Error): void => log.warn({ err }, "Lost a PostgreSQL connection");
  const pool = createPool(databaseUrl, handleLoss);
  const events = await openEventBus(databaseUrl, pool, handleLoss);
  const context: Context = { pool, mailer, media, pushGateway: createPushGateway(events), log };
  const stopSweeper = startAlertSweeper(context);

  app.addHook("onClose", async () => {
    await stopSweeper();
    await events.close();
    await pool.end();
  });
  app.addHook("onRequest", async (_request, reply) => {
    reply.headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
  });
  answerErrorsWithRefusals(app);
  acceptGzippedBodies(app);
  await app.register(compress, {
    encodings: ["gzip"],
    requestEncodings: ["gzip"],
    threshold: SMALLEST_ZIPPED_BYTES,
  });
  await app.register(multipart);
  await app.register(rateLimit, { global: false });
  await app.register(websocket, { options: { maxPayload: LARGEST_FRAME_BYTES } });

  await addRoutes(app, context, createSocketHub(context, events), rates);
  return app;
}
