import { metresPer, type StationUnit } from "../units";
import {
  boundsOf,
  courseBetween,
  isWithin,
  stepAside,
  type Bounds,
  type Heading,
  type LatLon,
} from "./geodesy";
import { locate, type StationOffset } from "./locate";
import { indexSegments, type SegmentIndex } from "./segmentIndex";
import { headingAt, toSegments, type Segment } from "./segments";
import type { Vertex } from "./vertices";

export { FARTHEST_OFFSET, type StationOffset } from "./locate";

export interface Tick extends Heading {
  station: number;
}

export interface Stationing {
  unit: StationUnit;
  firstStation: number;
  lastStation: number;
  bounds: Bounds;
  /** Null when the point is off the alignment. */
  locate(point: LatLon): StationOffset | null;
  /** Every place with this station: none if the line lacks it, and two if an equation repeats it. */
  pointsAt(station: number, offset?: number): LatLon[];
  /** The stations in view that are multiples of `interval`. */
  ticksWithin(view: Bounds, interval: number): Tick[];
  /** The unbroken stretches of the line that are in view. */
  stretchesWithin(view: Bounds): LatLon[][];
}

// A station is shown rounded, and typing what is shown for the line's end must find it.
const ROUNDING = 0.005;
const ONE_PLACE_METRES = 0.05;

function headingsAt(segments: Segment[], station: number): Heading[] {
  const headings: Heading[] = [];
  for (const segment of segments) {
    const low = Math.min(segment.startStation, segment.endStation);
    const high = Math.max(segment.startStation, segment.endStation);
    if (station < low - ROUNDING || station > high + ROUNDING) continue;

    const heading = headingAt(segment, station);
    const last = headings.at(-1);
    if (!last || courseBetween(last, heading).metres > ONE_PLACE_METRES) headings.push(heading);
  }
  return headings;
}

function runsWithin(index: SegmentIndex, view: Bounds): Segment[][] {
  const runs: Segment[][] = [];
  let expected = -1;
  for (const position of index.search(view).sort((a, b) => a - b)) {
    if (position !== expected) runs.push([]);
    runs.at(-1)?.push(index.segments[position] as Segment);
    expected = position + 1;
  }
  return runs;
}

function ticksAlong(run: Segment[], interval: number): Tick[] {
  const ticks: Tick[] = [];
  let previousEnd = Infinity;
  for (const segment of run) {
    // Where the station runs on, a tick at the joint belongs to the segment before.
    const runsOn = Math.abs(segment.startStation - previousEnd) < ROUNDING;
    const from = segment.startStation + (runsOn ? ROUNDING : -ROUNDING);
    const first = (Math.floor(from / interval) + 1) * interval;
    for (let station = first; station <= segment.endStation + ROUNDING; station += interval) {
      ticks.push({ ...headingAt(segment, station), station });
    }
    previousEnd = segment.endStation;
  }
  return ticks;
}

function pointsOf(run: Segment[]): LatLon[] {
  const ends = run.map((segment) => segment.end);
  return run[0] ? [run[0].start, ...ends] : [];
}

export function createStationing(vertices: Vertex[], unit: StationUnit): Stationing {
  const index = indexSegments(toSegments(vertices));
  return {
    unit,
    firstStation: vertices[0]?.station ?? 0,
    lastStation: vertices.at(-1)?.station ?? 0,
    bounds: boundsOf(vertices),
    locate: (point) => locate(index, unit, point),
    pointsAt: (station, offset = 0) =>
      headingsAt(index.segments, station).map((heading) =>
        stepAside(heading, offset * metresPer[unit]),
      ),
    ticksWithin: (view, interval) =>
      runsWithin(index, view)
        .flatMap((run) => ticksAlong(run, interval))
        .filter((tick) => isWithin(tick, view)),
    stretchesWithin: (view) => runsWithin(index, view).map(pointsOf),
  };
}
