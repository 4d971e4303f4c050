import { find, openProject, panTo, recordReading, stationedJob } from "../support/app";
import { signedInPhone } from "../support/phone";
import { AT_13_50 } from "../support/records";

test("a pending pin is synced as soon as airplane mode ends", async () => {
  const job = await stationedJob();
  const phone = await openProject(job, job.crew, { signal: false });
  await recordReading();
  await find("27-114 · 1 pending");

  phone.switches.set({ signal: true });

  expect(await find("Gauge 1 · Pass")).toBeVisible();
  expect(await find("27-114 · Synced just now")).toBeVisible();
});

test("the pin then appears on a second phone's open map", async () => {
  const job = await stationedJob();
  const crewPhone = await signedInPhone(job, job.crew, { signal: false });
  await crewPhone.saveReading();
  await openProject(job, job.foreman);
  await panTo(AT_13_50);

  crewPhone.switches.set({ signal: true });

  expect(await find("Gauge 14 · Pass")).toBeVisible();
});
