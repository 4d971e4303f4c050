import { screen } from "@testing-library/react-native";
import { find, openProject, setScreenSize, stationedJob, tap } from "../support/app";
import { addDocument } from "../support/media";

async function officeTablet(width, height) {
  setScreenSize(width, height);
  const job = await stationedJob();
  return openProject(job, job.office);
}

test.each([
  [1180, 820],
  [820, 1180],
])("at %i by %i, a pin opens beside the map", async (width, height) => {
  await (await officeTablet(width, height)).saveReading();

  await tap("Gauge 14");

  expect(await find("Edit history")).toBeVisible();
  expect(screen.getByTestId("map")).toBeVisible();
});

test("after a pin is closed, the crosshair follows the user again", async () => {
  const tablet = await officeTablet(1180, 820);
  await tablet.saveReading();
  tablet.switches.set({ gps: { lat: 40.00137254457, lon: -96.7, accuracyMetres: 3 } });
  await tap("Gauge 14");
  await find("13+50.00");

  await tap("Close");

  expect(await find("15+00.00")).toBeVisible();
});

test("notes open beside the map", async () => {
  await officeTablet(1180, 820);

  await tap("Notes");

  expect(await find("New note")).toBeVisible();
  expect(screen.getByTestId("map")).toBeVisible();
});

test("a thread opens beside the list of threads", async () => {
  await officeTablet(1180, 820);

  await tap("Messages");

  expect(await find("Message")).toBeVisible();
  expect(await find("Fay Foreman")).toBeVisible();
});

test("a document opens beside the list of documents", async () => {
  await addDocument(await officeTablet(1180, 820), "Sheet 3.pdf");

  await tap("Documents", "Sheet 3");

  expect(await find("Keep offline")).toBeVisible();
  expect(await find("Upload a document")).toBeVisible();
});
