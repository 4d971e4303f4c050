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

const ONE = Big(1);
const HUNDRED = Big(100);
const PERCENT = Big("0.01");

/** On asphalt the gauge takes the binder's hydrogen for water, so the wet density is the true one. */
function wetToDryRatio({ moisturePct, material }: GaugeNumbers): Big {
  return material === "asphalt" ? ONE : PERCENT.times(moisturePct).plus(ONE);
}

/** Worked out in the user's unit: converting the stored, rounded figure would round twice. */
export function dryDensityIn(numbers: GaugeNumbers, units: UnitSystem): number {
  const wetDensity = fromStoredUnit(numbers.wetDensity, "density", units);
  return divideToTenth(wetDensity, wetToDryRatio(numbers)).toNumber();
}

export function evaluateGauge(numbers: GaugeNumbers): GaugeOutcome {
  // One division, so that the dry density's rounding never reaches the compaction.
  const wetTarget = wetToDryRatio(numbers).times(numbers.targetDensity);
  const compaction = divideToTenth(HUNDRED.times(numbers.wetDensity), wetTarget);
  return { dryDensity: dryDensityIn(numbers, "us"), ...judgeCompaction(compaction, numbers) };
}
