import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pickDocument, saveDocument } from "../../mobile/store/documentSlice";
import { saveVoiceNote } from "../../mobile/store/noteSlice";
import { attachPhoto, keepLibraryPicture } from "../../mobile/store/photoSlice";

export const PLAN = "%PDF-1.7 a plan sheet";

/** Puts a file where the phone's picker will find it. */
export function offerFile(phone, name, content) {
  const file = path.join(phone.folder, name);
  writeFileSync(file, content);
  phone.filesToPick.push(file);
}

export async function addPhoto(phone, owner = {}) {
  const capture = await phone.dispatch(keepLibraryPicture());
  await phone.dispatch(attachPhoto(capture, { projectId: phone.job.projectId, ...owner }));
  return capture;
}

export async function addVoiceNote(phone) {
  const note = { id: randomUUID(), projectId: phone.job.projectId, pinId: null, text: "" };
  const recording = await phone.device.audio.record();
  await phone.dispatch(saveVoiceNote(note, { uri: await recording.stop(), durationSec: 4 }));
  return note;
}

export async function addDocument(phone, name = `${randomUUID()}.pdf`, content = PLAN) {
  offerFile(phone, name, content);
  const document = await phone.dispatch(pickDocument(phone.job.projectId));
  await phone.dispatch(saveDocument(document));
  return document;
}

export function allSent(phone) {
  return phone.until(async () => (await phone.pendingCount()) === 0);
}

/** What the phone's media folders hold, as text by file name. */
export function mediaOn(phone) {
  const entries = readdirSync(path.join(phone.folder, "media"), {
    recursive: true,
    withFileTypes: true,
  });
  return Object.fromEntries(
    entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => [name, readFileSync(path.join(parentPath, name), "latin1")]),
  );
}
