import betainc from "@stdlib/math-base-special-betainc";
import { spreadOf } from "./statistics";

const FEWEST_TESTS = 3;

/** `margin` is how far the mean lies on the good side of one limit. */
function percentInside(margin: number, deviation: number | null, count: number): number {
  if (!deviation) return margin >= 0 ? 100 : 0;
  const qualityIndex = margin / deviation;
  const x = 0.5 - (qualityIndex * Math.sqrt(count)) / (2 * (count - 1));
  const a = count / 2 - 1;
  const percent = 100 * (1 - betainc(Math.min(Math.max(x, 0), 1), a, a));
  // The FAA's table is read upwards. Six decimals keep a float's last digits from adding a point.
  return Math.ceil(Number(percent.toFixed(6)));
}

/** PWL by the method of FAA AC 150/5370-10H, Item C-110. Null for fewer than three values. */
export function percentWithinLimits(
  values: number[],
  { lower, upper = null }: { lower: number; upper?: number | null },
): number | null {
  if (values.length < FEWEST_TESTS) return null;
  const { mean, deviation } = spreadOf(values);
  const aboveLower = percentInside(mean - lower, deviation, values.length);
  const belowUpper = upper === null ? 100 : percentInside(upper - mean, deviation, values.length);
  return aboveLower + belowUpper - 100;
}
