import { randomUUID } from "node:crypto";

/** 1,000 ft due north from 10+00. */
export const STRAIGHT_LINE = [
  { station: 1000, lat: 40, lon: -96.7 },
  { station: 2000, lat: 40.00274508881, lon: -96.7 },
];

/** 350 ft along that line, and 12 ft to its right. */
export const AT_13_50 = { lat: 40.00096078122, lon: -96.69995716728 };

export const passingReading = {
  testNo: 14,
  lift: "Base 2",
  depthIn: 6,
  wetDensity: 145,
  moisturePct: 5,
  targetDensity: 145,
  specMinPct: 92,
};

/** 89.0 % */
export const failingReading = { ...passingReading, testNo: 15, wetDensity: 135.5 };

/** A push item that creates a record. */
export function creation(entity, projectId, fields) {
  const [revision, author] = [randomUUID(), randomUUID()];
  const now = new Date().toISOString();
  const envelope = {
    id: randomUUID(),
    projectId,
    revision,
    baseRevision: null,
    createdBy: author,
    createdAt: now,
    updatedBy: author,
    updatedAt: now,
    deleted: false,
  };
  return { id: revision, entity, op: "create", payload: { ...envelope, ...fields } };
}

/** A push item that changes what another one wrote. */
export function editOf(item, changes) {
  const revision = randomUUID();
  const payload = {
    ...item.payload,
    revision,
    baseRevision: item.id,
    updatedAt: new Date().toISOString(),
    ...changes,
  };
  return { ...item, id: revision, op: changes.deleted ? "delete" : "update", payload };
}

export function readingCreation(projectId, gauge = passingReading) {
  return creation("pin", projectId, {
    type: "gauge",
    title: "",
    ...AT_13_50,
    station: 1350,
    offset: 12,
    stationUnit: "ft",
    gauge,
    core: null,
  });
}
