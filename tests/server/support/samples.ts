import { shiftIdOf } from "@tackline/rules";
import { randomBytes, randomUUID } from "node:crypto";
import { AT_13_50, creation, readingCreation, STRAIGHT_LINE } from "../../support/records";

function fileStartingWith(head, size) {
  return Buffer.concat([Buffer.from(head, "latin1"), randomBytes(size)], size);
}

export const jpegBytes = (size = 3000) =>
  fileStartingWith("\xff\xd8\xff\xe0\0\x10JFIF\0\x01", size);
export const pdfBytes = (size = 3000) => fileStartingWith("%PDF-1.7\n", size);
export const m4aBytes = (size = 3000) => fileStartingWith("\0\0\0\x1cftypM4A \0\0\0\0", size);

export const coreAwaitingLab = {
  coreId: "C-7",
  thickness: 2,
  bulkSG: null,
  maxSG: null,
  labStatus: "sent",
  specMinPct: 92,
};

/** 88.0 % */
export const failingCore = { ...coreAwaitingLab, bulkSG: 2.2, maxSG: 2.5, labStatus: "received" };

function fieldsOfEachKind(projectId) {
  const day = "2027-06-09";
  return {
    alignment: { id: projectId, unit: "ft", vertices: STRAIGHT_LINE },
    mix: {
      name: "SP 12.5",
      material: "asphalt",
      targetDensity: 152,
      matMinPct: 92,
      jointMinPct: 90,
      maxPct: null,
    },
    shift: {
      id: shiftIdOf(projectId, day),
      day,
      weather: "Clear",
      gaugeSerial: "3440-1",
      densityStandard: 2400,
      moistureStandard: 650,
    },
    pin: {
      type: "poi",
      title: "Soft spot",
      ...AT_13_50,
      station: 1350,
      offset: 12,
      stationUnit: "ft",
      gauge: null,
      core: null,
    },
    note: { pinId: null, kind: "voice", text: "", durationSec: 4 },
    photo: {
      pinId: null,
      noteId: null,
      recipientId: null,
      width: 2048,
      height: 1536,
      takenAt: "2026-06-09T03:00:00.000Z",
      ...AT_13_50,
    },
    document: { folder: "Plans", name: "Sheet 4", mime: "application/pdf", sizeBytes: 3000 },
    message: { recipientId: null, text: "Roller is here", photoId: null, mentionIds: [] },
    alert: {
      kind: "mention",
      refId: randomUUID(),
      name: "Made up",
      pinType: null,
      compactionPct: null,
      station: null,
      stationUnit: null,
      count: 1,
    },
  };
}

/** A push item that creates a valid record of any kind. */
export function sample({ projectId }, entity, fields = {}) {
  return creation(entity, projectId, { ...fieldsOfEachKind(projectId)[entity], ...fields });
}

export function sampleReading({ projectId }, gauge) {
  return readingCreation(projectId, gauge);
}

export function sampleCore(job, core) {
  return sample(job, "pin", { type: "core", title: "", core });
}
