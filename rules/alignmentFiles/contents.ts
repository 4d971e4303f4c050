import type { LatLon } from "../stationing/geodesy";
import type { Vertex } from "../stationing/vertices";
import { metresPer, type StationUnit } from "../units";

export type GridUnit = "m" | "ft" | "us-ft";

export const metresPerGridUnit: Record<GridUnit, number> = {
  ...metresPer,
  "us-ft": 1200 / 3937,
};

/** In metres, whatever the file's unit. */
export interface GridPoint {
  north: number;
  east: number;
}

/** Its station is internal: the starting station plus the distance, with no equation applied. */
export interface GridVertex extends GridPoint {
  station: number;
}

export interface GridEquation {
  internal: number;
  ahead: number;
}

/** A designer's line, which has no place on the earth until its coordinate system is known. */
export interface GridLine {
  kind: "grid";
  unit: StationUnit;
  gridUnit: GridUnit;
  vertices: GridVertex[];
  /** In the order that the road meets them. */
  equations: GridEquation[];
}

export interface StationedLine {
  kind: "stationed";
  unit: StationUnit;
  vertices: Vertex[];
}

/** It has no stations of its own, and may have been drawn from either end. */
export interface DrawnLine {
  kind: "drawn";
  points: LatLon[];
}

export interface FileAlignment {
  name: string;
  /** Null where the length is not known until the line is read. */
  metres: number | null;
  /** Throws an AlignmentFileError if it cannot be used. `unit` is for a file that states none. */
  read(unit: StationUnit): GridLine | StationedLine | DrawnLine;
}

export interface StatedSystem {
  name: string;
  /** Null when Tackline does not know a system of that name. */
  epsg: number | null;
}

export interface FileContents {
  alignments: FileAlignment[];
  statedSystem: StatedSystem | null;
}
