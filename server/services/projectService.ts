import {
  canManageMembers,
  RefusalError,
  type Project,
  type ProjectEntries,
  type User,
} from "@tackline/rules";
import { addMembers, removeMembers } from "../database/members";
import {
  findProject,
  listProjectsOfCompany,
  markProjectDeleted,
  upsertProject,
} from "../database/projects";
import type { Context } from "./context";

export interface Membership {
  projectId: string;
  userId: string;
}

async function getProject({ pool }: Context, user: User, id: string): Promise<Project> {
  const project = await findProject(pool, user.companyId, id);
  if (!project) throw new RefusalError("notFound");
  return project;
}

export function listProjects({ pool }: Context, admin: User): Promise<Project[]> {
  return listProjectsOfCompany(pool, admin.companyId);
}

export async function saveProject(
  context: Context,
  admin: User,
  id: string,
  entries: ProjectEntries,
): Promise<Project> {
  await upsertProject(context.pool, { ...entries, id, companyId: admin.companyId });
  return getProject(context, admin, id);
}

export async function deleteProject({ pool }: Context, admin: User, id: string): Promise<void> {
  if (!(await markProjectDeleted(pool, admin.companyId, id))) throw new RefusalError("notFound");
}

async function requireManager(context: Context, user: User, projectId: string): Promise<void> {
  const { memberIds } = await getProject(context, user, projectId);
  if (!canManageMembers(user, memberIds)) throw new RefusalError("notAllowed");
}

export async function addMember(
  context: Context,
  manager: User,
  { projectId, userId }: Membership,
): Promise<Project> {
  await requireManager(context, manager, projectId);
  await addMembers(context.pool, projectId, [userId]);
  const project = await getProject(context, manager, projectId);
  if (!project.memberIds.includes(userId)) throw new RefusalError("notFound");
  return project;
}

export async function removeMember(
  context: Context,
  manager: User,
  { projectId, userId }: Membership,
): Promise<Project> {
  await requireManager(context, manager, projectId);
  await removeMembers(context.pool, projectId, [userId]);
  return getProject(context, manager, projectId);
}
