import Big from "big.js";

export const DEFAULT_MIN_PCT = 92;

export type Result = "pass" | "fail";

export interface Verdict {
  compactionPct: number;
  result: Result;
}

/** In decimal, as on paper: binary floats turn 93.75 into 93.7. */
export function roundToTenth(value: Big): number {
  return value.round(1, Big.roundHalfUp).toNumber();
}

/** Pass or fail goes by the rounded figure, which is the one that the inspector reads. */
export function judgeCompaction(exactPct: Big, specMinPct: number = DEFAULT_MIN_PCT): Verdict {
  const compactionPct = roundToTenth(exactPct);
  return { compactionPct, result: compactionPct < specMinPct ? "fail" : "pass" };
}
