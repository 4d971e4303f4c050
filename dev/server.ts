import type { FastifyInstance } from "fastify";
import { buildApp, type AppOptions } from "../server/app";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real server, opened to the browser preview. Phones have no use for CORS. */
export async function buildDevServer(options: AppOptions): Promise<FastifyInstance> {
  const app = await buildApp(options);
  app.options("*", (_request, reply) => reply.status(204).send());
  app.addHook("onSend", async ({ headers: { origin = "" } }, reply) => {
    if (!LOOPBACK_ORIGIN.test(origin)) return;
    reply.headers({
      "access-control-allow-origin": origin,
      "access-control-allow-methods": "*",
      "access-control-allow-headers": "authorization, *",
      "access-control-expose-headers": "*",
      "access-control-max-age": 600,
    });
  });
  return app;
}
