import { randomUUID } from "node:crypto";
import { fakeServerPush } from "../../dev/standIns/serverPush";
import { createSocketPush } from "../../server/adapters/push";
import { openEventBus } from "../../server/database/eventBus";
import { recordsOf, signedInJob } from "../server/support/job";
import { sample } from "../server/support/samples";
import { openSocket } from "../server/support/socket";
import { afterThisTest } from "../support/cleanUp";
import { serverForThisFile } from "../support/server";

const handedIn = fakeServerPush();
const server = serverForThisFile({ createPushGateway: () => handedIn });

// No alert is larger: JSON spells each of these characters with six.
const alert = sample({ projectId: randomUUID() }, "alert", { name: "\x01".repeat(120) }).payload;

async function socketGateway() {
  const events = await openEventBus(server.databaseUrl, server.pool, console.error);
  afterThisTest(events.close);
  return createSocketPush(events);
}

describe.each([
  ["socket", socketGateway],
  ["fake", fakeServerPush],
])("the server's %s gateway", (_name, open) => {
  async function tokensReached(gateway, userIds) {
    const reached = new Promise((resolve) =>
      gateway.onReceive((_alert, tokens) => resolve(tokens)),
    );
    await gateway.send([{ alert, userIds }]);
    return [...(await reached)];
  }

  test("reaches every phone of a recipient, and nobody else's", async () => {
    const gateway = await open();
    gateway.register("Fay's phone", "fay");
    gateway.register("Fay's tablet", "fay");
    gateway.register("Cora's phone", "cora");

    expect(await tokensReached(gateway, ["fay"])).toEqual(["Fay's phone", "Fay's tablet"]);
  });

  test("still reaches a phone that reconnected before its old socket closed", async () => {
    const gateway = await open();
    const closeOld = gateway.register("Fay's phone", "fay");
    gateway.register("Fay's phone", "fay");

    closeOld();

    expect(await tokensReached(gateway, ["fay"])).toEqual(["Fay's phone"]);
  });

  test("reaches the last of 500 recipients", async () => {
    const gateway = await open();
    const userIds = Array.from({ length: 500 }, () => randomUUID());
    gateway.register("Last phone", userIds.at(-1));

    expect(await tokensReached(gateway, userIds)).toEqual(["Last phone"]);
  });
});

test("the fake gateway emits an alert to a socket on demand", async () => {
  const { foreman } = await signedInJob(server);
  const socket = await openSocket(foreman);

  await handedIn.send([{ alert, userIds: [foreman.id] }]);

  expect(await socket.hear("alert.new")).toEqual([{ type: "alert.new", alert }]);
});

test("when the gateway fails, the work is saved and its alert comes by pull", async () => {
  const job = await signedInJob(server);
  jest.spyOn(handedIn, "send").mockRejectedValueOnce(new Error("Down"));

  expect(await job.crew.push(sample(job, "pin"))).toMatchObject([{ outcome: "saved" }]);
  expect(await recordsOf(job.foreman, "alert")).toMatchObject([{ kind: "new_pin" }]);
});
