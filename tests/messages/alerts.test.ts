import {
  loadUnreadAlerts,
  readAlert,
  readFeed,
  selectUnreadAlerts,
} from "../../mobile/store/alertSlice";
import { syncEverything } from "../faults/support/crew";
import { healNetwork, intercept, loseRequest } from "../faults/support/network";
import { recordsOnServer } from "../faults/support/stored";
import { failingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { crewAndForeman, trayOf } from "./support";

const server = serverForThisFile();

/** The server has a failed test that the foreman's phone has not heard of. */
async function failedTest() {
  const { job, crew, foreman } = await crewAndForeman(server);
  await crew.saveReading(failingReading);
  await crew.sync();
  const alert = (await recordsOnServer(job, "alert")).find(({ kind }) => kind === "qc_fail");
  return { job, foreman, alert };
}

/** Resolves once the phone has shown it. */
function pushAlert(phone, alert) {
  phone.push.emit(alert);
  return new Promise((resolve) => phone.notifier.subscribe(resolve));
}

async function unreadFailures(phone) {
  await phone.dispatch(loadUnreadAlerts());
  return phone.select(selectUnreadAlerts).important;
}

async function emailedAfterAMinute({ company }) {
  await server.sweepAlerts(61);
  const addresses = server.mails.map(({ to }) => to).filter((to) => to.endsWith(company.domain));
  return addresses.map((address) => address.split("@")[0]).sort();
}

test("an alert that arrives before its pin is worded in full", async () => {
  const { foreman, alert } = await failedTest();

  await pushAlert(foreman, alert);

  expect([trayOf(foreman), await foreman.pins()]).toEqual([
    ["urgent: Gauge 15 failed: 89.0\u00a0%"],
    [],
  ]);
});

test("opening an alert that arrived before its pin pulls the pin", async () => {
  const { foreman, alert } = await failedTest();
  await pushAlert(foreman, alert);

  expect(await foreman.dispatch(readAlert(alert))).toBe(true);

  expect(await foreman.pin(alert.refId)).toMatchObject({ gauge: { testNo: 15 } });
});

test("an alert that was read without signal stays read when the pull brings it again", async () => {
  const { foreman, alert } = await failedTest();
  await pushAlert(foreman, alert);
  foreman.loseSignal();
  expect(await foreman.dispatch(readAlert(alert))).toBe(false);

  await foreman.regainSignal();

  expect(await unreadFailures(foreman)).toBe(0);
});

test("a phone that has shown a failed test stops its user's email, and nobody else's", async () => {
  const { job, foreman } = await failedTest();

  await syncEverything(foreman);

  expect(await emailedAfterAMinute(job)).toEqual(["admin", "office"]);
});

test("a phone whose notifications are switched off does not stop the email", async () => {
  const { job, foreman } = await failedTest();
  foreman.switches.set({ notificationsAllowed: false });

  await syncEverything(foreman);

  expect(await emailedAfterAMinute(job)).toEqual(["admin", "foreman", "office"]);
});

test("reading the feed stops the email, also with notifications off", async () => {
  const { job, foreman } = await failedTest();
  foreman.switches.set({ notificationsAllowed: false });
  await syncEverything(foreman);

  await foreman.dispatch(readFeed("important"));
  await syncEverything(foreman);

  expect(await emailedAfterAMinute(job)).toEqual(["admin", "office"]);
});

test("a receipt that could not be sent goes after a restart", async () => {
  const { job, foreman } = await failedTest();
  intercept(foreman, "/alerts/received", loseRequest);
  await syncEverything(foreman);

  await foreman.restart();
  healNetwork(foreman);
  await syncEverything(foreman);

  expect(await emailedAfterAMinute(job)).toEqual(["admin", "office"]);
});
