import { packItems } from "@tackline/rules";
import { gzipSync } from "node:zlib";
import { startFakeServer } from "../../dev/fakeServer";
import { afterThisTest } from "../support/cleanUp";
import { createJob, PASSWORD } from "../support/company";
import { httpClient, httpClientOf } from "../support/http";
import { editOf, failingReading, readingCreation } from "../support/records";
import { serverForThisFile } from "../support/server";

const server = serverForThisFile();

async function realServer() {
  const job = await createJob(server);
  const codeOf = (email) =>
    /\d{6}/.exec(server.mails.findLast((mail) => mail.to === email).text)[0];
  return { ...job, url: server.url, codeOf };
}

async function fakeServer() {
  const job = await createJob(server);
  const { directory } = await (await httpClientOf(job, job.admin)).pull();
  const fake = await startFakeServer(directory, PASSWORD);
  afterThisTest(fake.close);
  return { ...job, ...fake, codeOf: (email) => fake.codes.get(email) };
}

function post({ url }, path, body) {
  return httpClient(url).call("POST", path, body);
}

async function signIn(job, { email }) {
  const { body } = await post(job, "/auth/login", { email, password: PASSWORD });
  return httpClient(job.url, body.token);
}

describe.each([
  ["real", realServer],
  ["fake", fakeServer],
])("the %s server", (_, start) => {
  async function withReading() {
    const job = await start();
    const crew = await signIn(job, job.crew);
    const reading = readingCreation(job.projectId);
    await crew.push(reading);
    return { job, crew, reading };
  }

  test("does not know another domain", async () => {
    expect(await post(await start(), "/auth/code", { email: "sam@elsewhere.test" })).toEqual({
      status: 404,
      body: { code: "noCompany" },
    });
  });

  test("signs a user in with the code that it sent", async () => {
    const job = await start();
    const { email } = job.crew;
    await post(job, "/auth/code", { email });

    const { body } = await post(job, "/auth/verify", { email, code: job.codeOf(email) });

    expect(body).toEqual({ token: expect.any(String), user: job.crew });
  });

  test("refuses a wrong password", async () => {
    const job = await start();

    const { body } = await post(job, "/auth/login", { email: job.crew.email, password: "guess" });

    expect(body).toEqual({ code: "wrongPassword" });
  });

  test("answers 401 to an unknown token", async () => {
    const { url } = await start();

    expect((await httpClient(url, "unknown").call("GET", "/sync/pull")).status).toBe(401);
  });

  test("gives a pushed reading to another member, with its author from the token", async () => {
    const { job, reading } = await withReading();

    const page = await (await signIn(job, job.foreman)).pull();

    expect(page.records.pin).toMatchObject([
      { ...reading.payload, createdBy: job.crew.id, updatedBy: job.crew.id },
    ]);
  });

  test("takes a push that is compressed as a phone does it", async () => {
    const { job, crew } = await withReading();
    const push = { sentAt: new Date().toISOString(), items: [readingCreation(job.projectId)] };
    const headers = { authorization: `Bearer ${crew.token}`, "content-type": "application/gzip" };

    const reply = await fetch(`${job.url}/sync/push`, {
      method: "POST",
      headers,
      body: gzipSync(JSON.stringify(push)),
    });

    expect(await reply.json()).toMatchObject({ results: [{ outcome: "saved" }] });
  });

  test("works a result out for itself", async () => {
    const { crew, reading } = await withReading();

    await crew.push(
      editOf(reading, { gauge: { ...failingReading, compactionPct: 99, result: "pass" } }),
    );

    expect((await crew.pull()).records.pin[0].gauge).toMatchObject({
      compactionPct: 89,
      result: "fail",
    });
  });

  test("changes nothing when an item comes twice", async () => {
    const { crew, reading } = await withReading();
    const { since } = await crew.pull();

    expect(await crew.push(reading)).toEqual([{ outcome: "saved" }]);
    expect((await crew.pull({ since })).since).toBe(since);
  });

  test("flags the earlier of two edits as the loser", async () => {
    const { crew, reading } = await withReading();
    const early = editOf(reading, { title: "Early", updatedAt: "2020-01-01T00:00:00Z" });

    const results = await crew.push(editOf(reading, { title: "Late" }), early);

    expect(results.map(({ outcome }) => outcome)).toEqual(["saved", "conflict"]);
    expect((await crew.pull()).history.filter(({ lost }) => lost)).toMatchObject([
      { record: { title: "Early" } },
    ]);
  });

  test("refuses one bad item, blocks what follows from it, and saves the rest", async () => {
    const { job, crew } = await withReading();
    const bad = readingCreation(job.projectId, { ...failingReading, wetDensity: 500 });

    expect(
      await crew.push(bad, editOf(bad, { gauge: failingReading }), readingCreation(job.projectId)),
    ).toMatchObject([
      { outcome: "refused", status: 400, refusal: { code: "invalid", field: "gauge.wetDensity" } },
      { outcome: "blocked" },
      { outcome: "saved" },
    ]);
  });

  test("refuses only the bad item of a push that comes as columns", async () => {
    const { job, crew } = await withReading();
    const items = Array.from({ length: 10 }, () => readingCreation(job.projectId));
    items[3] = readingCreation(job.projectId, { ...failingReading, wetDensity: 500 });
    const sentAt = new Date().toISOString();

    const { body } = await crew.call("POST", "/sync/push", { sentAt, items: packItems(items) });

    expect(body.results.map(({ outcome }) => outcome)).toEqual(
      Array(10).fill("saved").with(3, "refused"),
    );
  });

  test("does not let a crew member edit another's pin", async () => {
    const { job, reading } = await withReading();

    const results = await (
      await signIn(job, job.otherCrew)
    ).push(editOf(reading, { title: "Mine" }));

    expect(results).toMatchObject([{ status: 403, refusal: { code: "notAllowed" } }]);
  });

  test("gives every record once over several pages", async () => {
    const { job, crew } = await withReading();
    await crew.push(readingCreation(job.projectId), readingCreation(job.projectId));

    const pages = [await crew.pull({ limit: 2 })];
    while (pages.at(-1).more) pages.push(await crew.pull({ limit: 2, since: pages.at(-1).since }));

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.flatMap((page) => page.records.pin ?? [])).toHaveLength(3);
  });
});

test("the fake server can be set to fail", async () => {
  const fake = await fakeServer();
  fake.faults.status = 503;

  expect((await post(fake, "/auth/code", { email: fake.crew.email })).status).toBe(503);
});
