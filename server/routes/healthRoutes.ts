import type { FastifyInstance } from "fastify";

export function healthRoutes(app: FastifyInstance): void {
  // Phones ask this to learn whether they have signal. A Wi-Fi portal does not answer 204.
  app.get("/ping", { logLevel: "silent" }, (_request, reply) => reply.status(204).send());
}
