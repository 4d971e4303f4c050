import { metresPer, type StationUnit } from "../units";
import { ROUNDING, type Equation } from "./equations";
import {
  boundsOf,
  isWithin,
  sketchPartWay,
  type Bounds,
  type Heading,
  type LatLon,
} from "./geodesy";
import { locate, type StationOffset } from "./locate";
import { occurrencesOf, type Occurrence } from "./occurrences";
import { indexSegments, type SegmentIndex } from "./segmentIndex";
import { equationsOf, shareAt, toSegments, type Segment } from "./segments";
import type { Vertex } from "./vertices";

export { addEquation, isJump, removeEquation, type Equation } from "./equations";
export { FARTHEST_OFFSET, type StationOffset } from "./locate";
export type { Occurrence } from "./occurrences";

export interface Tick extends Heading {
  station: number;
}

export interface Stationing {
  unit: StationUnit;
  firstStation: number;
  lastStation: number;
  bounds: Bounds;
  /** In the order that the road meets them. */
  equations: (Equation & Heading)[];
  /** Null when the point is off the alignment. */
  locate(point: LatLon): StationOffset | null;
  /** Every place with this station: none if the line lacks it, and two if an equation repeats it. */
  pointsAt(station: number, offset?: number): LatLon[];
  /** The same places, with the region that each is in. */
  occurrencesOf(station: number, offset?: number): Occurrence[];
  /** The stations in view that are multiples of `interval`. */
  ticksWithin(view: Bounds, interval: number): Tick[];
  /** The unbroken stretches of the line that are in view. */
  stretchesWithin(view: Bounds): LatLon[][];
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
      ticks.push({
        ...sketchPartWay(segment.start, segment.end, shareAt(segment, station)),
        station,
      });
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
  const find = (station: number, offset: number = 0): Occurrence[] =>
    occurrencesOf(index.segments, station, offset * metresPer[unit]);
  return {
    unit,
    firstStation: vertices[0]?.station ?? 0,
    lastStation: vertices.at(-1)?.station ?? 0,
    bounds: boundsOf(vertices),
    equations: equationsOf(index.segments),
    locate: (point) => locate(index, unit, point),
    pointsAt: (station, offset) => find(station, offset).map(({ point }) => point),
    occurrencesOf: find,
    ticksWithin: (view, interval) =>
      runsWithin(index, view)
        .flatMap((run) => ticksAlong(run, interval))
        .filter((tick) => isWithin(tick, view)),
    stretchesWithin: (view) => runsWithin(index, view).map(pointsOf),
  };
}
