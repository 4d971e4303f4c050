import { documentPath } from "@tackline/rules";
import { editOf } from "../support/records";
import { serverForThisFile } from "../support/server";
import { signedInJob } from "./support/job";
import { pdfBytes, sample } from "./support/samples";

const server = serverForThisFile();
const PLAN = pdfBytes(3000);

async function withPlan({ uploaded = true } = {}) {
  const job = await signedInJob(server);
  const item = sample(job, "document");
  const path = documentPath(item.payload);
  await job.foreman.push(item);
  if (uploaded) await job.foreman.upload(path, PLAN);
  return { ...job, item, path };
}

test.each(["GET", "HEAD"])("%s states a file's type and length", async (method) => {
  const { crew, path } = await withPlan();

  expect((await crew.download(path, { method })).headers).toMatchObject({
    "content-type": "application/pdf",
    "content-length": "3000",
    "accept-ranges": "bytes",
    "x-content-type-options": "nosniff",
  });
});

test.each([
  ["bytes=100-199", 100, 199],
  ["bytes=2900-", 2900, 2999],
  ["bytes=-10", 2990, 2999],
])("the range %s gives bytes %i to %i", async (range, start, end) => {
  const { crew, path } = await withPlan();

  expect(await crew.download(path, { headers: { range } })).toMatchObject({
    status: 206,
    headers: { "content-range": `bytes ${start}-${end}/3000` },
    bytes: PLAN.subarray(start, end + 1),
  });
});

test("a range past the end is refused with the file's length", async () => {
  const { crew, path } = await withPlan();

  expect(await crew.download(path, { headers: { range: "bytes=3000-" } })).toMatchObject({
    status: 416,
    headers: { "content-range": "bytes */3000" },
  });
});

test("a file that is still on its phone is not found", async () => {
  const { crew, path } = await withPlan({ uploaded: false });

  expect(await crew.call("GET", `/media/${path}`)).toEqual({
    status: 404,
    body: { code: "notFound" },
  });
});

test("a deleted record's file is no longer served", async () => {
  const { foreman, item, path } = await withPlan();

  await foreman.push(editOf(item, { deleted: true }));

  expect((await foreman.download(path)).status).toBe(404);
});

test("a deleted project's files are no longer served", async () => {
  const { admin, projectId, path } = await withPlan();

  await admin.call("DELETE", `/admin/projects/${projectId}`, {});

  expect((await admin.download(path)).status).toBe(404);
});
