import { documentPath, limits, photoPath, thumbnailPath, voicePath } from "@tackline/rules";
import { randomUUID } from "node:crypto";
import { afterThisTest } from "../support/cleanUp";
import { editOf } from "../support/records";
import { serverForThisFile } from "../support/server";
import { changeProject, recordsOf, removeMember, signedInJob } from "./support/job";
import { jpegBytes, m4aBytes, pdfBytes, sample } from "./support/samples";
import { beginUpload } from "./support/slowUpload";

const server = serverForThisFile();

/** The foreman has synced a record, and its file is still on the phone. */
async function withRecord(entity, fields) {
  const job = await signedInJob(server);
  const item = sample(job, entity, fields);
  await job.foreman.push(item);
  const { payload } = item;
  const path = entity === "document" ? documentPath(payload) : photoPath(payload.id);
  return { ...job, item, path };
}

/** Resolves, once the server starts to store a file, to `{ settled }`: the end of that try. */
function nextPut() {
  const { media } = server.adapters;
  const { put } = media;
  afterThisTest(() => (media.put = put));
  return new Promise((resolve) => {
    media.put = (key, content) => {
      const storing = put(key, content);
      resolve({ settled: Promise.allSettled([storing]) });
      return storing;
    };
  });
}

test.each([
  ["photo", "photo", ({ id }) => photoPath(id), jpegBytes()],
  ["thumbnail", "photo", ({ id }) => thumbnailPath(id), jpegBytes(200)],
  ["voice note", "note", ({ id }) => voicePath(id), m4aBytes()],
  ["document", "document", documentPath, pdfBytes()],
])("a %s reaches another member byte for byte", async (_name, entity, pathOf, bytes) => {
  const { foreman, crew, item } = await withRecord(entity);
  const path = pathOf(item.payload);

  expect(await foreman.upload(path, bytes)).toEqual({ status: 200, body: { remotePath: path } });
  expect((await crew.download(path)).bytes).toEqual(bytes);
});

test("a plan of exactly 50 MB is stored whole", async () => {
  const { foreman, path } = await withRecord("document", { sizeBytes: limits.fileBytes });
  const plan = pdfBytes(limits.fileBytes);

  await foreman.upload(path, plan);

  expect((await foreman.download(path)).bytes.equals(plan)).toBe(true);
});

test("a file that says it is over 50 MB is refused before it is sent", async () => {
  const { foreman, path } = await withRecord("photo");

  const upload = beginUpload(foreman, path, { "content-length": 60_000_000 });
  afterThisTest(upload.hangUp);

  expect(await upload.reply).toEqual({ status: 413, body: { code: "tooLarge" } });
});

test("a file one byte over 50 MB is refused, not cut to fit", async () => {
  const { foreman, path } = await withRecord("photo");

  const { body } = await foreman.upload(path, jpegBytes(limits.fileBytes + 1));

  expect(body).toEqual({ code: "tooLarge" });
  expect((await foreman.download(path)).status).toBe(404);
});

test.each([
  ["a web page", Buffer.from("<html><body>Sign in to the Wi-Fi</body></html>")],
  ["a PDF", pdfBytes()],
  ["an empty file", Buffer.alloc(0)],
])("%s is not taken for a photo", async (_name, bytes) => {
  const { foreman, path } = await withRecord("photo");

  expect((await foreman.upload(path, bytes)).body).toEqual({ code: "wrongFileType" });
  expect((await foreman.download(path)).status).toBe(404);
});

test("a phone can finish sending a file that is refused, and then read why", async () => {
  const { foreman, path } = await withRecord("photo");
  const upload = beginUpload(foreman, path);

  await upload.send(pdfBytes(30_000_000));
  await upload.finish();

  expect((await upload.reply).body).toEqual({ code: "wrongFileType" });
});

test("a document must be as long as its record says", async () => {
  const { foreman, path } = await withRecord("document", { sizeBytes: 3000 });

  const { body } = await foreman.upload(path, pdfBytes(2999));

  expect(body).toEqual({ code: "invalid", field: "sizeBytes" });
});

test("a form that ends in the middle of its file stores nothing", async () => {
  const { foreman, path } = await withRecord("photo");
  const upload = beginUpload(foreman, path);

  await upload.send(jpegBytes());
  upload.endWithoutFinishing();

  expect((await upload.reply).body).toEqual({ code: "invalid", field: "file" });
  expect((await foreman.download(path)).status).toBe(404);
});

test("an upload that loses its connection stores nothing", async () => {
  const { foreman, path } = await withRecord("photo");
  const put = nextPut();
  const upload = beginUpload(foreman, path);
  await upload.send(jpegBytes());
  const { settled } = await put;

  upload.hangUp();
  await settled;

  expect((await foreman.download(path)).status).toBe(404);
});

test("a second upload succeeds and leaves the first file in place", async () => {
  const { foreman, path } = await withRecord("photo");
  const first = jpegBytes();
  await foreman.upload(path, first);

  expect((await foreman.upload(path, jpegBytes())).status).toBe(200);
  expect((await foreman.download(path)).bytes).toEqual(first);
});

test("a finished upload makes phones pull its record again, unchanged", async () => {
  const { foreman, crew, path } = await withRecord("photo");
  const before = await crew.pull();

  await foreman.upload(path, jpegBytes());

  const { records, history } = await crew.pull({ since: before.since });
  expect({ records, history }).toEqual({ records: { photo: before.records.photo }, history: [] });
});

test("a finished upload does not undo a delete", async () => {
  const { foreman, item, path } = await withRecord("photo");
  await foreman.push(editOf(item, { deleted: true }));

  expect((await foreman.upload(path, jpegBytes())).status).toBe(200);
  expect(await recordsOf(foreman, "photo")).toMatchObject([{ deleted: true }]);
});

test("a file waits for its record", async () => {
  const { crew } = await signedInJob(server);

  const { body } = await crew.upload(photoPath(randomUUID()), jpegBytes());

  expect(body).toEqual({ code: "missingRecord" });
});

test("a name that is no media path is refused", async () => {
  const { crew } = await signedInJob(server);

  const { body } = await crew.upload("../IMG_0042.jpg", jpegBytes());

  expect(body).toEqual({ code: "invalid", field: "filename" });
});

test("a request with no file is refused", async () => {
  const { crew } = await signedInJob(server);

  expect((await crew.call("POST", "/media", {})).body).toEqual({ code: "invalid", field: "file" });
});

test("someone who was removed cannot upload for their old record", async () => {
  const job = await withRecord("photo");
  await removeMember(job, job.foreman);

  expect((await job.foreman.upload(job.path, jpegBytes())).body).toEqual({ code: "notMember" });
});

test("an archived project takes no new file", async () => {
  const job = await withRecord("photo");
  await changeProject(job, { archived: true });

  const { body } = await job.foreman.upload(job.path, jpegBytes());

  expect(body).toEqual({ code: "projectArchived" });
});

test("a store that fails is the server's fault, so the phone tries again", async () => {
  const { foreman, path } = await withRecord("photo");
  jest.spyOn(server.adapters.media, "put").mockRejectedValueOnce(new Error("No space left"));

  expect((await foreman.upload(path, jpegBytes())).status).toBe(500);
});
