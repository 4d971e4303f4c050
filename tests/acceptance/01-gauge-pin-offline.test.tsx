import { find, openProject, recordReading, stationedJob, tap, type } from "../support/app";

async function openProjectInAirplaneMode() {
  const job = await stationedJob();
  await openProject(job, job.crew, { signal: false });
  await find("Offline – changes saved on device");
}

test("wet 145, moisture 5.0 and target 145 give 138.1, 95.2 % and Pass", async () => {
  await openProjectInAirplaneMode();

  await tap("Gauge");
  await type({ "Wet density": "145", Moisture: "5.0", "Target max density": "145" });

  expect(await find("Dry density 138.1 pcf")).toBeVisible();
  expect(await find("95.2 %")).toBeVisible();
  expect(await find("Pass")).toBeVisible();
});

test("a reading saved in airplane mode shows as the one pending pin", async () => {
  await openProjectInAirplaneMode();

  await recordReading();

  expect(await find("Gauge 1 · Pass · Pending")).toBeVisible();
  expect(await find("27-114 · 1 pending")).toBeVisible();
});
