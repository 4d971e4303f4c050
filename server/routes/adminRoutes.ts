import {
  canAdminister,
  id,
  invitation,
  projectEntries,
  RefusalError,
  userChange,
} from "@tackline/rules";
import type { FastifyInstance } from "fastify";
import * as z from "zod";
import type { Context } from "../services/context";
import { deleteProject, listProjects, saveProject } from "../services/projectService";
import { changeUser, inviteUser } from "../services/userService";

const target = z.object({ id });

/** Give it a scope of its own: it closes the whole scope to all but admins. */
export function adminRoutes(app: FastifyInstance, context: Context): void {
  app.addHook("onRequest", async ({ session }) => {
    if (!canAdminister(session.user)) throw new RefusalError("notAllowed");
  });

  app.get("/admin/projects", async ({ session }) => ({
    projects: await listProjects(context, session.user),
  }));
  app.put("/admin/projects/:id", ({ session, params, body }) =>
    saveProject(context, session.user, target.parse(params).id, projectEntries.parse(body)),
  );
  app.delete("/admin/projects/:id", async ({ session, params }) => {
    await deleteProject(context, session.user, target.parse(params).id);
    return {};
  });

  app.post("/admin/users", ({ session, body }) =>
    inviteUser(context, session.user, invitation.parse(body)),
  );
  app.put("/admin/users/:id", ({ session, params, body }) =>
    changeUser(context, session.user, target.parse(params).id, userChange.parse(body)),
  );
}
