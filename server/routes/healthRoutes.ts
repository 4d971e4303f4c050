import type { FastifyInstance } from "fastify";
import type { Context } from "../services/context";
import { isHealthy } from "../services/healthService";

export function healthRoutes(app: FastifyInstance, context: Context): void {
  // Phones ask this to learn whether they have signal. A Wi-Fi portal does not answer 204.
  app.get("/ping", { logLevel: "silent" }, (_request, reply) => reply.status(204).send());

  app.get("/health", { logLevel: "silent" }, async (_request, reply) => {
    const healthy = await isHealthy(context);
    return reply.status(healthy ? 200 : 503).send({ healthy });
  });
}
