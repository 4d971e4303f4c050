import compress from "@fastify/compress";
import websocket from "@fastify/websocket";
import Fastify, { type FastifyInstance, type FastifyRequest } from "fastify";
import { createPool } from "./database/pool";
import { accountRoutes } from "./routes/accountRoutes";
import { answerErrorsWithRefusals } from "./routes/errors";
import { healthRoutes } from "./routes/healthRoutes";
import { requireSession } from "./routes/session";
import { signInRoutes } from "./routes/signInRoutes";
import { socketRoutes } from "./routes/socketRoutes";
import { syncRoutes } from "./routes/syncRoutes";
import type { Adapters, Context } from "./services/context";
import { startSocketHub } from "./services/socketHub";

export interface AppOptions {
  databaseUrl: string;
  logLevel: string;
  adapters: Adapters;
}

const LARGEST_FRAME_BYTES = 128 * 1024;

/** Without the query string, which holds the socket's token. */
function describeRequest({ method, url, ip }: FastifyRequest): Record<string, string | undefined> {
  return { method, url: url.split("?")[0], ip };
}

/** The whole server, not yet listening. The database must be migrated. */
export async function buildApp({
  databaseUrl,
  logLevel,
  adapters,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: logLevel, serializers: { req: describeRequest } } });
  const pool = createPool(databaseUrl, (error) =>
    app.log.warn({ reason: error.message }, "Lost a PostgreSQL connection"),
  );
  const context: Context = { ...adapters, pool, log: app.log };
  const hub = await startSocketHub(context, databaseUrl);

  app.addHook("onClose", async () => {
    await hub.close();
    await pool.end();
  });
  app.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
  answerErrorsWithRefusals(app);
  await app.register(compress, { encodings: ["gzip"], requestEncodings: ["gzip"] });
  await app.register(websocket, { options: { maxPayload: LARGEST_FRAME_BYTES } });

  healthRoutes(app);
  signInRoutes(app, context);
  socketRoutes(app, context, hub);
  await app.register(async (signedIn) => {
    requireSession(signedIn, context);
    accountRoutes(signedIn, context);
    syncRoutes(signedIn, context);
  });
  return app;
}
