import type { Entity } from "@tackline/rules";

/** A field `wetDensity` is the column `wet_density`. A field that ends in `At` is a time. */
export interface Table {
  name: string;
  fields: string[];
}

export interface RecordTable extends Table {
  /** By `type`: the fields of the object that a record has under that name, as a gauge pin has `gauge`. */
  details?: Record<string, string[]>;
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
    details: {
      gauge: [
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
      core: [...TEST_FIELDS, "coreId", "thickness", "bulkSG", "maxSG", "airVoidsPct", "labStatus"],
    },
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
