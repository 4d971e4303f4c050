import * as z from "zod";
import { languages, roles } from "./directory";
import { shortText } from "./records/fields";
import { emailAddress } from "./signIn";
import { stationUnits } from "./units";

export const DEFAULT_DAY_START_HOUR = 6;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const projectEntries = z.object({
  name: shortText.min(1),
  number: shortText.min(1),
  stationUnit: z.enum(stationUnits),
  timeZone: shortText.refine(isTimeZone, { error: "timeZone" }),
  dayStartHour: z.int().min(0).max(23).default(DEFAULT_DAY_START_HOUR),
  archived: z.boolean().default(false),
});

const person = { displayName: shortText.min(1), role: z.enum(roles) };

export const invitation = z.object({
  ...person,
  email: emailAddress,
  language: z.enum(languages).default("en"),
});
export const userChange = z.object({ ...person, active: z.boolean() });
export const passwordChange = z.object({ password: z.string().min(10).max(200) });
export const languageChange = z.object({ language: z.enum(languages) });

export type ProjectEntries = z.infer<typeof projectEntries>;
export type Invitation = z.infer<typeof invitation>;
export type UserChange = z.infer<typeof userChange>;
