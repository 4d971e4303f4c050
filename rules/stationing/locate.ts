import { metresPer, type StationUnit } from "../units";
import { boundsAround, type LatLon } from "./geodesy";
import type { SegmentIndex } from "./segmentIndex";
import type { Segment } from "./segments";
import { distanceAlong, toVector, type Vector } from "./space";

export interface StationOffset {
  station: number;
  /** Right of the line is positive. */
  offset: number;
}

/** In the project's unit. */
export const FARTHEST_OFFSET = 500;

// Crews mostly stand on the road, where a small search finds the answer among few segments.
const ROADSIDE_METRES = 20;

interface Nearest {
  segment: Segment;
  position: number;
  along: number;
  across: number;
  distance: number;
}

function nearestWithin(
  index: SegmentIndex,
  place: LatLon,
  point: Vector,
  metres: number,
): Nearest | null {
  let nearest: Nearest | null = null;
  let shortest = metres;
  for (const position of index.search(boundsAround(place, metres))) {
    const segment = index.segments[position] as Segment;
    const along = distanceAlong(segment.forward, segment.origin, point);
    const across = distanceAlong(segment.right, segment.origin, point);
    const beyond = Math.max(0, -along, along - segment.metres);
    const distance = Math.sqrt(beyond * beyond + across * across);
    if (distance <= shortest) {
      shortest = distance;
      nearest = { segment, position, along, across, distance };
    }
  }
  return nearest;
}

export function locate(
  index: SegmentIndex,
  unit: StationUnit,
  place: LatLon,
): StationOffset | null {
  const scale = metresPer[unit];
  const point = toVector(place);
  const nearest =
    nearestWithin(index, place, point, ROADSIDE_METRES) ??
    nearestWithin(index, place, point, FARTHEST_OFFSET * scale);
  if (!nearest) return null;

  const { segment, position, along, across, distance } = nearest;
  if (along >= 0 && along <= segment.metres) {
    const span = segment.endStation - segment.startStation;
    return {
      station: segment.startStation + (span * along) / segment.metres,
      offset: across / scale,
    };
  }

  const isBefore = along < 0;
  const cornerStation = isBefore ? segment.startStation : segment.endStation;
  const neighbour = index.segments[isBefore ? position - 1 : position + 1];
  if (!neighbour) {
    const pastTheEnd = isBefore ? along : along - segment.metres;
    return { station: cornerStation + pastTheEnd / scale, offset: across / scale };
  }

  // Outside a sharp corner one leg alone can give the wrong side.
  const side = across + distanceAlong(neighbour.right, neighbour.origin, point);
  return { station: cornerStation, offset: (side < 0 ? -distance : distance) / scale };
}
