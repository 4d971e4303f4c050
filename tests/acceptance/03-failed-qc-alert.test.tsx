import { act, waitFor } from "@testing-library/react-native";
import { sendMessage } from "../../mobile/store/messageSlice";
import { deletePin } from "../../mobile/store/pinSlice";
import { find, launchApp, openProject, stationedJob, tap, type } from "../support/app";
import { PASSCODE, signedInPhone } from "../support/phone";
import { failingReading } from "../support/records";

const ALERT = "Gauge 15 failed: 89.0 % at 13+50";

async function crewRecordsFailure(job, foremanPhone) {
  const crewPhone = await signedInPhone(job, job.crew);
  const pin = await crewPhone.saveReading(failingReading);
  const urgent = () => foremanPhone.notifier.tray().find(({ channel }) => channel === "urgent");
  await waitFor(() => expect(urgent()).toBeDefined());
  return { crewPhone, pin, notification: urgent() };
}

test("a reading of 89 % shows the Fail badge", async () => {
  const job = await stationedJob();
  await openProject(job, job.crew);

  await tap("Gauge");
  await type({ "Wet density": "135.5", Moisture: "5", "Target max density": "145" });

  expect(await find("89.0 %")).toBeVisible();
  expect(await find("Fail")).toBeVisible();
});

test("the foreman is notified of what failed and where", async () => {
  const job = await stationedJob();

  const { notification } = await crewRecordsFailure(job, job.foremanPhone);

  expect(notification).toMatchObject({
    title: "Route 6 overlay",
    body: "Gauge 15 failed: 89.0\u00a0% at 13+50",
  });
});

test("the entry in Alerts opens the pin", async () => {
  const job = await stationedJob();
  await crewRecordsFailure(job, await openProject(job, job.foreman));

  await tap("Alerts · 1", ALERT);

  expect(await find("135.5 pcf")).toBeVisible();
});

test("a notification tapped at a cold start opens the pin after Unlock", async () => {
  const job = await stationedJob();
  const { notification } = await crewRecordsFailure(job, job.foremanPhone);

  launchApp(job.foremanPhone);
  act(() => job.foremanPhone.notifier.tap(notification));
  await tap(...PASSCODE);

  expect(await find("135.5 pcf")).toBeVisible();
});

test("a message's notification tapped at a cold start opens its thread", async () => {
  const job = await stationedJob();
  const { notifier } = job.foremanPhone;
  const crewPhone = await signedInPhone(job, job.crew);
  await crewPhone.dispatch(
    sendMessage({ projectId: job.projectId, otherId: null }, "Roller is down"),
  );
  await waitFor(() => expect(notifier.tray()).toHaveLength(1));

  launchApp(job.foremanPhone);
  act(() => notifier.tap(notifier.tray()[0]));
  await tap(...PASSCODE);

  expect(await find("Roller is down")).toBeVisible();
});

test("the alert of a deleted pin says that it was deleted", async () => {
  const job = await stationedJob();
  const { crewPhone, pin } = await crewRecordsFailure(job, await openProject(job, job.foreman));

  await crewPhone.dispatch(deletePin(pin));
  await tap("Alerts · 1", ALERT);

  expect(await find("Gauge 15 was deleted.")).toBeVisible();
});
