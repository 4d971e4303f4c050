import type { Alert } from "@tackline/rules";

/** A failure of a test that does not exist, as when an alert outruns its pin. */
export function sampleAlert(): Alert {
  const id = crypto.randomUUID();
  const now = new Date().toISOString();
  return {
    ...{ id, projectId: id, revision: id, baseRevision: null, deleted: false },
    ...{ createdBy: id, createdAt: now, updatedBy: id, updatedAt: now },
    kind: "qc_fail",
    refId: id,
    name: "15",
    pinType: "gauge",
    compactionPct: 89,
    station: 1510,
    stationUnit: "ft",
    count: 1,
  };
}
