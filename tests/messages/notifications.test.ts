import { watchThread } from "../../mobile/store/messageSlice";
import { signOut } from "../../mobile/store/sessionSlice";
import { syncEverything, teammateOf } from "../faults/support/crew";
import { killAfter } from "../faults/support/kills";
import { addDocument } from "../support/media";
import { failingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { crewAndForeman, deliver, letSocketThrough, nextFrame, say, trayOf } from "./support";

const server = serverForThisFile();

/** Each one, also where it only takes another's place in the tray. */
function recordNotifications(phone) {
  const bodies = [];
  phone.faults.beforeNotification = ({ body }) => bodies.push(body);
  return bodies;
}

test("a failed test sounds, and its new pin does not", async () => {
  const { crew, foreman } = await crewAndForeman(server);

  await crew.saveReading(failingReading);
  await deliver(crew, foreman);

  expect(trayOf(foreman)).toEqual([
    "quiet: New pin: Gauge 15",
    "urgent: Gauge 15 failed: 89.0\u00a0%",
  ]);
});

test("a mention sounds, in place of its message", async () => {
  const { crew, foreman } = await crewAndForeman(server);

  await say(crew, "@Fay Foreman look");
  await deliver(crew, foreman);

  expect(trayOf(foreman)).toEqual(["urgent: Cora Crew mentioned you: @Fay Foreman look"]);
});

test("a new document is silent", async () => {
  const { crew, foreman } = await crewAndForeman(server);

  await addDocument(foreman, "Sheet 4.pdf");
  await deliver(foreman, crew);

  expect(trayOf(crew)).toEqual(["quiet: New document: Sheet 4"]);
});

test("each thread has one notification, of its newest message", async () => {
  const { job, crew, foreman } = await crewAndForeman(server);

  await say(crew, "One");
  await say(crew, "Two");
  await say(crew, "For you", job.foreman);
  await deliver(crew, foreman);

  expect(trayOf(foreman)).toEqual(["messages: Cora Crew: For you", "messages: Cora Crew: Two"]);
});

test("a message makes no notification for its author", async () => {
  const { crew, foreman } = await crewAndForeman(server);

  await say(crew, "For all");
  await deliver(crew, foreman);

  expect(trayOf(crew)).toEqual([]);
});

test("the thread on the screen makes no notification", async () => {
  const { job, crew, foreman } = await crewAndForeman(server);
  await foreman.dispatch(watchThread({ projectId: job.projectId, otherId: null }));

  await say(crew, "For all");
  await say(crew, "For you", job.foreman);
  await deliver(crew, foreman);

  expect(trayOf(foreman)).toEqual(["messages: Cora Crew: For you"]);
});

test("new pins from several syncs make one silent notification", async () => {
  const { crew, foreman } = await crewAndForeman(server);

  for (let tests = 0; tests < 3; tests++) {
    await crew.saveReading();
    await deliver(crew, foreman);
  }

  expect(trayOf(foreman)).toEqual(["quiet: New pins: 3. The latest is Gauge 14"]);
});

test("what comes by socket, by pull and again after a restart is notified once", async () => {
  const { crew, foreman } = await crewAndForeman(server);
  const bodies = recordNotifications(foreman);
  await letSocketThrough(foreman);

  await Promise.all([nextFrame(foreman, "alert.new"), crew.saveReading(failingReading)]);
  await Promise.all([nextFrame(foreman, "message.new"), say(crew, "Rolling again")]);
  await deliver(crew, foreman);
  await foreman.restart();
  await syncEverything(foreman);

  expect(bodies.sort()).toEqual([
    "Cora Crew: Rolling again",
    "Gauge 15 failed: 89.0\u00a0%",
    "New pin: Gauge 15",
  ]);
});

test.each([
  ["an alert", "@Fay Foreman look", "urgent: Cora Crew mentioned you: @Fay Foreman look"],
  ["a message", "Look", "messages: Cora Crew: Look"],
])(
  "%s that the app died just short of showing is shown at the next start",
  async (_name, text, shown) => {
    const { crew, foreman } = await crewAndForeman(server);
    killAfter(foreman, "beforeNotification", 0);
    await say(crew, text);
    await deliver(crew, foreman);
    expect(trayOf(foreman)).toEqual([]);

    await foreman.restart();
    await syncEverything(foreman);

    expect(trayOf(foreman)).toEqual([shown]);
  },
);

test("a phone whose clock is a year ahead still sounds for a failed test", async () => {
  const { crew, foreman } = await crewAndForeman(server);
  foreman.clock.skewBy(365 * 24 * 3_600_000);

  await crew.saveReading(failingReading);
  await deliver(crew, foreman);

  expect(trayOf(foreman)).toContain("urgent: Gauge 15 failed: 89.0\u00a0%");
});

test("a first sync does not sound for last week's failures", async () => {
  const { job, crew } = await crewAndForeman(server);
  await crew.saveReading(failingReading);
  await crew.sync();
  await server.pool.query(
    "UPDATE alerts SET created_at = now() - interval '7 days' WHERE project_id = $1",
    [job.projectId],
  );

  const office = await teammateOf(crew, "office");
  await syncEverything(office);

  expect(trayOf(office)).toEqual([]);
});

test("sign-out clears the tray", async () => {
  const { crew, foreman } = await crewAndForeman(server);
  await say(crew, "For all");
  await deliver(crew, foreman);

  await foreman.dispatch(signOut(null));

  expect(trayOf(foreman)).toEqual([]);
});
