import { partWay, type LatLon } from "./geodesy";
import { metresBetween } from "./space";
import { SAME_PLACE_METRES, startingAt, type Vertex } from "./vertices";

/** A place with two stations: the line arrives at `back`, and goes on from `ahead`. */
export interface Equation {
  back: number;
  ahead: number;
}

/** A station is shown rounded, and typing what is shown for the end of a region must find it. */
export const ROUNDING = 0.005;

export function isJump({ back, ahead }: Equation): boolean {
  return Math.abs(ahead - back) > 2 * ROUNDING;
}

function isEquation(from: Vertex, to: Vertex): boolean {
  return (
    isJump({ back: from.station, ahead: to.station }) && metresBetween(from, to) < SAME_PLACE_METRES
  );
}

/** An equation at the end of a region leaves a lone vertex beside it. */
export function hasRoad(region: Vertex[]): boolean {
  return region.length > 1;
}

/** The parts of the line between its equations. Equation n ends region n. */
export function regionsOf(vertices: Vertex[]): Vertex[][] {
  const regions: Vertex[][] = [];
  let previous: Vertex | undefined;
  for (const vertex of vertices) {
    if (!previous || isEquation(previous, vertex)) regions.push([]);
    regions.at(-1)?.push(vertex);
    previous = vertex;
  }
  return regions.filter(hasRoad);
}

function pointAt(region: Vertex[], station: number): LatLon {
  const next = region.findIndex((vertex) => vertex.station >= station - ROUNDING);
  const [from, to] = [region[next - 1], region[next]];
  if (to && to.station <= station + ROUNDING) return to;
  if (!from || !to) throw new RangeError(`The region has no station ${station}`);
  return partWay(from, to, (station - from.station) / (to.station - from.station));
}

/** Cuts a region at the back station and renumbers the rest. */
export function splitRegion(
  region: Vertex[],
  { back, ahead }: Equation,
): [behind: Vertex[], onward: Vertex[]] {
  const { lat, lon } = pointAt(region, back);
  const joint = { lat, lon, station: back };
  const behind = region.filter(({ station }) => station < back - ROUNDING);
  const onward = region.filter(({ station }) => station > back + ROUNDING);
  return [[...behind, joint], startingAt([joint, ...onward], ahead)];
}

/** Stations change as far as the next equation, whose ahead station the plans fix. */
export function addEquation(vertices: Vertex[], region: number, equation: Equation): Vertex[] {
  const regions = regionsOf(vertices);
  regions.splice(region, 1, ...splitRegion(regions[region] ?? [], equation));
  return regions.filter(hasRoad).flat();
}

export function removeEquation(vertices: Vertex[], index: number): Vertex[] {
  const regions = regionsOf(vertices);
  const [behind = [], onward = []] = regions.slice(index);
  const renumbered = startingAt(onward, behind.at(-1)?.station ?? 0);
  regions.splice(index + 1, 1, renumbered.slice(1));
  return regions.flat();
}
