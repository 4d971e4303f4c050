import { createJob } from "../../support/company";
import { httpClientOf } from "../../support/http";

export const MEMBERS = ["crew", "otherCrew", "foreman", "office", "admin"];

/** A new job in which each person is also their own signed-in HTTP client. */
export async function signedInJob(server) {
  const job = await createJob(server);
  for (const key of MEMBERS) job[key] = { ...job[key], ...(await httpClientOf(job, job[key])) };
  return job;
}

/** The keys of the members for whom `check` resolves to true. */
export async function membersWho(job, check) {
  const answers = await Promise.all(MEMBERS.map((key) => check(job[key])));
  return MEMBERS.filter((_key, index) => answers[index]);
}

export async function recordsOf(person, entity) {
  return (await person.pull()).records[entity] ?? [];
}

export function changeUser(admin, { id, displayName, role }, change) {
  return admin.call("PUT", `/admin/users/${id}`, { displayName, role, active: true, ...change });
}

export const projectEntries = {
  name: "Route 6 overlay",
  number: "27-114",
  stationUnit: "ft",
  timeZone: "America/Chicago",
};

export function changeProject({ admin, projectId }, change) {
  return admin.call("PUT", `/admin/projects/${projectId}`, { ...projectEntries, ...change });
}

export function addMember({ admin, projectId }, { id }) {
  return admin.call("PUT", `/projects/${projectId}/members/${id}`, {});
}

export function removeMember({ admin, projectId }, { id }) {
  return admin.call("DELETE", `/projects/${projectId}/members/${id}`, {});
}
