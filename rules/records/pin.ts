import * as z from "zod";
import { evaluateCore } from "../quality/core";
import { evaluateGauge } from "../quality/gauge";
import type { Result } from "../quality/verdict";
import { canEdit } from "../rights";
import { stationUnits } from "../units";
import { envelope } from "./envelope";
import { distance, latitude, longitude, shortText } from "./fields";
import type { Kind } from "./kinds";

export const pinTypes = ["poi", "photo", "gauge", "core"] as const;
export type PinType = (typeof pinTypes)[number];

export const labStatuses = ["field", "sent", "received"] as const;
export type LabStatus = (typeof labStatuses)[number];

const minimumPct = z.number().min(1).max(110);
const inches = z.number().min(0).max(120);
const specificGravity = z.number().min(1.5).max(3.2);

export const gaugeNumbers = z.object({
  wetDensity: z.number().min(80).max(170),
  moisturePct: z.number().min(0).max(30),
  targetDensity: z.number().min(0.1).max(1000),
  specMinPct: minimumPct,
});

export const gaugeEntries = gaugeNumbers.extend({
  testNo: z.int().min(1).max(999_999),
  lift: shortText,
  depthIn: inches.nullable(),
});

/** Parsing works the result out again, so nobody's word for it is taken. */
export const gaugeReading = gaugeEntries.transform((entries) => ({
  ...entries,
  ...evaluateGauge(entries),
}));

export const coreEntries = z.object({
  coreId: shortText.min(1),
  thickness: inches.nullable(),
  bulkSG: specificGravity.nullable(),
  maxSG: specificGravity.nullable(),
  specMinPct: minimumPct,
  labStatus: z.enum(labStatuses),
});

const AWAITING_LAB = { airVoidsPct: null, compactionPct: null, result: null };

export const coreSample = coreEntries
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
    const { bulkSG, maxSG, specMinPct } = core;
    const outcome =
      bulkSG === null || maxSG === null
        ? AWAITING_LAB
        : evaluateCore({ bulkSG, maxSG, specMinPct });
    return { ...core, ...outcome };
  });

export const pinEntries = z.object({
  type: z.enum(pinTypes),
  title: shortText,
  lat: latitude,
  lon: longitude,
  // As read when the pin was placed. Screens show where today's alignment puts it.
  station: distance.nullable(),
  offset: distance.nullable(),
  stationUnit: z.enum(stationUnits).nullable(),
});

const pinRecord = envelope
  .extend({ ...pinEntries.shape, gauge: gaugeReading.nullable(), core: coreSample.nullable() })
  .refine((pin) => (pin.type === "gauge") === (pin.gauge !== null), { path: ["gauge"] })
  .refine((pin) => (pin.type === "core") === (pin.core !== null), { path: ["core"] });

export type GaugeReading = z.infer<typeof gaugeReading>;
export type CoreSample = z.infer<typeof coreSample>;
export type Pin = z.infer<typeof pinRecord>;

export const pinKind: Kind<Pin> = {
  schema: pinRecord,
  canCreate: () => true,
  canChange: (user, stored, next) => canEdit(user, stored) && next.type === stored.type,
};

/** Null for a pin that is no test, and for a core that awaits the lab. */
export function resultOf(pin: Pick<Pin, "gauge" | "core">): Result | null {
  return (pin.gauge ?? pin.core)?.result ?? null;
}
