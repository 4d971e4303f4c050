import { photoPath, thumbnailPath } from "@tackline/rules";
import { listConflicts } from "../../../mobile/services/conflictService";
import { queryRecords } from "../../../mobile/services/recordService";
import { filesOnServer, historyOnServer, recordsOnServer } from "../support/stored";

const ENTITIES = ["pin", "photo", "message", "alert"];

function sortedBy(field, records) {
  return [...records].sort((a, b) => (a[field] < b[field] ? -1 : 1));
}

/** What the user entered. The server corrects times and numbers messages. */
function entered(versions) {
  const ignored = { createdAt: null, updatedAt: null, seq: null };
  return sortedBy("revision", versions).map((version) => ({ ...version, ...ignored }));
}

/** The saved versions that today's pins were not built on, worked out without the app's rules. */
function losersAmong(versions, pins) {
  const losers = new Map(versions.map((version) => [version.revision, version]));
  for (const pin of pins) {
    for (let version = pin; version; version = losers.get(version.baseRevision)) {
      losers.delete(version.revision);
    }
  }
  return [...losers.values()];
}

function expectEachSaveStoredOnce(saved, server) {
  const versions = [...server.pin, ...server.history.map(({ record }) => record)];
  const photoIds = saved.photos.map(({ id }) => id).sort();
  expect(entered(versions)).toEqual(entered(saved.pins));
  expect(entered(server.message)).toEqual(entered(saved.messages));
  expect(server.photo.map(({ id }) => id)).toEqual(photoIds);
  expect(server.files).toEqual([...photoIds.map(photoPath), ...photoIds.map(thumbnailPath)]);
}

function expectNoAlertTwice(server) {
  const subjects = server.alert.map(({ kind, refId }) => `${kind} ${refId}`);
  expect(subjects).toEqual([...new Set(subjects)]);
}

async function expectAgreement({ phone, user }, job, server) {
  for (const entity of ENTITIES) {
    const onPhone = await queryRecords(phone.database, `SELECT record FROM ${entity}s ORDER BY id`);
    expect(onPhone).toEqual(await recordsOnServer(job, entity, user));
  }
  const history = await Promise.all(server.pin.map(({ id }) => phone.history(id)));
  expect(new Set(history.flat())).toEqual(new Set(server.history));
}

async function expectConflictsShown({ phone, user }, losers) {
  const shown = await listConflicts(phone.database, user.id);
  const lostByUser = losers.filter(({ updatedBy }) => updatedBy === user.id);
  expect(new Set(shown.map(({ mine }) => mine.id))).toEqual(
    new Set(lostByUser.map(({ id }) => id)),
  );
}

/** What must hold once the network has healed. Resolves to the number of edits that lost. */
export async function expectPromisesKept({ job, members, saved }) {
  const server = { history: await historyOnServer(job), files: filesOnServer(job) };
  for (const entity of ENTITIES) server[entity] = await recordsOnServer(job, entity);
  const losers = losersAmong(saved.pins, server.pin);

  expectEachSaveStoredOnce(saved, server);
  expectNoAlertTwice(server);
  for (const member of members) {
    expect(await member.phone.pendingCount()).toBe(0);
    await expectAgreement(member, job, server);
    await expectConflictsShown(member, losers);
  }
  return losers.length;
}
