import { screen } from "@testing-library/react-native";
import { find, gone, newJob, openProject, tap } from "../support/app";
import { passingReading } from "../support/records";

test.each([
  ["Lot", "Lot 3"],
  ["Lift", "Lift: Top"],
])("the %s chip narrows the list to %s", async (chip, choice) => {
  const job = await newJob();
  const phone = await openProject(job, job.crew, { signal: false });
  await phone.saveReading({ ...passingReading, testNo: 1, lot: "3", lift: "Top" });
  await phone.saveReading({ ...passingReading, testNo: 2, lot: "4", lift: "Base" });
  await tap("Tests");
  await find("Gauge 2");

  await tap(chip, choice);
  await gone("Gauge 2");

  expect(await screen.findAllByText(/^Gauge \d$/)).toHaveLength(1);
});
