import { RADIANS_PER_DEGREE } from "../../stationing/geodesy";
import type { GridPoint } from "../contents";
import { checkPointCount } from "../sizes";
import { angleTo, distanceBetween, isOnTangent, moved, TOLERANCE_METRES } from "./plane";

/** Its curvature changes evenly along it: an arc, or a clothoid. A left turn is positive. */
export interface Curve {
  start: GridPoint;
  end: GridPoint;
  /** Where the tangents at its two ends meet. */
  intersection?: GridPoint;
  metres: number;
  startCurvature: number;
  endCurvature: number;
}

const TURN_PER_STEP = 0.2 * RADIANS_PER_DEGREE;
// On a very flat curve, a chord over that turn would still stray from the road.
const CHORD_STRAY_METRES = 0.002;

function stepsOf({ metres, startCurvature, endCurvature }: Curve): number {
  const sharpest = Math.max(Math.abs(startCurvature), Math.abs(endCurvature));
  const step = Math.min(TURN_PER_STEP / sharpest, Math.sqrt((8 * CHORD_STRAY_METRES) / sharpest));
  return Math.max(1, Math.ceil(metres / step));
}

function turnAfter({ metres, startCurvature, endCurvature }: Curve, along: number): number {
  return along * (startCurvature + ((endCurvature - startCurvature) * along) / (2 * metres));
}

function walk(curve: Curve, steps: number, startAngle: number): GridPoint[] {
  const metres = curve.metres / steps;
  const turnAt = (step: number): number => turnAfter(curve, step * metres);
  let point = curve.start;
  const points = [point];
  for (let step = 0; step < steps; step++) {
    // Simpson's rule.
    const meanTurn = (turnAt(step) + 4 * turnAt(step + 0.5) + turnAt(step + 1)) / 6;
    point = moved(point, startAngle + meanTurn, metres);
    points.push(point);
  }
  return points;
}

/** Evenly spaced points from start to end. Null when the curve's figures contradict its points. */
export function traceCurve(curve: Curve): GridPoint[] | null {
  const { start, end, intersection } = curve;
  const steps = stepsOf(curve);
  checkPointCount(steps + 1);

  // Exporters disagree on what `dir` means, so a trial walk finds the direction that ends at End.
  const trialEnd = walk(curve, steps, 0).at(-1) ?? start;
  const startAngle = angleTo(start, end) - angleTo(start, trialEnd);
  const endAngle = startAngle + turnAfter(curve, curve.metres);
  const points = walk(curve, steps, startAngle);

  const reachesEnd = distanceBetween(points.at(-1) ?? start, end) <= TOLERANCE_METRES;
  const meetsTangent =
    !intersection ||
    isOnTangent(intersection, start, startAngle) ||
    isOnTangent(intersection, end, endAngle);
  return reachesEnd && meetsTangent ? [...points.slice(0, -1), end] : null;
}
