import * as z from "zod";
import type { Result } from "../quality/verdict";
import { canEdit } from "../rights";
import { stationUnits } from "../units";
import { coreSample, gaugeReading } from "./densityTests";
import { envelope } from "./envelope";
import { distance, latitude, longitude, shortText } from "./fields";
import type { Kind } from "./kinds";
import { referenceTo } from "./reference";

export const pinTypes = ["poi", "photo", "gauge", "core"] as const;
export type PinType = (typeof pinTypes)[number];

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

export type Pin = z.infer<typeof pinRecord>;

export const pinKind: Kind<Pin> = {
  schema: pinRecord,
  canCreate: () => true,
  canChange: (user, stored, next) => canEdit(user, stored) && next.type === stored.type,
  references: (pin) => referenceTo("pin", (pin.gauge ?? pin.core)?.retestOf),
};

/** Null for a pin that is no test, and for a core that awaits the lab. */
export function resultOf(pin: Pick<Pin, "gauge" | "core">): Result | null {
  return (pin.gauge ?? pin.core)?.result ?? null;
}
