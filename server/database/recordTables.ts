import type { Entity } from "@tackline/rules";

/** A field `wetDensity` is the column `wet_density`. A field that ends in `At` is a time. */
export interface Table {
  name: string;
  fields: string[];
}

/** Holds the object in one field of its owner, such as a pin's `gauge`. */
export interface DetailTable extends Table {
  field: string;
  ownerKey: string;
}

export interface RecordTable extends Table {
  details?: DetailTable[];
}

const TEST_FIELDS = [
  "compactionPct",
  "result",
  "specMinPct",
  "specMaxPct",
  "mixId",
  "mixName",
  "lot",
  "lift",
  "area",
  "retestOf",
];

/** Each kind's own fields. The envelope's are added to all. */
export const recordTables: Record<Entity, RecordTable> = {
  alignment: { name: "alignments", fields: ["unit", "vertices"] },
  pin: {
    name: "pins",
    fields: ["type", "title", "lat", "lon", "station", "offset", "stationUnit"],
    details: [
      {
        name: "gauge_readings",
        field: "gauge",
        ownerKey: "pinId",
        fields: [
          ...TEST_FIELDS,
          "testNo",
          "material",
          "rollingCheck",
          "depthIn",
          "wetDensity",
          "moisturePct",
          "dryDensity",
          "targetDensity",
        ],
      },
      {
        name: "core_samples",
        field: "core",
        ownerKey: "pinId",
        fields: [
          ...TEST_FIELDS,
          "coreId",
          "thickness",
          "bulkSG",
          "maxSG",
          "airVoidsPct",
          "labStatus",
        ],
      },
    ],
  },
  mix: {
    name: "mixes",
    fields: ["name", "material", "targetDensity", "matMinPct", "jointMinPct", "maxPct"],
  },
  shift: {
    name: "shifts",
    fields: ["day", "weather", "gaugeSerial", "densityStandard", "moistureStandard"],
  },
  note: { name: "notes", fields: ["pinId", "kind", "text", "durationSec"] },
  photo: {
    name: "photos",
    fields: ["pinId", "noteId", "recipientId", "width", "height", "takenAt", "lat", "lon"],
  },
  document: { name: "documents", fields: ["folder", "name", "mime", "sizeBytes"] },
  message: { name: "messages", fields: ["recipientId", "text", "photoId", "mentionIds", "seq"] },
  alert: {
    name: "alerts",
    fields: [
      "kind",
      "refId",
      "name",
      "pinType",
      "compactionPct",
      "station",
      "stationUnit",
      "count",
    ],
  },
};
