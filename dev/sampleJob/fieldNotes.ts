import { documentPath, photoPath, thumbnailPath, type User } from "@tackline/rules";
import { createReadStream, statSync } from "node:fs";
import path from "node:path";
import { receiveMedia } from "../../server/services/mediaService";
import { create, duringNight, NIGHTS, type Job } from "./job";
import { pinAt } from "./pins";
import { samplePoint } from "./road";

function sampleFile(name: string): string {
  return path.join(__dirname, "files", name);
}

export async function addPhoto(
  job: Job,
  author: User,
  takenAt: string,
  scene: string,
  fields: object,
): Promise<string> {
  const id = await create(job, author, takenAt, "photo", {
    pinId: null,
    noteId: null,
    recipientId: null,
    width: 800,
    height: 600,
    takenAt,
    ...fields,
  });
  for (const mediaPath of [photoPath(id), thumbnailPath(id)]) {
    await receiveMedia(
      job.context,
      author,
      mediaPath,
      createReadStream(sampleFile(`${scene}.jpg`)),
    );
  }
  return id;
}

async function addDocument(job: Job, folder: string, name: string, file: string): Promise<void> {
  const mime = file.endsWith(".pdf") ? "application/pdf" : "image/jpeg";
  const id = await create(job, job.office, duringNight(1, -9), "document", {
    folder,
    name,
    mime,
    sizeBytes: statSync(sampleFile(file)).size,
  });
  await receiveMedia(
    job.context,
    job.office,
    documentPath({ id, mime }),
    createReadStream(sampleFile(file)),
  );
}

async function addPhotoPin(
  job: Job,
  at: string,
  scene: string,
  title: string,
  station: number,
): Promise<string> {
  const pinId = await create(job, job.crew, at, "pin", { ...pinAt("photo", station, -42), title });
  await addPhoto(job, job.crew, at, scene, { pinId, ...samplePoint(station, -42) });
  return pinId;
}

function addNote(
  job: Job,
  author: User,
  at: string,
  text: string,
  pinId: string | null = null,
): Promise<string> {
  return create(job, author, at, "note", { pinId, kind: "text", text, durationSec: null });
}

/** The sample job's photos, notes and documents. */
export async function addFieldNotes(job: Job): Promise<void> {
  await addDocument(job, "Plans", "Sheet 3, plan view", "plan.pdf");
  await addDocument(job, "Traffic control", "Cone spacing", "lane.jpg");

  await addPhotoPin(job, duringNight(1, 2), "manhole", "Manhole marked", 2840);
  await addPhotoPin(job, duringNight(NIGHTS, 1), "lane", "Lane closure set", 9000);
  const pinId = await addPhotoPin(job, duringNight(NIGHTS, 6), "joint", "Centerline joint", 11330);
  await addNote(
    job,
    job.crew,
    duringNight(NIGHTS, 6.1),
    "Joint stands 1/8 in. high on the hot side. Pinched it with one more pass.",
    pinId,
  );
  await addNote(
    job,
    job.foreman,
    duringNight(3, 0.5),
    "Mix arriving at 295 °F. Breakdown roller stays within 200 ft of the paver.",
  );

  const noteId = await addNote(
    job,
    job.foreman,
    duringNight(2, 5),
    "Second manhole is not on the plans. Needs a 2 in. riser.",
  );
  await addPhoto(job, job.foreman, duringNight(2, 5), "manhole", {
    noteId,
    ...samplePoint(5480, 9),
  });
}
