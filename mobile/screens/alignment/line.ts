import {
  formatStation,
  startingAt,
  stationByDistance,
  type DrawnLine,
  type LatLon,
  type StationedLine,
  type StationUnit,
  type Vertex,
} from "@tackline/rules";

interface TappedLine {
  kind: "tapped";
  points: LatLon[];
}

/** Where an imported line came from, for the foreman to check before saving. */
interface Source {
  name?: string;
  system?: string;
}

/** What the form holds. It is plain data, so that a draft can keep it. */
export type Line = (StationedLine | DrawnLine | TappedLine) & Source;

export const NO_LINE: Line = { kind: "tapped", points: [] };

export function pointsOf(line: Line): LatLon[] {
  return line.kind === "stationed" ? line.vertices : line.points;
}

/** A line's own stations mean nothing in another unit, so then it is measured afresh. */
export function verticesOf(line: Line, unit: StationUnit, startStation: number): Vertex[] {
  if (line.kind !== "stationed" || line.unit !== unit) {
    return stationByDistance(pointsOf(line), startStation, unit);
  }
  // The field shows the start rounded, and that alone must not shift the line.
  const ownStart = formatStation(line.vertices[0]?.station ?? 0, unit);
  const isMoved = formatStation(startStation, unit) !== ownStart;
  return isMoved ? startingAt(line.vertices, startStation) : line.vertices;
}

export function restationed({ name, system }: Line, unit: StationUnit, vertices: Vertex[]): Line {
  return { kind: "stationed", unit, vertices, name, system };
}
