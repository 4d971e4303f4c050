import { editOf, failingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { addMember, removeMember, signedInJob } from "./support/job";
import { sample, sampleReading } from "./support/samples";
import { openSocket } from "./support/socket";

const server = serverForThisFile();

let job;
beforeEach(async () => {
  job = await signedInJob(server);
});

test("someone who joins a project gets all that it holds", async () => {
  await removeMember(job, job.crew);
  const pin = sample(job, "pin", { title: "First" });
  await job.foreman.push(sample(job, "alignment"), pin, editOf(pin, { title: "Second" }));
  const { since } = await job.crew.pull();

  await addMember(job, job.crew);

  expect(await job.crew.pull({ since })).toMatchObject({
    directory: { projects: [{ id: job.projectId }], removedProjectIds: [] },
    records: { alignment: [{ unit: "ft" }], pin: [{ title: "Second" }] },
    history: [{ record: { title: "First" } }],
  });
});

test("someone who is removed is told so, and pulls nothing more", async () => {
  const { since } = await job.crew.pull();

  await removeMember(job, job.crew);
  await job.foreman.push(sample(job, "pin"));

  const { directory, records } = await job.crew.pull({ since });
  expect(directory.removedProjectIds).toEqual([job.projectId]);
  expect(records).toEqual({});
});

test("someone who returns gets again what left their phone", async () => {
  await job.foreman.push(sample(job, "pin"));
  const before = await job.crew.pull();
  await removeMember(job, job.crew);
  const { since } = await job.crew.pull({ since: before.since });

  await addMember(job, job.crew);

  expect((await job.crew.pull({ since })).records.pin).toMatchObject([{ title: "Soft spot" }]);
});

test("work refused after a removal goes through when access returns", async () => {
  const pin = sample(job, "pin");
  await removeMember(job, job.crew);
  expect(await job.crew.push(pin)).toMatchObject([{ refusal: { code: "notMember" } }]);

  await addMember(job, job.crew);

  expect(await job.crew.push(pin)).toMatchObject([{ outcome: "saved" }]);
});

test("a removal nudges the open socket of the one removed", async () => {
  const socket = await openSocket(job.crew);

  await removeMember(job, job.crew);

  expect(await socket.hear("nudge")).toContainEqual({ type: "nudge" });
});

test("a socket that was open before a removal hears no more of the project", async () => {
  const [removed, staying] = [await openSocket(job.foreman), await openSocket(job.office)];
  await removeMember(job, job.foreman);

  await job.crew.push(sampleReading(job, failingReading), sample(job, "message"));
  await Promise.all([staying.hear("alert.new", 2), staying.hear("message.new")]);
  removed.send({ type: "ping" });
  await removed.hear("pong");

  expect([...removed.heard("alert.new"), ...removed.heard("message.new")]).toEqual([]);
});

test("someone from another company cannot be put on a project", async () => {
  const other = await signedInJob(server);

  expect((await addMember(job, other.crew)).body).toEqual({ code: "notFound" });
});
