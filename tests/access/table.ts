import { removeMembers } from "../../server/database/members";
import { updateUser } from "../../server/database/users";
import { createJob } from "../support/company";
import { httpClient, httpClientOf } from "../support/http";

async function signedIn(job, user) {
  return { ...user, ...(await httpClientOf(job, user)) };
}

async function takenOff(job, user) {
  await removeMembers(job.server.pool, job.projectId, [user.id]);
  return signedIn(job, user);
}

/** Who each column stands for. The first four are on the project. */
const COLUMNS = {
  crew: (job) => signedIn(job, job.crew),
  foreman: (job) => signedIn(job, job.foreman),
  office: (job) => signedIn(job, job.office),
  admin: (job) => signedIn(job, job.admin),
  // Of the same company, but off the project.
  offForeman: (job) => takenOff(job, job.foreman),
  offAdmin: (job) => takenOff(job, job.admin),
  // Another company's admin.
  stranger: async (job) => signedIn(job, (await createJob(job.server)).admin),
  noToken: async (job) => httpClient(job.server.url),
};

/** A new job with a second foreman, its `author`, who makes what the others try to reach. */
async function jobWithAuthor(server) {
  const job = await createJob(server);
  const { id } = job.otherCrew;
  const author = await updateUser(server.pool, id, { ...job.otherCrew, role: "foreman" });
  return { ...job, author: await signedIn(job, author) };
}

/** What `attempt(job, person)` answers for each column of a row, each on a job of its own. */
export async function answersFor(server, row, attempt) {
  const answers = Object.keys(row).map(async (column) => {
    const job = await jobWithAuthor(server);
    return [column, await attempt(job, await COLUMNS[column](job))];
  });
  return Object.fromEntries(await Promise.all(answers));
}

/** Gives `[name, { column: cell }]` for each row of a table that is written with bars. */
export function readTable(text) {
  const [[, ...columns], ...rows] = text
    .trim()
    .split("\n")
    .map((line) => line.split("|").map((cell) => cell.trim()));
  return rows.map(([name, ...cells]) => [
    name,
    Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
  ]);
}
