import * as z from "zod";
import { isForemanOrOffice } from "../rights";
import { envelope } from "./envelope";
import { limitPct, shortText, targetDensity } from "./fields";
import type { Kind } from "./kinds";

/** `soil` covers soil and base. */
export const materials = ["asphalt", "soil"] as const;
export type Material = (typeof materials)[number];

export const mixEntries = z
  .object({
    name: shortText.min(1),
    material: z.enum(materials),
    targetDensity,
    matMinPct: limitPct,
    jointMinPct: limitPct,
    maxPct: limitPct.nullable(),
  })
  .refine((mix) => mix.maxPct === null || mix.maxPct > Math.max(mix.matMinPct, mix.jointMinPct), {
    path: ["maxPct"],
    error: "maxAboveMin",
  });

const mixRecord = mixEntries.safeExtend(envelope.shape);

export type Mix = z.infer<typeof mixRecord>;

export const mixKind: Kind<Mix> = {
  schema: mixRecord,
  canCreate: isForemanOrOffice,
  canChange: isForemanOrOffice,
};
