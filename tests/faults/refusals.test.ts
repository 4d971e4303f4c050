import { photoPath, thumbnailPath } from "@tackline/rules";
import { randomUUID } from "node:crypto";
import { selectProjects } from "../../mobile/store/directorySlice";
import { saveNote } from "../../mobile/store/noteSlice";
import { discardWork } from "../../mobile/store/outboxSlice";
import { attachPhoto } from "../../mobile/store/photoSlice";
import { addMembers, removeMembers } from "../../server/database/members";
import { addPhoto, mediaOn } from "../support/media";
import { passingReading } from "../support/records";
import { serverForThisFile } from "../support/server";
import { conflictsOn, crewPhone, sharedReading, syncEverything, unsentOn } from "./support/crew";
import { healNetwork, intercept, loseRequest } from "./support/network";
import { filesOnServer, recordsOnServer } from "./support/stored";

const server = serverForThisFile();

/** As an older app with looser rules would have queued it. */
function spoilLastItem(phone, path, value) {
  return phone.database.run(
    "UPDATE outbox SET payload = json_set(payload, ?, ?) WHERE position = (SELECT max(position) FROM outbox)",
    [path, value],
  );
}

/** A reading that the server has refused, a note on that reading, and a good reading. */
async function refusedReading() {
  const phone = await crewPhone(server, { signal: false });
  const { projectId } = phone.job;
  const { id } = await phone.saveReading();
  await spoilLastItem(phone, "$.gauge.wetDensity", 1450);
  const note = { id: randomUUID(), projectId, kind: "text", text: "Soft spot", durationSec: null };
  await phone.dispatch(saveNote({ ...note, pinId: id }));
  const good = await phone.saveReading();
  await phone.regainSignal();
  return { phone, id, note, good };
}

async function discardFirst(phone) {
  await phone.dispatch(discardWork((await unsentOn(phone))[0]));
  await phone.sync();
}

/** One reading and one photo have synced, and one of each has not, when `loseAccess` happens. */
async function unsentWorkWhen(loseAccess) {
  const phone = await crewPhone(server);
  await phone.saveReading();
  await addPhoto(phone);
  await syncEverything(phone);
  phone.loseSignal();
  const reading = await phone.saveReading();
  const photo = await addPhoto(phone);
  await loseAccess(phone.job);
  return { phone, reading, photo };
}

const removeCrew = ({ projectId, crew }) => removeMembers(server.pool, projectId, [crew.id]);
const addCrew = ({ projectId, crew }) => addMembers(server.pool, projectId, [crew.id]);

function setProject(change) {
  return (job) => server.pool.query(`UPDATE projects SET ${change} WHERE id = $1`, [job.projectId]);
}

test("a refused item fails with its reason, what depends on it waits, and both stay counted", async () => {
  const { phone } = await refusedReading();

  expect(await unsentOn(phone)).toMatchObject([
    { entity: "pin", refusal: { code: "invalid", field: "gauge.wetDensity" } },
    { entity: "note", refusal: null, isBlocked: true },
  ]);
  expect(await phone.pendingCount()).toBe(2);
});

test("the items behind a refused one go on", async () => {
  const { phone, good } = await refusedReading();

  expect(await recordsOnServer(phone.job, "pin")).toMatchObject([{ id: good.id }]);
});

test("correcting a refused item sends it, and what waited for it", async () => {
  const { phone, id } = await refusedReading();

  await phone.editPin(id, { gauge: passingReading });
  await phone.sync();

  expect(await recordsOnServer(phone.job, "note")).toMatchObject([{ pinId: id }]);
  expect(await phone.pendingCount()).toBe(0);
});

test("discarding a refused record removes it, and keeps the note that was on it", async () => {
  const { phone, id } = await refusedReading();

  await discardFirst(phone);

  expect(await phone.pin(id)).toBeNull();
  expect(await unsentOn(phone)).toMatchObject([
    { record: { text: "Soft spot" }, refusal: { code: "missingRecord" } },
  ]);
});

test("a note on a discarded record goes through once it is unlinked", async () => {
  const { phone, note } = await refusedReading();
  await discardFirst(phone);

  await phone.dispatch(saveNote({ ...note, pinId: null }));
  await phone.sync();

  expect(await recordsOnServer(phone.job, "note")).toMatchObject([{ text: "Soft spot" }]);
});

test("discarding a refused edit brings back the server's newest version", async () => {
  const { crew, foreman, id } = await sharedReading(server);
  crew.loseSignal();
  await crew.editPin(id, { title: "Mine" });
  await spoilLastItem(crew, "$.lat", 91);
  await foreman.editPin(id, { title: "Theirs" });
  await foreman.sync();
  await crew.regainSignal();

  await discardFirst(crew);

  expect(await crew.pin(id)).toMatchObject({ title: "Theirs" });
  expect([await unsentOn(crew), await conflictsOn(crew)]).toEqual([[], []]);
});

test("discarding a refused edit of a photo keeps its unsent files", async () => {
  const phone = await crewPhone(server, { signal: false });
  const photo = await addPhoto(phone);
  await phone.dispatch(attachPhoto({ ...photo, lat: 40 }, { projectId: phone.job.projectId }));
  await spoilLastItem(phone, "$.lat", 91);
  intercept(phone, "/", ({ url }, forward) => (url === "/sync/push" ? forward() : loseRequest()));
  await phone.regainSignal();

  await discardFirst(phone);
  healNetwork(phone);
  await syncEverything(phone);

  expect(filesOnServer(phone.job)).toEqual([photoPath(photo.id), thumbnailPath(photo.id)]);
});

test.each([
  ["the user is removed", removeCrew],
  ["the project is deleted", setProject("deleted = true")],
])("when %s, synced data leaves the phone and unsent work stays in view", async (_name, lose) => {
  const { phone, reading, photo } = await unsentWorkWhen(lose);

  await phone.regainSignal();

  expect(await phone.pins()).toEqual([reading]);
  expect(Object.keys(mediaOn(phone))).toEqual([photoPath(photo.id), thumbnailPath(photo.id)]);
  expect(await unsentOn(phone)).toMatchObject([
    { entity: "pin", refusal: { code: "notMember" } },
    { entity: "photo", refusal: { code: "notMember" } },
  ]);
  expect(phone.select(selectProjects)).toMatchObject([{ removed: true }]);
});

test("when the project is archived, both synced data and unsent work stay", async () => {
  const { phone } = await unsentWorkWhen(setProject("archived = true"));

  await phone.regainSignal();

  expect(await phone.pins()).toHaveLength(2);
  expect((await unsentOn(phone))[0].refusal).toEqual({ code: "projectArchived" });
});

test.each([
  ["a removal", removeCrew, addCrew],
  ["archiving", setProject("archived = true"), setProject("archived = false")],
  ["a deletion", setProject("deleted = true"), setProject("deleted = false")],
])("unsent work goes through by itself when %s is undone", async (_name, lose, regain) => {
  const { phone } = await unsentWorkWhen(lose);
  await phone.regainSignal();

  await regain(phone.job);
  await syncEverything(phone);

  expect(await phone.pins()).toHaveLength(2);
  expect(filesOnServer(phone.job)).toHaveLength(4);
  expect(await phone.pendingCount()).toBe(0);
});

test("discarding an edit after a removal brings no synced data back", async () => {
  const phone = await crewPhone(server);
  const { id } = await phone.saveReading();
  await phone.sync();
  await removeCrew(phone.job);
  await phone.editPin(id, { title: "Too late" });
  await phone.sync();

  await discardFirst(phone);

  expect([await phone.pins(), await phone.history(id)]).toEqual([[], []]);
});
