import { limits } from "@tackline/rules";
import { gzipSync } from "node:zlib";
import { httpClient } from "../support/http";
import { serverForThisFile } from "../support/server";
import { MEMBERS, signedInJob } from "./support/job";
import { sample } from "./support/samples";
import { openSocket } from "./support/socket";

const rates = { requestsPerUser: 5, signInsPerAddress: 3 };
const server = serverForThisFile({ rates });

let job;
beforeEach(async () => {
  job = await signedInJob(server);
});

async function statusesOf(count, call) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await call()).status);
  return statuses;
}

function pulls(person, count) {
  return statusesOf(count, () => person.call("GET", "/sync/pull"));
}

async function pushGzipped(body) {
  const headers = { "content-type": "application/json", "content-encoding": "gzip" };
  return (await job.crew.request("/sync/push", { method: "POST", headers, body })).json();
}

test("a small body that unpacks to over the limit is too large", async () => {
  const body = gzipSync(JSON.stringify({ padding: " ".repeat(limits.bodyBytes) }));

  expect(await pushGzipped(body)).toEqual({ code: "tooLarge" });
});

test("a body that is not the gzip it claims to be is invalid", async () => {
  expect(await pushGzipped("plain text")).toEqual({ code: "invalid" });
});

test("a body outside sync may not be over 64 KB", async () => {
  const { body } = await job.crew.call("PUT", "/me/language", { language: "x".repeat(66_000) });

  expect(body).toEqual({ code: "tooLarge" });
});

test("a push of 1,000 items is saved", async () => {
  const results = await job.crew.push(
    ...Array.from({ length: 1000 }, () => sample(job, "message")),
  );

  expect(results.filter(({ outcome }) => outcome === "saved")).toHaveLength(1000);
});

test("a push of 1,001 items is refused whole", async () => {
  const items = Array.from({ length: 1001 }, () => sample(job, "message"));
  const sentAt = new Date().toISOString();

  const { body } = await job.crew.call("POST", "/sync/push", { sentAt, items });

  expect(body).toEqual({ code: "invalid", field: "items" });
});

test("a small push whose columns stand for over 16 MB is refused whole", async () => {
  const items = {
    fields: { id: { value: "x".repeat(20_000), times: 1000 } },
    nullsAt: [],
    length: 1000,
  };
  const sentAt = new Date().toISOString();

  const { body } = await job.crew.call("POST", "/sync/push", { sentAt, items });

  expect(body).toEqual({ code: "invalid", field: "items" });
});

test("a text over 10,000 characters is refused by name", async () => {
  const [result] = await job.crew.push(sample(job, "note", { text: "x".repeat(10_001) }));

  expect(result.refusal).toEqual({ code: "invalid", field: "text" });
});

test("a user past their rate is refused", async () => {
  expect(await pulls(job.crew, 6)).toEqual([200, 200, 200, 200, 200, 429]);
});

test("each of a crew behind one address has their whole rate", async () => {
  const statuses = await Promise.all(MEMBERS.map((key) => pulls(job[key], 5)));

  expect(statuses.flat()).toEqual(Array(25).fill(200));
});

test("an address past its rate of sign-ins is refused", async () => {
  const askForCode = () =>
    httpClient(server.url).call("POST", "/auth/code", { email: "sam@elsewhere.test" });

  expect(await statusesOf(4, askForCode)).toEqual([404, 404, 404, 429]);
});

test("a socket past its rate is closed", async () => {
  const socket = await openSocket(job.crew);

  for (let sent = 0; sent < 30; sent++) socket.send({ type: "ping" });

  await socket.closed;
  expect(socket.heard("pong")).toHaveLength(5);
});

test("a frame over 128 KB closes its socket as too big", async () => {
  const socket = await openSocket(job.crew);

  socket.sendMessage(sample(job, "message", { text: "x".repeat(140_000) }));

  expect(await socket.closed).toBe(1009);
});
