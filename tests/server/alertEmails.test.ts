import { failingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import {
  changeProject,
  changeUser,
  MEMBERS,
  recordsOf,
  removeMember,
  signedInJob,
} from "./support/job";
import { failingCore, sample, sampleReading } from "./support/samples";

const server = serverForThisFile();
const DAY = 24 * 3600;

let job;
beforeEach(async () => {
  job = await signedInJob(server);
});

function mailsTo({ email }) {
  return server.mails.filter(({ to }) => to === email);
}

/** A member's key once for each email that they were sent. */
function emailed() {
  return MEMBERS.flatMap((key) => mailsTo(job[key]).map(() => key));
}

function failTest(author = job.crew) {
  return author.push(sampleReading(job, failingReading));
}

async function sweepWithSmtpDown(seconds) {
  const send = jest.spyOn(server.adapters.mailer, "send").mockRejectedValue(new Error("Down"));
  await server.sweepAlerts(seconds);
  send.mockRestore();
}

test("a failed test that no phone confirms in a minute is emailed", async () => {
  await failTest();

  await server.sweepAlerts(61);

  expect(mailsTo(job.foreman)).toMatchObject([
    {
      subject: "Gauge 15 failed: 89.0 % at 13+50",
      text: expect.stringContaining("Project: 27-114 Route 6 overlay\nSaved by: Cora Crew"),
    },
  ]);
});

test("a failed core with no station is worded without one", async () => {
  const unstationed = { station: null, offset: null, stationUnit: null };
  await job.crew.push(sample(job, "pin", { type: "core", core: failingCore, ...unstationed }));

  await server.sweepAlerts(61);

  expect(mailsTo(job.foreman)).toMatchObject([{ subject: "Core C-7 failed: 88.0 %" }]);
});

test("what people typed appears in an email as they typed it", async () => {
  const name = "<b>R&D</b> $& {{author}} $t(code.subject)";
  await changeProject(job, { name });
  await failTest();

  await server.sweepAlerts(61);

  expect(mailsTo(job.foreman)[0].text).toContain(`${name}\nSaved by: Cora Crew`);
});

test("nothing is emailed within the minute", async () => {
  await failTest();

  await server.sweepAlerts(30);

  expect(emailed()).toEqual([]);
});

test("a phone's confirmation spares only its own user the email", async () => {
  await failTest();
  const ids = (await recordsOf(job.foreman, "alert")).map(({ id }) => id);

  await job.foreman.call("POST", "/alerts/received", { ids });
  await server.sweepAlerts(61);

  expect(emailed()).toEqual(["office", "admin"]);
});

test("a foreman is not emailed their own failed test", async () => {
  await failTest(job.foreman);

  await server.sweepAlerts(61);

  expect(emailed()).toEqual(["office", "admin"]);
});

test("sweeps that run together, and later ones, send each email once", async () => {
  await failTest();

  await Promise.all([61, 61, 61, 61].map(server.sweepAlerts));
  await server.sweepAlerts(3600);

  expect(emailed()).toEqual(["foreman", "office", "admin"]);
});

test("an email that SMTP did not take is sent by a later sweep", async () => {
  await failTest();
  await sweepWithSmtpDown(61);

  await server.sweepAlerts(200);

  expect(emailed()).toEqual(["foreman", "office", "admin"]);
});

test("an email that still fails after a day is given up", async () => {
  await failTest();
  await sweepWithSmtpDown(DAY + 1);

  await server.sweepAlerts(2 * DAY);

  expect(emailed()).toEqual([]);
});

test("someone removed or deactivated within the minute is not emailed", async () => {
  await failTest();
  await removeMember(job, job.foreman);
  await changeUser(job.admin, job.office, { active: false });

  await server.sweepAlerts(61);

  expect(emailed()).toEqual(["admin"]);
});
