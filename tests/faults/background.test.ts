import { nodeDevice } from "../../dev/node/device";
import { signOut } from "../../mobile/store/sessionSlice";
import { faultyDevice } from "../support/faultyDevice";
import { addPhoto } from "../support/media";
import { failingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { crewPhone, teammateOf } from "./support/crew";
import { filesOnServer, recordsOnServer } from "./support/stored";

const server = serverForThisFile();

/** As the system runs it for a closed app: every module loaded anew, and no store or screen. */
function runBackgroundTask(phone) {
  phone.device = faultyDevice(nodeDevice(phone), phone.faults);
  let services;
  jest.isolateModules(() => {
    services = jest.requireActual("../../mobile/services").createServices(phone.device);
  });
  return services.syncInBackground();
}

async function phoneWithUnsentWork() {
  const phone = await crewPhone(server, { signal: false });
  await addPhoto(phone, { pinId: (await phone.saveReading()).id });
  return phone;
}

test("the background task sends a closed app's records and files", async () => {
  const phone = await phoneWithUnsentWork();
  phone.device.kill();
  phone.switches.set({ signal: true });

  expect(await runBackgroundTask(phone)).toBe(true);

  expect(await recordsOnServer(phone.job, "pin")).toHaveLength(1);
  expect(filesOnServer(phone.job)).toHaveLength(2);
});

test("the background task notifies of a test that failed while the app was closed", async () => {
  const crew = await crewPhone(server);
  const foreman = await teammateOf(crew, "foreman");
  foreman.device.kill();
  await crew.saveReading(failingReading);
  await crew.sync();

  await runBackgroundTask(foreman);

  expect(foreman.notifier.tray().filter(({ channel }) => channel === "urgent")).toMatchObject([
    { title: "Route 6 overlay", body: "Gauge 15 failed: 89.0\u00a0%" },
  ]);
});

test("without signal the background task reports failure, and keeps the work", async () => {
  const phone = await phoneWithUnsentWork();
  phone.boot();

  expect(await phone.services.syncInBackground()).toBe(false);

  expect(await phone.pendingCount()).toBe(2);
});

test("the background task sends nothing for a user who has signed out", async () => {
  const phone = await phoneWithUnsentWork();
  await phone.dispatch(signOut(null));
  phone.switches.set({ signal: true });
  phone.boot();

  await phone.services.syncInBackground();

  expect(await recordsOnServer(phone.job, "pin")).toEqual([]);
});
