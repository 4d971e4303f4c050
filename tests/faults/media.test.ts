import { documentPath, photoPath, thumbnailPath } from "@tackline/rules";
import { renameSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import { keepDocument, loadDocuments, selectDocuments } from "../../mobile/store/documentSlice";
import { fetchMedia } from "../../mobile/store/mediaSlice";
import { deletePhoto } from "../../mobile/store/photoSlice";
import { syncNow } from "../../mobile/store/syncSlice";
import { say } from "../messages/support";
import { addDocument, addPhoto, addVoiceNote, allSent, mediaOn, PLAN } from "../support/media";
import { serverForThisFile } from "../support/server";
import {
  conflictsOn,
  crewPhone,
  syncEverything,
  syncInTurn,
  teammateOf,
  unsentOn,
} from "./support/crew";
import {
  answerWith,
  healNetwork,
  holdNext,
  intercept,
  interceptOnce,
  loseReply,
  loseRequest,
  PORTAL_PAGE,
} from "./support/network";
import { filesOnServer, historyOnServer, recordsOnServer } from "./support/stored";

const server = serverForThisFile();

const FIFTY_MB = 52_428_800;

/** A crew member's phone that lists the foreman's plan, and has not downloaded it. */
async function listedPlan() {
  const crew = await crewPhone(server);
  const foreman = await teammateOf(crew, "foreman");
  const plan = await addDocument(foreman);
  await syncEverything(foreman);
  await crew.sync();
  return { crew, foreman, plan };
}

async function documentsOn(phone) {
  await phone.dispatch(loadDocuments(phone.job.projectId));
  return phone.select(selectDocuments, phone.job.projectId);
}

async function keepOffline(phone, document) {
  await phone.dispatch(keepDocument(document, true));
  await phone.services.session().media.keeper.run();
}

/** A megabyte every 14 s. */
function crawl(phone) {
  return (request, forward) => {
    for (let loaded = 0; loaded < FIFTY_MB; loaded += 1024 * 1024) {
      phone.clock.advance(14_000);
      request.onUploadProgress({ loaded, total: FIFTY_MB });
    }
    return forward();
  };
}

function clearCache(phone) {
  rmSync(path.join(phone.folder, "cache"), { recursive: true });
}

function moveFolder(phone) {
  renameSync(phone.folder, `${phone.folder}-moved`);
  phone.folder += "-moved";
}

test.each([
  ["the system clears its cache", clearCache],
  ["an update moves the app's folder", moveFolder],
])("a photo, a voice note and a document are still sent after %s", async (_name, mishap) => {
  const phone = await teammateOf(await crewPhone(server), "foreman", { signal: false });
  for (const add of [addPhoto, addVoiceNote, addDocument]) await add(phone);

  phone.device.kill();
  mishap(phone);
  phone.switches.set({ signal: true });
  await phone.restart();
  await syncEverything(phone);

  const kinds = filesOnServer(phone.job).map((name) => name.split("-")[0]);
  expect(kinds).toEqual(["document", "photo", "thumbnail", "voice"]);
});

test("a 50 MB plan that takes twelve minutes goes up in one try", async () => {
  const phone = await teammateOf(await crewPhone(server), "foreman");
  const uploads = intercept(phone, "/media", crawl(phone));

  const plan = await addDocument(phone, "plan.pdf", Buffer.alloc(FIFTY_MB, PLAN));
  await syncEverything(phone);

  const stored = path.join(server.mediaFolder, plan.projectId, documentPath(plan));
  expect([uploads.length, statSync(stored).size]).toEqual([1, 52_428_800]);
});

test("an upload that makes no progress for 15 s is started again", async () => {
  const phone = await crewPhone(server);
  const held = holdNext(phone, "/media");
  await addVoiceNote(phone);
  await held;

  phone.clock.advance(15_000);
  await allSent(phone);

  expect(filesOnServer(phone.job)).toHaveLength(1);
});

test("readings and messages sync while an upload hangs", async () => {
  const phone = await crewPhone(server);
  const held = holdNext(phone, "/media");
  await addPhoto(phone);
  await held;

  await phone.saveReading();
  await say(phone, "Still here");
  await phone.sync();

  expect(await unsentOn(phone)).toMatchObject([{ entity: "photo" }]);
});

test("a new photo does not wait for the backoff of a file that keeps failing", async () => {
  const phone = await crewPhone(server);
  intercept(phone, "/media", ({ data }, forward) =>
    data.get("file").name.startsWith("voice") ? loseRequest() : forward(),
  );
  await addVoiceNote(phone);
  await syncEverything(phone);

  await addPhoto(phone);
  await phone.until(async () => (await phone.pendingCount()) === 1);

  expect(await unsentOn(phone)).toMatchObject([{ entity: "note", refusal: null }]);
});

test.each([
  ["its reply is lost", loseReply],
  ["a Wi-Fi portal answers with a page", answerWith(200, PORTAL_PAGE)],
  ["a Wi-Fi portal answers with JSON", answerWith(200, { login: "required" })],
])("a file is sent again, and stored once, when %s", async (_name, mishap) => {
  const phone = await crewPhone(server);
  const uploads = interceptOnce(phone, "/media", mishap);

  const { id } = await addPhoto(phone);
  await syncEverything(phone);

  expect(uploads).toHaveLength(3);
  expect(filesOnServer(phone.job)).toEqual([photoPath(id), thumbnailPath(id)]);
});

test("a refused file is shown with its reason, and goes on Retry", async () => {
  const phone = await crewPhone(server);
  interceptOnce(phone, "/media", answerWith(413, "Content Too Large"));
  await addVoiceNote(phone);
  await syncEverything(phone);
  expect(await unsentOn(phone)).toMatchObject([{ refusal: { code: "tooLarge" } }]);

  await phone.dispatch(syncNow());
  await allSent(phone);

  expect(filesOnServer(phone.job)).toHaveLength(1);
});

test("an upload that finishes is no edit, and cannot beat an earlier one", async () => {
  const crew = await crewPhone(server);
  intercept(crew, "/media", loseRequest);
  await addPhoto(crew);
  await crew.sync();
  const foreman = await teammateOf(crew, "foreman", { signal: false });
  await foreman.dispatch(deletePhoto((await recordsOnServer(crew.job, "photo"))[0]));

  healNetwork(crew);
  await syncEverything(crew);
  await syncInTurn(foreman, crew);

  expect(await recordsOnServer(crew.job, "photo")).toMatchObject([{ deleted: true }]);
  expect(await historyOnServer(crew.job)).toMatchObject([{ lost: false }]);
  expect([await conflictsOn(crew), await conflictsOn(foreman)]).toEqual([[], []]);
});

test("Keep offline is one phone's choice, and never syncs", async () => {
  const { crew, foreman, plan } = await listedPlan();
  await keepOffline(crew, plan);

  await foreman.dispatch(keepDocument(plan, false));
  await syncInTurn(foreman, crew);

  expect(await documentsOn(crew)).toMatchObject([{ keepOffline: true, opensOffline: true }]);
  expect(await historyOnServer(crew.job)).toEqual([]);
});

test.each([
  ["breaks off", loseReply],
  ["brings a Wi-Fi portal's page", answerWith(200, Buffer.from(PORTAL_PAGE))],
])("a download that %s does not count as kept offline", async (_name, mishap) => {
  const { crew, plan } = await listedPlan();
  intercept(crew, "/media", mishap);

  await keepOffline(crew, plan);

  expect(await documentsOn(crew)).toMatchObject([{ keepOffline: true, opensOffline: false }]);
  expect(mediaOn(crew)).toEqual({});
});

test("the half file of a download that the app died in is not taken for the document", async () => {
  const { crew, plan } = await listedPlan();
  const held = holdNext(crew, "/media");
  await crew.dispatch(keepDocument(plan, true));
  await held;

  await crew.restart();
  await crew.dispatch(fetchMedia(documentPath(plan)));

  expect(mediaOn(crew)).toEqual({ [documentPath(plan)]: "%PDF-1.7 a plan sheet" });
});
