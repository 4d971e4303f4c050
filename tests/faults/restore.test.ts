import { photoPath, thumbnailPath } from "@tackline/rules";
import { selectSignOutReason } from "../../mobile/store/sessionSlice";
import { readThread, say, textsOn, unreadOn } from "../messages/support";
import { addPhoto } from "../support/media";
import { failingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { backUp } from "./support/backup";
import {
  conflictsOn,
  crewPhone,
  sharedReading,
  syncEverything,
  syncInTurn,
  teammateOf,
} from "./support/crew";
import { answerWith, intercept, interceptOnce, PORTAL_PAGE } from "./support/network";
import { filesOnServer, historyOnServer, recordsOnServer } from "./support/stored";

const server = serverForThisFile();

async function contentsOfServer(job) {
  return {
    pins: await recordsOnServer(job, "pin"),
    photos: await recordsOnServer(job, "photo"),
    messages: (await recordsOnServer(job, "message")).map(({ id, text }) => ({ id, text })),
    history: new Set(await historyOnServer(job)),
    files: filesOnServer(job),
  };
}

/** Each builds on the other's work, so neither can send all of theirs again alone. */
async function workAShift({ job, crew, foreman, id }) {
  const failed = await crew.saveReading(failingReading);
  await addPhoto(crew, { pinId: failed.id });
  await crew.editPin(id, { title: "By the crew" });
  await say(crew, "Rolling again");
  await syncInTurn(crew, foreman);
  await foreman.editPin(failed.id, { title: "Retest this" });
  await foreman.editPin(id, { title: "By the foreman" });
  await addPhoto(foreman, { pinId: failed.id });
  await say(foreman, "Thanks", job.crew);
  for (const phone of [foreman, crew]) await syncEverything(phone);
}

test("phones give a restored server back its records, history, messages and files", async () => {
  const shift = await sharedReading(server);
  const { job, crew, foreman } = shift;
  const restore = await backUp(server);
  await workAShift(shift);
  const before = await contentsOfServer(job);

  await restore();
  expect(await contentsOfServer(job)).toMatchObject({ pins: [{ title: "" }], files: [] });
  for (const phone of [foreman, crew, foreman, crew]) await syncEverything(phone);

  expect(await contentsOfServer(job)).toEqual(before);
  expect([await crew.pins(), await foreman.pins()]).toEqual([before.pins, before.pins]);
  expect([await conflictsOn(crew), await conflictsOn(foreman)]).toEqual([[], []]);
  expect([await crew.pendingCount(), await foreman.pendingCount()]).toEqual([0, 0]);
});

test("a teammate's record that the restored server lacks stays on the phone", async () => {
  const { crew, foreman } = await sharedReading(server);
  const restore = await backUp(server);
  await crew.saveReading();
  await syncInTurn(crew, foreman);

  await restore();
  await foreman.sync();

  expect(await foreman.pins()).toHaveLength(2);
});

test("after a restore, a new message is unread and comes last, and those read before stay read", async () => {
  const { crew, foreman } = await sharedReading(server);
  await say(crew, "Before the backup");
  await crew.sync();
  const restore = await backUp(server);
  for (const text of ["Lost", "Lost too"]) await say(crew, text);
  await syncInTurn(crew, foreman);
  await readThread(foreman);

  await restore();
  const office = await teammateOf(crew, "office");
  await say(office, "After the restore");
  await syncInTurn(office, foreman);

  expect((await textsOn(foreman)).at(-1)).toBe("After the restore");
  expect(await unreadOn(foreman)).toBe(1);
});

test("only the files that the restored server lacks are sent again, whatever a portal says", async () => {
  const phone = await crewPhone(server);
  await addPhoto(phone);
  await syncEverything(phone);
  const restore = await backUp(server);
  const lost = await addPhoto(phone);
  await syncEverything(phone);

  await restore();
  const requests = intercept(phone, "/media", ({ url }, forward) =>
    url.includes(lost.id) ? answerWith(200, PORTAL_PAGE)() : forward(),
  );
  await syncEverything(phone);

  expect(requests.filter(({ method }) => method === "post")).toHaveLength(2);
  expect(filesOnServer(phone.job)).toHaveLength(4);
});

test("a photo comes back from a phone whose sign-in the restore lost too", async () => {
  const crew = await crewPhone(server);
  const restore = await backUp(server);
  const foreman = await teammateOf(crew, "foreman");
  const { id } = await addPhoto(foreman);
  await syncEverything(foreman);

  await restore();
  await foreman.sync();
  expect(foreman.select(selectSignOutReason)).toBe("tokenRefused");
  await foreman.signIn(crew.job.foreman);
  await syncEverything(foreman);

  expect(filesOnServer(crew.job)).toEqual([photoPath(id), thumbnailPath(id)]);
});

test("an upload that meets a restored server before its record does is not failed", async () => {
  const phone = await crewPhone(server);
  interceptOnce(phone, "/media", answerWith(409, { code: "missingRecord" }));
  await addPhoto(phone);

  await syncEverything(phone);

  expect(filesOnServer(phone.job)).toHaveLength(2);
});
