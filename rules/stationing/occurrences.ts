import { ROUNDING } from "./equations";
import { stepAside, type LatLon } from "./geodesy";
import { headingAt, type Segment } from "./segments";

/** One place that has a given station. A region has at most one. */
export interface Occurrence {
  point: LatLon;
  /** How many equations lie behind it. */
  region: number;
}

export function occurrencesOf(
  segments: Segment[],
  station: number,
  offsetMetres: number,
): Occurrence[] {
  const found: Occurrence[] = [];
  for (const segment of segments) {
    const { startStation, endStation, region } = segment;
    const low = Math.min(startStation, endStation) - ROUNDING;
    const high = Math.max(startStation, endStation) + ROUNDING;
    if (station < low || station > high || found.at(-1)?.region === region) continue;

    const heading = headingAt(segment, station);
    found.push({ point: stepAside(heading, offsetMetres), region });
  }
  return found;
}
