import type { FastifyInstance } from "fastify";
import type { Context } from "../services/context";
import { endSession } from "../services/sessionService";

export function accountRoutes(app: FastifyInstance, context: Context): void {
  app.post("/auth/logout", async (request) => {
    await endSession(context, request.session);
    return {};
  });
}
