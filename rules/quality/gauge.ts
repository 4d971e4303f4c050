import Big from "big.js";
import type { Material } from "../records/mix";
import { fromStoredUnit, type UnitSystem } from "../units";
import { divideToTenth, judgeCompaction, type SpecLimits, type Verdict } from "./verdict";

export interface GaugeNumbers extends SpecLimits {
  wetDensity: number;
  moisturePct: number;
  targetDensity: number;
  material?: Material | null;
}

export interface GaugeOutcome extends Verdict {
  dryDensity: number;
}

/** On asphalt the gauge takes the binder's hydrogen for water, so the wet density is the true one. */
function wetToDryRatio({ moisturePct, material }: GaugeNumbers): Big {
  return material === "asphalt" ? Big(1) : Big(moisturePct).times(0.01).plus(1);
}

/** Worked out in the user's unit: converting the stored, rounded figure would round twice. */
export function dryDensityIn(numbers: GaugeNumbers, units: UnitSystem): number {
  const wetDensity = fromStoredUnit(numbers.wetDensity, "density", units);
  return divideToTenth(wetDensity, wetToDryRatio(numbers)).toNumber();
}

export function evaluateGauge(numbers: GaugeNumbers): GaugeOutcome {
  // One division, so that the dry density's rounding never reaches the compaction.
  const wetTarget = wetToDryRatio(numbers).times(numbers.targetDensity);
  const compaction = divideToTenth(Big(numbers.wetDensity).times(100), wetTarget);
  return { dryDensity: dryDensityIn(numbers, "us"), ...judgeCompaction(compaction, numbers) };
}
