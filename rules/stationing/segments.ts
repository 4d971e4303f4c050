import { regionsOf, type Equation } from "./equations";
import { partWay, type Heading, type LatLon } from "./geodesy";
import { direction, metresBetween, rightOf, toVector, type Vector } from "./space";
import { pairsOf, SAME_PLACE_METRES, type Vertex } from "./vertices";

/** A piece of the alignment short enough to treat as straight in space. */
export interface Segment {
  start: LatLon;
  end: LatLon;
  startStation: number;
  endStation: number;
  /** How many equations lie behind it. */
  region: number;
  metres: number;
  origin: Vector;
  forward: Vector;
  right: Vector;
}

// Over this length a chord and the ellipsoid give the same station to a thousandth of a foot.
const LONGEST_SEGMENT_METRES = 100;

function segmentsBetween(from: Vertex, to: Vertex, region: number): Segment[] {
  const wholeMetres = metresBetween(from, to);
  if (wholeMetres < SAME_PLACE_METRES) return [];

  const count = Math.ceil(wholeMetres / LONGEST_SEGMENT_METRES);
  const stationAfter = (pieces: number): number =>
    from.station + ((to.station - from.station) * pieces) / count;

  const segments: Segment[] = [];
  let start: LatLon = from;
  for (let piece = 1; piece <= count; piece++) {
    const end = piece === count ? to : partWay(from, to, piece / count);
    const origin = toVector(start);
    const forward = direction(origin, toVector(end));
    segments.push({
      start,
      end,
      startStation: stationAfter(piece - 1),
      endStation: stationAfter(piece),
      region,
      metres: wholeMetres / count,
      origin,
      forward,
      right: rightOf(forward, origin),
    });
    start = end;
  }
  return segments;
}

export function toSegments(vertices: Vertex[]): Segment[] {
  return regionsOf(vertices).flatMap((part, region) =>
    pairsOf(part).flatMap(([from, to]) => segmentsBetween(from, to, region)),
  );
}

/** 0 at the segment's start, and 1 at its end. */
export function shareAt(segment: Segment, station: number): number {
  const span = segment.endStation - segment.startStation;
  return span === 0 ? 0 : (station - segment.startStation) / span;
}

export function headingAt(segment: Segment, station: number): Heading {
  return partWay(segment.start, segment.end, shareAt(segment, station));
}

export function equationsOf(segments: Segment[]): (Equation & Heading)[] {
  return pairsOf(segments)
    .filter(([behind, onward]) => behind.region !== onward.region)
    .map(([behind, onward]) => ({
      ...headingAt(onward, onward.startStation),
      back: behind.endStation,
      ahead: onward.startStation,
    }));
}
