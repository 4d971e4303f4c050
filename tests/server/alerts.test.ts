import { randomUUID } from "node:crypto";
import { httpClientOf } from "../support/http";
import { editOf, failingReading, passingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { changeUser, membersWho, recordsOf, signedInJob } from "./support/job";
import { coreAwaitingLab, failingCore, sample, sampleCore, sampleReading } from "./support/samples";
import { openSocket } from "./support/socket";

const server = serverForThisFile();

let job;
beforeEach(async () => {
  job = await signedInJob(server);
});

async function alertsOf(person, kind) {
  return (await recordsOf(person, "alert")).filter((alert) => alert.kind === kind);
}

function whoHas(kind) {
  return membersWho(job, async (person) => (await alertsOf(person, kind)).length > 0);
}

describe("a failed test", () => {
  test("alerts foremen, office users and admins", async () => {
    await job.crew.push(sampleReading(job, failingReading));

    expect(await whoHas("qc_fail")).toEqual(["foreman", "office", "admin"]);
  });

  test("says what failed, where, and who took it", async () => {
    const reading = sampleReading(job, failingReading);

    await job.crew.push(reading);

    expect(await alertsOf(job.foreman, "qc_fail")).toMatchObject([
      {
        refId: reading.payload.id,
        pinType: "gauge",
        name: "15",
        compactionPct: 89,
        station: 1350,
        stationUnit: "ft",
        createdBy: job.crew.id,
      },
    ]);
  });

  test("reaches an open socket just as a pull gives it", async () => {
    const socket = await openSocket(job.foreman);

    await job.crew.push(sampleReading(job, failingReading));

    const [, { alert }] = await socket.hear("alert.new", 2);
    expect([alert]).toEqual(await alertsOf(job.foreman, "qc_fail"));
  });

  test("alerts when the lab's figures fail a core", async () => {
    const core = sampleCore(job, coreAwaitingLab);
    await job.crew.push(core);

    await job.crew.push(editOf(core, { core: failingCore }));

    expect(await alertsOf(job.foreman, "qc_fail")).toMatchObject([
      { pinType: "core", name: "C-7", compactionPct: 88 },
    ]);
  });

  test("alerts once when a retry races its first try", async () => {
    const reading = sampleReading(job, failingReading);

    await Promise.all([job.crew.push(reading), job.crew.push(reading)]);

    expect(await alertsOf(job.foreman, "qc_fail")).toHaveLength(1);
  });

  test("does not alert again when it is moved or edited", async () => {
    const reading = sampleReading(job, failingReading);
    await job.crew.push(reading);

    await job.crew.push(
      editOf(reading, { lat: 40.001, gauge: { ...failingReading, wetDensity: 130 } }),
    );

    expect(await alertsOf(job.foreman, "qc_fail")).toHaveLength(1);
  });

  test("raises nothing if its edit loses a conflict", async () => {
    const reading = sampleReading(job, passingReading);
    await job.crew.push(reading, editOf(reading, { title: "Later" }));

    await job.crew.push(
      editOf(reading, { gauge: failingReading, updatedAt: "2020-01-01T00:00:00Z" }),
    );

    expect(await whoHas("qc_fail")).toEqual([]);
  });

  test("raises nothing if it was deleted before it synced", async () => {
    const reading = sampleReading(job, failingReading);

    await job.crew.push(reading, editOf(reading, { deleted: true }));

    expect(await recordsOf(job.foreman, "alert")).toEqual([]);
  });

  test("raises nothing as a rolling check", async () => {
    await job.crew.push(sampleReading(job, { ...failingReading, rollingCheck: true }));

    expect(await recordsOf(job.foreman, "alert")).toEqual([]);
  });
});

describe("after a restore", () => {
  test("a failed test that is sent again and then edited raises nothing", async () => {
    const reading = sampleReading(job, failingReading);

    await job.crew.push({ ...reading, resent: true }, editOf(reading, { title: "By the inlet" }));

    expect(await recordsOf(job.foreman, "alert")).toEqual([]);
  });

  test("a new edit that fails a test still alerts", async () => {
    const reading = sampleReading(job, passingReading);

    await job.crew.push({ ...reading, resent: true }, editOf(reading, { gauge: failingReading }));

    expect(await recordsOf(job.foreman, "alert")).toMatchObject([{ kind: "qc_fail" }]);
  });
});

test("a new pin alerts everyone but its author", async () => {
  await job.crew.push(sample(job, "pin"));

  expect(await whoHas("new_pin")).toEqual(["otherCrew", "foreman", "office", "admin"]);
});

test("a night of 200 pins in one push makes one alert, about the last", async () => {
  const readings = Array.from({ length: 199 }, () => sampleReading(job, passingReading));

  await job.crew.push(...readings, sample(job, "pin", { title: "End of paving" }));

  expect(await recordsOf(job.foreman, "alert")).toMatchObject([
    { kind: "new_pin", count: 200, name: "End of paving", pinType: "poi" },
  ]);
});

test("a new document alerts everyone but its author", async () => {
  await job.office.push(sample(job, "document"));

  expect(await whoHas("new_document")).toEqual(["crew", "otherCrew", "foreman", "admin"]);
});

test("a renamed document does not alert again", async () => {
  const document = sample(job, "document", { name: "Sheet 4" });
  await job.office.push(document);

  await job.office.push(editOf(document, { name: "Sheet 5" }));

  expect(await recordsOf(job.crew, "alert")).toMatchObject([{ name: "Sheet 4" }]);
});

test("someone who is deactivated is left out of new alerts", async () => {
  await changeUser(job.admin, job.office, { active: false });
  await job.crew.push(sampleReading(job, failingReading));

  await changeUser(job.admin, job.office, { active: true });

  expect(await recordsOf(await httpClientOf(job, job.office), "alert")).toEqual([]);
});

describe("a mention", () => {
  test("alerts the members it names, but not its sender", async () => {
    const mentionIds = [job.office.id, job.crew.id, randomUUID()];

    await job.crew.push(sample(job, "message", { mentionIds }));

    expect(await whoHas("mention")).toEqual(["office"]);
  });

  test("in a direct thread alerts nobody outside it", async () => {
    const mentionIds = [job.foreman.id, job.office.id];

    await job.crew.push(sample(job, "message", { mentionIds, recipientId: job.foreman.id }));

    expect(await whoHas("mention")).toEqual(["foreman"]);
  });

  test("quotes the start of the message without splitting an emoji", async () => {
    const text = `${"a".repeat(99)}👷🏽‍♀️ and more`;

    await job.crew.push(sample(job, "message", { text, mentionIds: [job.office.id] }));

    expect(await alertsOf(job.office, "mention")).toMatchObject([{ name: "a".repeat(99) }]);
  });
});
