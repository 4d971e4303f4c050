import Big from "big.js";

export const DEFAULT_MIN_PCT = 92;

export type Result = "pass" | "fail";

export interface SpecLimits {
  specMinPct?: number;
  specMaxPct?: number | null;
}

export interface Verdict {
  compactionPct: number;
  result: Result;
}

/** In decimal, as on paper: binary floats turn 93.75 into 93.7. */
export function roundToTenth(value: Big): number {
  return value.round(1, Big.roundHalfUp).toNumber();
}

// Its divisions stop at the tenth, correctly rounded, and do not work out twenty decimals first.
const Tenths = Object.assign(Big(), { DP: 1, RM: Big.roundHalfUp });

export function divideToTenth(dividend: Big.BigSource, divisor: Big): Big {
  return Tenths(dividend).div(divisor);
}

/** Pass or fail goes by the rounded figure, which is the one that the inspector reads. */
export function judgeCompaction(
  exactPct: Big,
  { specMinPct = DEFAULT_MIN_PCT, specMaxPct }: SpecLimits,
): Verdict {
  const compactionPct = roundToTenth(exactPct);
  const isWithinLimits = compactionPct >= specMinPct && compactionPct <= (specMaxPct ?? Infinity);
  return { compactionPct, result: isWithinLimits ? "pass" : "fail" };
}
