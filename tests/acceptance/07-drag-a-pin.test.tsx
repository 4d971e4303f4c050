import { find, fire, openProject, panTo, stationedJob, tap } from "../support/app";
import { AT_13_50 } from "../support/records";

const AT_15_00 = { lat: 40.00137254457, lon: -96.7 };

async function mapWithSyncedPin() {
  const job = await stationedJob();
  const phone = await openProject(job, job.crew);
  const pin = await phone.saveReading();
  await panTo(AT_13_50);
  return { phone, pin, marker: await find("Gauge 14 · Pass") };
}

test("a confirmed drag saves the new coordinates and station, with a new time", async () => {
  const { phone, pin, marker } = await mapWithSyncedPin();

  await fire(marker, "drop", AT_15_00);
  await tap("Move");
  await find("Moved: Gauge 14");

  const moved = await phone.pin(pin.id);
  expect(moved).toMatchObject({ ...AT_15_00, station: 1500, offset: 0 });
  expect(Date.parse(moved.updatedAt)).toBeGreaterThan(Date.parse(pin.updatedAt));
});

test("a cancelled drag changes nothing", async () => {
  const { phone, pin, marker } = await mapWithSyncedPin();

  await fire(marker, "drop", AT_15_00);
  await tap("Cancel");

  expect(await phone.pin(pin.id)).toEqual(pin);
});

test("a pin can be moved to the crosshair without dragging", async () => {
  const { phone, pin } = await mapWithSyncedPin();

  await tap("Gauge 14 · Pass", "Move");
  await panTo(AT_15_00);
  await tap("Move to crosshair", "Move");
  await find("Moved: Gauge 14");

  expect((await phone.pin(pin.id)).station).toBe(1500);
});
