import { id } from "@tackline/rules";
import type { FastifyInstance } from "fastify";
import * as z from "zod";
import type { Context } from "../services/context";
import { addMember, removeMember } from "../services/projectService";

const membership = z.object({ projectId: id, userId: id });

export function memberRoutes(app: FastifyInstance, context: Context): void {
  app.put("/projects/:projectId/members/:userId", ({ session, params }) =>
    addMember(context, session.user, membership.parse(params)),
  );
  app.delete("/projects/:projectId/members/:userId", ({ session, params }) =>
    removeMember(context, session.user, membership.parse(params)),
  );
}
