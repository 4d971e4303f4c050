import { serverForThisFile } from "../support/server";
import { signedInJob } from "./support/job";
import { sample } from "./support/samples";
import { openSocket } from "./support/socket";

const server = serverForThisFile();

/** The foreman's nudge for one push by the crew. A socket's first nudge never has an offer. */
async function secondNudge(itemsOf) {
  const job = await signedInJob(server);
  const socket = await openSocket(job.foreman);
  await job.crew.push(sample(job, "pin"));
  await socket.hear("nudge");
  const { since } = await job.foreman.pull();

  await job.crew.push(...itemsOf(job));
  const [, nudge] = await socket.hear("nudge", 2);
  return { job, since, nudge };
}

test("a nudge offers just what a pull would give", async () => {
  const { job, since, nudge } = await secondNudge((job) => [sample(job, "pin")]);

  const { body: page } = await job.foreman.call("GET", `/sync/pull?since=${since}`);
  expect(nudge.offer).toEqual({ since, page });
});

test("an offer leaves out other people's direct messages", async () => {
  const { nudge } = await secondNudge((job) => [
    sample(job, "message", { text: "Direct", recipientId: job.office.id }),
    sample(job, "message", { text: "To all" }),
  ]);

  expect(nudge.offer.page.records.message).toMatchObject([{ text: "To all" }]);
});

test("many changes are left to a pull", async () => {
  const { nudge } = await secondNudge((job) =>
    Array.from({ length: 21 }, () => sample(job, "pin")),
  );

  expect(nudge).toEqual({ type: "nudge" });
});

test("large changes are left to a pull", async () => {
  const text = "a".repeat(10_000);

  const { nudge } = await secondNudge((job) => [
    sample(job, "message", { text }),
    sample(job, "message", { text }),
  ]);

  expect(nudge).toEqual({ type: "nudge" });
});
