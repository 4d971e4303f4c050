import { v5 as uuidFromName } from "uuid";
import * as z from "zod";
import { envelope } from "./envelope";
import { shortText } from "./fields";
import type { Kind } from "./kinds";

const standardCount = z.int().min(1).max(999_999).nullable();

/** What a daily report needs once for the whole shift. */
export const shiftEntries = z.object({
  weather: shortText,
  gaugeSerial: shortText,
  densityStandard: standardCount,
  moistureStandard: standardCount,
});

/** The same on every phone, so that two people who enter a shift's details edit one record. */
export function shiftIdOf(projectId: string, day: string): string {
  return uuidFromName(`${projectId}/${day}`, uuidFromName.URL);
}

const shiftRecord = envelope
  .extend({
    ...shiftEntries.shape,
    /** The date on which the shift starts, such as 2027-06-09. */
    day: z.iso.date({ abort: true }),
  })
  .refine((shift) => shift.id === shiftIdOf(shift.projectId, shift.day), {
    path: ["id"],
    when: ({ issues }) => issues.length === 0,
  });

export type Shift = z.infer<typeof shiftRecord>;

export const shiftKind: Kind<Shift> = {
  schema: shiftRecord,
  canCreate: () => true,
  canChange: () => true,
};
