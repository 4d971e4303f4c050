import type { LatLon } from "../../stationing/geodesy";
import { metresBetween } from "../../stationing/space";
import { lengthInMetres } from "../../stationing/vertices";
import { AlignmentFileError } from "../AlignmentFileError";
import type { DrawnLine, FileAlignment } from "../contents";
import { checkLineSize } from "../sizes";

/** A placemark or a feature. */
export interface Drawing {
  name: string;
  parts: LatLon[][];
}

const TOUCHING_METRES = 0.03;

/** KML and GeoJSON both put the longitude first. */
export function fromDegrees([lon = NaN, lat = NaN]: number[]): LatLon {
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw new AlignmentFileError({ code: "notDegrees", value: `${lon}, ${lat}` });
}

export function drawnLine(points: LatLon[]): DrawnLine {
  checkLineSize(points);
  return { kind: "drawn", points };
}

function touch(one: LatLon | undefined, other: LatLon | undefined): boolean {
  return !!one && !!other && metresBetween(one, other) < TOUCHING_METRES;
}

/** CAD writes a road as one part for each tangent and curve. A gap is never bridged. */
function joined(parts: LatLon[][]): LatLon[][] {
  const lines: LatLon[][][] = [];
  for (const part of parts.filter((points) => points.length > 1)) {
    const line = lines.at(-1) ?? [];
    const end = line.at(-1)?.at(-1);
    if (touch(end, part[0])) line.push(part.slice(1));
    else if (touch(end, part.at(-1))) line.push(part.slice(0, -1).reverse());
    else lines.push([part]);
  }
  return lines.map((line) => line.flat());
}

/** Longest first, so that the road comes ahead of its tick marks. */
export function alignmentsOf(drawings: Drawing[]): FileAlignment[] {
  const alignments = drawings.flatMap(({ name, parts }) =>
    joined(parts).map((points) => ({
      name,
      metres: lengthInMetres(points),
      read: () => drawnLine(points),
    })),
  );
  if (alignments.length === 0) throw new AlignmentFileError({ code: "noLines" });
  return alignments.sort((a, b) => b.metres - a.metres);
}
