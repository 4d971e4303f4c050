import { id } from "@tackline/rules";
import type { FastifyInstance } from "fastify";
import * as z from "zod";
import { confirmAlerts } from "../services/alertEmailService";
import type { Context } from "../services/context";

const receipt = z.object({ ids: z.array(id).max(1000) });

export function alertRoutes(app: FastifyInstance, context: Context): void {
  app.post("/alerts/received", async ({ session, body }) => {
    await confirmAlerts(context, session.user, receipt.parse(body).ids);
    return {};
  });
}
