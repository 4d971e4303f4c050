import { find, openProject, stationedJob, tap, type } from "../support/app";

async function openCoreForm() {
  const job = await stationedJob();
  const phone = await openProject(job, job.crew);
  await tap("Core");
  return phone;
}

test("bulk 2.35 and max 2.50 give 6.0 % air voids and 94.0 % compaction", async () => {
  await openCoreForm();

  await type({ "Bulk SG": "2.35", "Max theoretical SG": "2.50" });

  expect(await find("Air voids 6.0 %")).toBeVisible();
  expect(await find("94.0 %")).toBeVisible();
});

test("bulk 2.60 is rejected", async () => {
  const phone = await openCoreForm();

  await type({ "Bulk SG": "2.60", "Max theoretical SG": "2.50" });
  await tap("Save core");

  expect(await find("Must be below the max theoretical SG")).toBeVisible();
  expect(await phone.pins()).toEqual([]);
});

test("a core saves without gravities and awaits the lab", async () => {
  await openCoreForm();

  await tap("Save core", "Core C-1");
  await find("Edit history");

  expect(await find("Awaiting lab")).toBeVisible();
});
