import { screen } from "@testing-library/react-native";
import { find, newJob, openProject, stationedJob, tap, type } from "../support/app";

async function goToStation(job, station) {
  await openProject(job, job.crew);
  await tap("Go to station");
  await type({ Station: station });
  await tap("Go");
}

test("without an alignment, going to 12+50 answers that no stationing is set", async () => {
  await goToStation(await newJob(), "12+50");

  expect(await screen.findByRole("alert")).toHaveTextContent("No stationing set");
});

test("with an alignment, the crosshair lands on 12+50", async () => {
  await goToStation(await stationedJob(), "12+50");

  expect(await find("12+50.00")).toBeVisible();
});

test("a station that the line lacks is answered with the line's range", async () => {
  await goToStation(await stationedJob(), "25+00");

  expect(await find("This line runs from 10+00.00 to 20+00.00")).toBeVisible();
});
