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
          "testNo",
          "lift",
          "depthIn",
          "wetDensity",
          "moisturePct",
          "dryDensity",
          "targetDensity",
          "compactionPct",
          "specMinPct",
          "result",
        ],
      },
      {
        name: "core_samples",
        field: "core",
        ownerKey: "pinId",
        fields: [
          "coreId",
          "thickness",
          "bulkSG",
          "maxSG",
          "airVoidsPct",
          "compactionPct",
          "specMinPct",
          "labStatus",
          "result",
        ],
      },
    ],
  },
};
