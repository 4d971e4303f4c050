import { screen, waitFor } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { find, openProject, stationedJob, tap } from "../support/app";
import { addDocument, allSent, PLAN } from "../support/media";

async function offlineWithOneOfTwoKept() {
  const job = await stationedJob();
  await addDocument(job.foremanPhone, "Sheet 3.pdf");
  await addDocument(job.foremanPhone, "Sheet 4.pdf");
  await allSent(job.foremanPhone);

  const phone = await openProject(job, job.crew);
  await tap("Documents", "Keep offline · Sheet 3");
  await find("1 kB · Kept offline");
  phone.loseSignal();
  await find("1 kB · Available when online");
  return phone;
}

test("a document marked Keep offline opens with no signal", async () => {
  const phone = await offlineWithOneOfTwoKept();

  await tap("Sheet 3");

  const viewer = await waitFor(() => screen.UNSAFE_getByType(phone.device.PdfView));
  expect(readFileSync(viewer.props.uri, "utf8")).toBe(PLAN);
});

test("an unmarked document shows Available when online", async () => {
  await offlineWithOneOfTwoKept();

  await tap("Sheet 4");

  expect(await find("Available when online")).toBeVisible();
});
