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

const oneProject = z.object({ projectId: id });
const oneUser = z.object({ userId: id });

/** Give it a scope of its own: it closes the whole scope to all but admins. */
export function adminRoutes(app: FastifyInstance, context: Context): void {
  app.addHook("onRequest", async ({ session }) => {
    if (!canAdminister(session.user)) throw new RefusalError("notAllowed");
  });

  app.get("/admin/projects", async ({ session }) => ({
    projects: await listProjects(context, session.user),
  }));
  app.put("/admin/projects/:projectId", ({ session, params, body }) => {
    const { projectId } = oneProject.parse(params);
    return saveProject(context, session.user, projectId, projectEntries.parse(body));
  });
  app.delete("/admin/projects/:projectId", async ({ session, params }) => {
    await deleteProject(context, session.user, oneProject.parse(params).projectId);
    return {};
  });

  app.post("/admin/users", ({ session, body }) =>
    inviteUser(context, session.user, invitation.parse(body)),
  );
  app.put("/admin/users/:userId", ({ session, params, body }) =>
    changeUser(context, session.user, oneUser.parse(params).userId, userChange.parse(body)),
  );
}
