import { once } from "node:events";
import { request } from "node:http";
import { serverForThisFile } from "../support/server";
import { signedInJob } from "./support/job";
import { sample } from "./support/samples";

const server = serverForThisFile();

afterEach(() => jest.restoreAllMocks());

function letTimePass(ms) {
  for (const clock of [Date, performance]) {
    const now = clock.now.bind(clock);
    jest.spyOn(clock, "now").mockImplementation(() => now() + ms);
  }
}

/** Resolves once the server has the request's headers and waits for its body. */
async function beginPush({ url, token }) {
  const push = request(`${url}/sync/push`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(push, "continue");
  return push;
}

test("a push that takes two minutes to arrive keeps its times", async () => {
  const job = await signedInJob(server);
  const pin = sample(job, "pin");
  const body = JSON.stringify({ sentAt: new Date().toISOString(), items: [pin] });
  const push = await beginPush(job.crew);

  letTimePass(120_000);
  await once(push.end(body), "response");

  const [{ createdAt }] = (await job.crew.pull()).records.pin;
  expect(createdAt).toBe(pin.payload.createdAt);
});
