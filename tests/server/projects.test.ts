import { randomUUID } from "node:crypto";
import { serverForThisFile } from "../support/server";
import { addMember, changeProject, projectEntries, signedInJob } from "./support/job";
import { sample } from "./support/samples";

const server = serverForThisFile();

let job;
beforeEach(async () => {
  job = await signedInJob(server);
});

async function projectNames() {
  const { body } = await job.admin.call("GET", "/admin/projects");
  return body.projects.map(({ name }) => name);
}

function deleteProject() {
  return job.admin.call("DELETE", `/admin/projects/${job.projectId}`, {});
}

test("a new project takes work from those who are put on it", async () => {
  const second = { ...job, projectId: randomUUID() };

  await changeProject(second, { name: "Airport Road" });
  await addMember(second, job.crew);

  expect(await job.crew.push(sample(second, "pin"))).toMatchObject([{ outcome: "saved" }]);
});

test("a project that is sent twice is created once", async () => {
  const path = `/admin/projects/${randomUUID()}`;
  const entries = { ...projectEntries, name: "O'Neill Road; phase 2", number: "27-200" };

  await Promise.all([job.admin.call("PUT", path, entries), job.admin.call("PUT", path, entries)]);

  expect(await projectNames()).toEqual(["Route 6 overlay", "O'Neill Road; phase 2"]);
});

test("an edit to a project reaches its members by their next pull", async () => {
  const { since } = await job.crew.pull();

  await changeProject(job, { name: "Route 6 mill and fill" });

  const { directory } = await job.crew.pull({ since });
  expect(directory.projects).toMatchObject([{ name: "Route 6 mill and fill" }]);
});

test("a time zone that does not exist is refused", async () => {
  const { body } = await changeProject(job, { timeZone: "America/Lincoln" });

  expect(body).toEqual({ code: "invalid", field: "timeZone" });
});

test("work that an archived project refused goes through once it is reopened", async () => {
  const pin = sample(job, "pin");
  await changeProject(job, { archived: true });
  expect(await job.crew.push(pin)).toMatchObject([{ refusal: { code: "projectArchived" } }]);

  await changeProject(job, { archived: false });

  expect(await job.crew.push(pin)).toMatchObject([{ outcome: "saved" }]);
});

describe("a deleted project", () => {
  test("is stated to its members as removed", async () => {
    const { since } = await job.crew.pull();

    await deleteProject();

    expect((await job.crew.pull({ since })).directory).toMatchObject({
      projects: [],
      removedProjectIds: [job.projectId],
    });
  });

  test("leaves the admin's list", async () => {
    await deleteProject();

    expect(await projectNames()).toEqual([]);
  });

  test("keeps its records in the database", async () => {
    await job.crew.push(sample(job, "pin"));

    await deleteProject();

    const query = "SELECT title FROM pins WHERE project_id = $1";
    expect((await server.pool.query(query, [job.projectId])).rows).toEqual([
      { title: "Soft spot" },
    ]);
  });

  test("is not brought back by a late edit", async () => {
    await deleteProject();

    expect((await changeProject(job, { name: "Late" })).body).toEqual({ code: "notFound" });
  });
});
