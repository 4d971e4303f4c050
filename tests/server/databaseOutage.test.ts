import { escapeIdentifier } from "pg";
import { createPool } from "../../server/database/pool";
import { httpClient } from "../support/http";
import { serverForThisFile } from "../support/server";
import { signedInJob } from "./support/job";
import { sample } from "./support/samples";
import { openSocket } from "./support/socket";

const server = serverForThisFile();
const otherDatabase = createPool(process.env.TEST_DATABASE_URL, () => undefined);
afterAll(() => otherDatabase.end());

function allowConnections(allowed) {
  return otherDatabase.query(
    `ALTER DATABASE ${escapeIdentifier(server.database)} ALLOW_CONNECTIONS ${allowed}`,
  );
}

/** To the server this is a PostgreSQL restart: its connections end, and new ones are refused. */
async function duringOutage(meanwhile) {
  await allowConnections(false);
  await otherDatabase.query(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND usename = user",
    [server.database],
  );
  try {
    return await meanwhile?.();
  } finally {
    await allowConnections(true);
  }
}

test("an open socket is nudged after an outage, and hears messages again", async () => {
  const job = await signedInJob(server);
  const socket = await openSocket(job.foreman);
  await job.crew.push(sample(job, "message", { text: "Before" }));
  await socket.hear("message.new");
  const nudgesBefore = (await socket.hear("nudge")).length;

  await duringOutage();
  await socket.hear("nudge", nudgesBefore + 1);
  await job.crew.push(sample(job, "message", { text: "After" }));

  const [, { message }] = await socket.hear("message.new", 2);
  expect(message.text).toBe("After");
});

test("health follows the database", async () => {
  const health = () => httpClient(server.url).call("GET", "/health");

  expect(await duringOutage(health)).toEqual({ status: 503, body: { healthy: false } });
  expect(await health()).toEqual({ status: 200, body: { healthy: true } });
});

test("an outage is the server's fault, and signs nobody out", async () => {
  const job = await signedInJob(server);

  expect(await duringOutage(job.crew.pull)).toEqual({ code: "serverFault" });
  expect(await job.crew.push(sample(job, "pin"))).toMatchObject([{ outcome: "saved" }]);
});
