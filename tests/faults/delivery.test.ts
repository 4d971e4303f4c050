import { selectPhase, selectSignOutReason } from "../../mobile/store/sessionSlice";
import { selectSyncStatus, syncNow } from "../../mobile/store/syncSlice";
import { letSocketThrough } from "../messages/support";
import { failingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { conflictsOn, crewPhone } from "./support/crew";
import {
  answerWith,
  hang,
  healNetwork,
  holdNext,
  intercept,
  interceptOnce,
  loseReply,
  loseRequest,
  PORTAL_PAGE,
  syncEnded,
} from "./support/network";
import { historyOnServer, recordsOnServer } from "./support/stored";

const THREE_HOURS_MS = 3 * 3_600_000;
const CORE = { thickness: 2, bulkSG: 2.35, maxSG: 2.5, labStatus: "received", specMinPct: 92 };

const server = serverForThisFile();

async function sendTwiceAtOnce(_request, forward) {
  return (await Promise.all([forward(), forward()]))[1];
}

/** Makes a synced reading fail, with `mishap` befalling the first push of that edit. */
async function failReadingDespite(mishap) {
  const phone = await crewPhone(server);
  const { id } = await phone.saveReading();
  await phone.sync();
  interceptOnce(phone, "/sync/push", mishap);
  await phone.editPin(id, { gauge: failingReading });
  await phone.sync();
  return phone;
}

async function secondsToNextTry(phone) {
  await syncEnded(phone);
  let seconds = 0;
  while (phone.select(selectSyncStatus).state !== "syncing" && seconds < 3600) {
    phone.clock.advance(1000);
    seconds += 1;
  }
  return seconds;
}

/** Holds a reading that has failed to go four times. */
async function phoneInLongestBackoff() {
  const phone = await crewPhone(server);
  intercept(phone, "/sync/push", loseRequest);
  await phone.saveReading();
  for (let failures = 1; failures < 4; failures++) await phone.sync();
  return phone;
}

test.each([
  ["its reply is lost", loseReply],
  ["its retry arrives while it still runs", sendTwiceAtOnce],
])("an edit is stored once when %s", async (_name, mishap) => {
  const phone = await failReadingDespite(mishap);

  const alerts = await recordsOnServer(phone.job, "alert");
  expect(await recordsOnServer(phone.job, "pin")).toMatchObject([{ gauge: { result: "fail" } }]);
  expect(await historyOnServer(phone.job)).toMatchObject([{ lost: false }]);
  expect(alerts.filter(({ kind }) => kind === "qc_fail")).toHaveLength(1);
  expect([await conflictsOn(phone), await phone.outbox()]).toEqual([[], []]);
});

test("retries wait 5 s, 30 s, 2 min, and then 10 min each time", async () => {
  const phone = await crewPhone(server, { signal: false });
  await phone.saveReading();

  const waits = [];
  while (waits.length < 5) waits.push(await secondsToNextTry(phone));

  expect(waits).toEqual([5, 30, 120, 600, 600]);
});

describe.each([
  ["signal returning", (phone) => phone.switches.set({ signal: true })],
  ["coming to the foreground", (phone) => phone.switches.set({ inForeground: true })],
  ["the socket opening", letSocketThrough],
  ["Retry", (phone) => phone.dispatch(syncNow())],
])("during the 10-minute backoff, %s", (_name, wake) => {
  test("sends the work at once", async () => {
    const phone = await phoneInLongestBackoff();
    healNetwork(phone);

    await wake(phone);
    await syncEnded(phone);

    expect(await phone.pendingCount()).toBe(0);
  });

  test("starts the backoff over", async () => {
    const phone = await phoneInLongestBackoff();

    await wake(phone);

    expect(await secondsToNextTry(phone)).toBe(5);
  });
});

test("a call is given up after 15 s", async () => {
  const phone = await crewPhone(server);
  const held = holdNext(phone, "/sync/push");
  await phone.saveReading();
  const { request } = await held;

  phone.clock.advance(14_999);
  expect(request.signal.aborted).toBe(false);
  phone.clock.advance(1);
  expect(request.signal.aborted).toBe(true);
});

test("a call that timed out is made again at once", async () => {
  const phone = await crewPhone(server);
  const held = holdNext(phone, "/sync/push");
  await phone.saveReading();
  await held;

  phone.clock.advance(15_000);
  await syncEnded(phone);

  expect(await phone.pendingCount()).toBe(0);
});

test("a shift's backlog of readings, cores and other pins arrives field for field", async () => {
  const phone = await crewPhone(server);
  phone.loseSignal();
  for (const number of [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]) {
    await phone.saveReading({ ...failingReading, testNo: number });
    await phone.savePin({ type: "core", core: { ...CORE, coreId: `C-${number}` } });
    await phone.savePin({ type: "poi", title: `Manhole ${number}` });
  }
  const saved = await phone.pins();

  await phone.regainSignal();

  expect(saved).toHaveLength(30);
  expect(await recordsOnServer(phone.job, "pin")).toEqual(saved);
});

test("a push that is tried again after hours in a pocket keeps the reading's time", async () => {
  const phone = await crewPhone(server);
  const held = holdNext(phone, "/sync/push");
  phone.clock.skewBy(-THREE_HOURS_MS);
  const { createdAt } = await phone.saveReading();
  await held;

  phone.clock.advance(THREE_HOURS_MS);
  await syncEnded(phone);

  expect(await recordsOnServer(phone.job, "pin")).toMatchObject([{ createdAt }]);
});

test("after a second timeout the work waits for the backoff", async () => {
  const phone = await crewPhone(server);
  const pushes = intercept(phone, "/sync/push", (request) =>
    Promise.all([hang(request), phone.clock.advance(15_000)]),
  );

  await phone.saveReading();
  await syncEnded(phone);

  expect(pushes).toHaveLength(2);
  expect(await phone.outbox()).toMatchObject([{ attempts: 1, lastError: null }]);
});

test.each([
  ["408", answerWith(408, "Request Timeout")],
  ["413", answerWith(413, "Content Too Large")],
  ["429", answerWith(429, { code: "tooManyTries" })],
  ["500", answerWith(500, { code: "serverFault" })],
  ["a Wi-Fi portal's page", answerWith(200, PORTAL_PAGE)],
  ["a Wi-Fi portal's JSON", answerWith(200, { login: "required" })],
])("a push that is answered with %s fails no item, and is retried", async (_name, answer) => {
  const phone = await crewPhone(server);
  interceptOnce(phone, "/sync/push", answer);
  await phone.saveReading();
  await syncEnded(phone);
  expect(await phone.outbox()).toMatchObject([{ lastError: null }]);

  phone.clock.advance(5000);
  await syncEnded(phone);

  expect(await recordsOnServer(phone.job, "pin")).toHaveLength(1);
});

test("a 401 asks for sign-in, after which the outbox goes through", async () => {
  const phone = await crewPhone(server, { signal: false });
  await phone.saveReading();
  await server.pool.query("DELETE FROM sessions WHERE user_id = $1", [phone.job.crew.id]);

  await phone.regainSignal();
  expect(phone.select(selectPhase)).toBe("signedOut");
  expect(phone.select(selectSignOutReason)).toBe("tokenRefused");

  await phone.signIn(phone.job.crew);
  expect(await recordsOnServer(phone.job, "pin")).toHaveLength(1);
});
