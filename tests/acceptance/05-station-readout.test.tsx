import { find, openProject, panTo, stationedJob, tap, type } from "../support/app";
import { AT_13_50 } from "../support/records";

async function aimAt(point) {
  const job = await stationedJob();
  const phone = await openProject(job, job.crew);
  await panTo(point);
  return phone;
}

test("350 ft along and 12 ft right reads 13+50.00, +12", async () => {
  await aimAt(AT_13_50);

  expect(await find("13+50.00")).toBeVisible();
  expect(await find("+12 ft right")).toBeVisible();
});

test("a pin dropped there has that station and offset", async () => {
  const phone = await aimAt(AT_13_50);

  await tap("POI");
  await type({ Name: "Manhole" });
  await tap("Save pin", "Manhole");

  expect(await find("13+50.00 · +12 ft right")).toBeVisible();
  expect(await phone.pins()).toMatchObject([{ station: 1350, offset: 12 }]);
});

test("far from the line the readout says so", async () => {
  await aimAt({ lat: 40.001, lon: -96.69 });

  expect(await find("Off alignment")).toBeVisible();
});
