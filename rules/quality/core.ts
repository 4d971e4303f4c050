import Big from "big.js";
import { judgeCompaction, roundToTenth, type SpecLimits, type Verdict } from "./verdict";

export interface CoreNumbers extends SpecLimits {
  bulkSG: number;
  maxSG: number;
}

export interface CoreOutcome extends Verdict {
  airVoidsPct: number;
}

export function evaluateCore({ bulkSG, maxSG, ...limits }: CoreNumbers): CoreOutcome {
  const compaction = Big(bulkSG).times(100).div(maxSG);
  return {
    airVoidsPct: roundToTenth(Big(100).minus(compaction)),
    ...judgeCompaction(compaction, limits),
  };
}

/** C-9 is followed by C-10, and 4A-07 by 4A-08. */
export function nextCoreId(previous: string = "C-0"): string {
  const [, stem, digits] = /^(.*?)(\d+)$/.exec(previous) ?? [];
  if (digits === undefined) return `${previous}-2`;
  return stem + String(Number(digits) + 1).padStart(digits.length, "0");
}
