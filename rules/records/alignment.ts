import * as z from "zod";
import { limits } from "../limits";
import { canSetAlignment } from "../rights";
import { isUsableLine } from "../stationing/vertices";
import { stationUnits } from "../units";
import { envelope } from "./envelope";
import { distance, latitude, longitude } from "./fields";
import type { Kind } from "./kinds";

const vertex = z.object({ lat: latitude, lon: longitude, station: distance });

/** The starting station is the first vertex's. */
const alignmentEntries = z.object({
  unit: z.enum(stationUnits),
  vertices: z.array(vertex).max(limits.alignmentVertices).refine(isUsableLine),
});

// A project has one alignment, so two foremen's first imports meet as edits of one record.
const alignmentRecord = envelope
  .extend(alignmentEntries.shape)
  .refine((alignment) => alignment.id === alignment.projectId, { path: ["id"] });

export type Alignment = z.infer<typeof alignmentRecord>;

export const alignmentKind: Kind<Alignment> = {
  schema: alignmentRecord,
  canCreate: canSetAlignment,
  canChange: canSetAlignment,
};
