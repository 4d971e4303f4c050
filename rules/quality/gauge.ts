import Big from "big.js";
import { judgeCompaction, roundToTenth, type Verdict } from "./verdict";

export interface GaugeNumbers {
  wetDensity: number;
  moisturePct: number;
  targetDensity: number;
  specMinPct?: number;
}

export interface GaugeOutcome extends Verdict {
  dryDensity: number;
}

function wetToDryRatio(moisturePct: number): Big {
  return Big(moisturePct).div(100).plus(1);
}

/** In the unit of `wetDensity`. */
export function dryDensityOf(wetDensity: number, moisturePct: number): number {
  return roundToTenth(Big(wetDensity).div(wetToDryRatio(moisturePct)));
}

export function evaluateGauge({
  wetDensity,
  moisturePct,
  targetDensity,
  specMinPct,
}: GaugeNumbers): GaugeOutcome {
  // One division, so that the dry density's rounding never reaches the compaction.
  const wetTarget = wetToDryRatio(moisturePct).times(targetDensity);
  const compaction = Big(wetDensity).times(100).div(wetTarget);
  return {
    dryDensity: dryDensityOf(wetDensity, moisturePct),
    ...judgeCompaction(compaction, specMinPct),
  };
}
