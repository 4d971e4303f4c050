import { courseBetween, travel, type Heading, type LatLon } from "./geodesy";
import { direction, rightOf, toVector, type Vector } from "./space";
import { pairsOf, SAME_PLACE_METRES, type Vertex } from "./vertices";

/** A piece of the alignment short enough to treat as straight in space. */
export interface Segment {
  start: Heading;
  end: LatLon;
  startStation: number;
  endStation: number;
  metres: number;
  origin: Vector;
  forward: Vector;
  right: Vector;
}

// Over this length a chord and the ellipsoid give the same station to a thousandth of a foot.
const LONGEST_SEGMENT_METRES = 100;

function segmentsBetween(from: Vertex, to: Vertex): Segment[] {
  const course = courseBetween(from, to);
  // Two vertices at one place are a station equation: the station jumps, and no road lies between.
  if (course.metres < SAME_PLACE_METRES) return [];

  const count = Math.ceil(course.metres / LONGEST_SEGMENT_METRES);
  const metres = course.metres / count;
  const stationAfter = (pieces: number): number =>
    from.station + ((to.station - from.station) * pieces) / count;

  const segments: Segment[] = [];
  let start: Heading = { lat: from.lat, lon: from.lon, azimuth: course.azimuth };
  for (let piece = 0; piece < count; piece++) {
    const end = travel(start, { metres, azimuth: start.azimuth });
    const origin = toVector(start);
    const forward = direction(origin, toVector(end));
    segments.push({
      start,
      end,
      startStation: stationAfter(piece),
      endStation: stationAfter(piece + 1),
      metres,
      origin,
      forward,
      right: rightOf(forward, origin),
    });
    start = end;
  }
  return segments;
}

export function toSegments(vertices: Vertex[]): Segment[] {
  return pairsOf(vertices).flatMap(([from, to]) => segmentsBetween(from, to));
}

export function headingAt(segment: Segment, station: number): Heading {
  const span = segment.endStation - segment.startStation;
  const share = span === 0 ? 0 : (station - segment.startStation) / span;
  return travel(segment.start, { metres: segment.metres * share, azimuth: segment.start.azimuth });
}
