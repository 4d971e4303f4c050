import { limits, packPage, pullRequest, pushRequest } from "@tackline/rules";
import type { FastifyInstance } from "fastify";
import type { Context } from "../services/context";
import { pull } from "../services/pullService";
import { push } from "../services/pushService";

export function syncRoutes(app: FastifyInstance, context: Context): void {
  app.post("/sync/push", { bodyLimit: limits.bodyBytes }, (request, reply) => {
    const begunAt = Date.now() - Math.floor(reply.elapsedTime);
    return push(context, request.session.user, pushRequest.parse(request.body), begunAt);
  });
  app.get("/sync/pull", async (request) =>
    packPage(await pull(context, request.session.user, pullRequest.parse(request.query))),
  );
}
