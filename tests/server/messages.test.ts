import { serverForThisFile } from "../support/server";
import { recordsOf, removeMember, signedInJob } from "./support/job";
import { sample } from "./support/samples";
import { openSocket } from "./support/socket";

const server = serverForThisFile();

function textsOf(frames) {
  return frames.map(({ message }) => message.text);
}

test("a message sent on the socket is acknowledged", async () => {
  const job = await signedInJob(server);
  const socket = await openSocket(job.crew);
  const message = sample(job, "message");

  socket.sendMessage(message);

  expect(await socket.hear("message.ack")).toEqual([
    { type: "message.ack", id: message.id, result: { outcome: "saved" } },
  ]);
});

test("an empty message is acknowledged as refused", async () => {
  const job = await signedInJob(server);
  const socket = await openSocket(job.crew);

  socket.sendMessage(sample(job, "message", { text: " " }));

  const [{ result }] = await socket.hear("message.ack");
  expect(result.refusal).toEqual({ code: "invalid", field: "text" });
});

test("a member hears a new message just as a pull gives it", async () => {
  const job = await signedInJob(server);
  const socket = await openSocket(job.foreman);

  await job.crew.push(sample(job, "message"));

  const [{ message }] = await socket.hear("message.new");
  expect(message).toMatchObject({ text: "Roller is here", createdBy: job.crew.id, seq: 1 });
  expect([message]).toEqual(await recordsOf(job.foreman, "message"));
});

test("the longest message arrives whole", async () => {
  const job = await signedInJob(server);
  const [sender, reader] = [await openSocket(job.crew), await openSocket(job.foreman)];
  const text = "ї".repeat(10_000);

  sender.sendMessage(sample(job, "message", { text }));

  expect(textsOf(await reader.hear("message.new"))).toEqual([text]);
});

test("a burst of messages arrives in the order it was sent", async () => {
  const job = await signedInJob(server);
  const [sender, reader] = [await openSocket(job.crew), await openSocket(job.foreman)];
  const texts = Array.from({ length: 40 }, (_, index) => `Truck ${index}`);

  for (const text of texts) sender.sendMessage(sample(job, "message", { text }));

  expect(textsOf(await reader.hear("message.new", 40))).toEqual(texts);
});

test("a message sent by socket and again by push arrives once", async () => {
  const job = await signedInJob(server);
  const [sender, reader] = [await openSocket(job.crew), await openSocket(job.foreman)];
  const message = sample(job, "message", { text: "Twice" });

  sender.sendMessage(message);
  await Promise.all([job.crew.push(message), sender.hear("message.ack")]);
  await job.crew.push(sample(job, "message", { text: "Last" }));

  expect(textsOf(await reader.hear("message.new", 2))).toEqual(["Twice", "Last"]);
});

test("a message sent again after a restore is not announced again", async () => {
  const job = await signedInJob(server);
  const reader = await openSocket(job.foreman);

  await job.crew.push({ ...sample(job, "message", { text: "Old" }), resent: true });
  await job.crew.push(sample(job, "message", { text: "New" }));

  expect(textsOf(await reader.hear("message.new"))).toEqual(["New"]);
});

describe("a direct message", () => {
  async function sendDirectThenToAll(job) {
    await job.crew.push(sample(job, "message", { text: "Direct", recipientId: job.foreman.id }));
    await job.crew.push(sample(job, "message", { text: "To all" }));
  }

  test("is heard by its recipient", async () => {
    const job = await signedInJob(server);
    const recipient = await openSocket(job.foreman);

    await sendDirectThenToAll(job);

    expect(textsOf(await recipient.hear("message.new", 2))).toEqual(["Direct", "To all"]);
  });

  test("brings a third member neither its text nor a nudge", async () => {
    const job = await signedInJob(server);
    const bystander = await openSocket(job.admin);
    await job.crew.push(sample(job, "message", { text: "First" }));
    await bystander.hear("message.new");
    const nudgesBefore = (await bystander.hear("nudge")).length;

    await sendDirectThenToAll(job);

    expect(textsOf(await bystander.hear("message.new", 2))).toEqual(["First", "To all"]);
    expect((await bystander.hear("nudge", nudgesBefore + 1)).slice(nudgesBefore)).toMatchObject([
      { offer: { page: { records: { message: [{ text: "To all" }] } } } },
    ]);
  });
});

test.each(["message", "photo"])("a direct %s needs a recipient on the project", async (entity) => {
  const job = await signedInJob(server);
  await removeMember(job, job.office);

  const [result] = await job.crew.push(sample(job, entity, { recipientId: job.office.id }));

  expect(result.refusal).toEqual({ code: "notAllowed" });
});

test.each([
  ["its own thread", "saved", (job) => job.foreman.id],
  ["another thread", "refused", (job) => job.office.id],
  ["the project's channel", "refused", () => null],
])("a direct photo shown in %s is %s", async (_name, outcome, recipientOf) => {
  const job = await signedInJob(server);
  const photo = sample(job, "photo", { recipientId: job.foreman.id });
  const fields = { photoId: photo.payload.id, recipientId: recipientOf(job) };

  const [, result] = await job.crew.push(photo, sample(job, "message", fields));

  expect(result.outcome).toBe(outcome);
});
