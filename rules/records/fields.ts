import * as z from "zod";
import { limits } from "../limits";

// PostgreSQL cannot store a NUL or half of a surrogate pair.
const STORABLE_TEXT = /^[^\0\ud800-\udfff]*$/u;

/** Lower case, as PostgreSQL returns it, so that one id has one spelling. */
export const id = z.uuid().lowercase();
// PostgreSQL has no year 0, and refuses a fraction of unbounded length.
export const instant = z.iso
  .datetime()
  .max(30)
  .regex(/^[1-9]/);
export const shortText = z.string().trim().max(limits.nameLength).regex(STORABLE_TEXT);
export const longText = z.string().trim().max(limits.textLength).regex(STORABLE_TEXT);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const distance = z.number().min(-1e8).max(1e8);
export const targetDensity = z.number().min(0.1).max(1000);
export const limitPct = z.number().min(1).max(110);
