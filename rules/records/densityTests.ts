import * as z from "zod";
import { evaluateCore } from "../quality/core";
import { evaluateGauge } from "../quality/gauge";
import { id, limitPct, shortText, targetDensity } from "./fields";
import { materials } from "./mix";

export const labStatuses = ["field", "sent", "received"] as const;
export type LabStatus = (typeof labStatuses)[number];

export const testAreas = ["mat", "joint"] as const;
export type TestArea = (typeof testAreas)[number];

const inches = z.number().min(0).max(120);
const specificGravity = z.number().min(1.5).max(3.2);

// A test holds the values that it was judged by, so that changing a mix rewrites no result.
const judgedBy = {
  specMinPct: limitPct,
  specMaxPct: limitPct.nullable().default(null),
};

const placeInTheWork = {
  mixId: id.nullable().default(null),
  mixName: shortText.default(""),
  lot: shortText.default(""),
  lift: shortText.default(""),
  area: z.enum(testAreas).default("mat"),
  /** The pin of the failed test that this one repeats. */
  retestOf: id.nullable().default(null),
};

export const gaugeNumbers = z.object({
  wetDensity: z.number().min(80).max(170),
  moisturePct: z.number().min(0).max(30),
  targetDensity,
  material: z.enum(materials).nullable().default(null),
  /** Taken between roller passes. It raises no alert and counts in no statistic. */
  rollingCheck: z.boolean().default(false),
  ...judgedBy,
});

/** Parsing works the result out again, so nobody's word for it is taken. */
export const gaugeReading = gaugeNumbers
  .extend({
    testNo: z.int().min(1).max(999_999),
    depthIn: inches.nullable(),
    ...placeInTheWork,
  })
  .transform((entries) => Object.assign(entries, evaluateGauge(entries)));

const AWAITING_LAB = { airVoidsPct: null, compactionPct: null, result: null };

export const coreSample = z
  .object({
    coreId: shortText.min(1),
    thickness: inches.nullable(),
    bulkSG: specificGravity.nullable(),
    maxSG: specificGravity.nullable(),
    labStatus: z.enum(labStatuses),
    ...judgedBy,
    ...placeInTheWork,
  })
  .refine((core) => core.labStatus !== "received" || core.bulkSG !== null, {
    path: ["bulkSG"],
    error: "requiredOnceReceived",
  })
  .refine((core) => core.labStatus !== "received" || core.maxSG !== null, {
    path: ["maxSG"],
    error: "requiredOnceReceived",
  })
  .refine(({ bulkSG, maxSG }) => bulkSG === null || maxSG === null || bulkSG < maxSG, {
    path: ["bulkSG"],
    error: "bulkBelowMax",
  })
  .transform((core) => {
    const { bulkSG, maxSG } = core;
    const outcome =
      bulkSG === null || maxSG === null ? AWAITING_LAB : evaluateCore({ ...core, bulkSG, maxSG });
    return { ...core, ...outcome };
  });

export type GaugeReading = z.infer<typeof gaugeReading>;
export type CoreSample = z.infer<typeof coreSample>;
export type DensityTest = GaugeReading | CoreSample;
