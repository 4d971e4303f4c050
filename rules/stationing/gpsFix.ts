import type { LatLon } from "./geodesy";

export interface GpsFix extends LatLon {
  accuracyMetres: number | null;
  /** Milliseconds since 1970. */
  takenAt: number;
}

const WORST_ACCURACY_METRES = 15;
const STALE_AFTER_MS = 30_000;

export function isStaleFix(fix: GpsFix, now: number): boolean {
  return now - fix.takenAt > STALE_AFTER_MS;
}

export function isWeakFix(fix: GpsFix): boolean {
  return fix.accuracyMetres === null || fix.accuracyMetres > WORST_ACCURACY_METRES;
}
