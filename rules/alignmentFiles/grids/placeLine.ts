import { hasRoad, splitRegion } from "../../stationing/equations";
import type { LatLon } from "../../stationing/geodesy";
import type { Vertex } from "../../stationing/vertices";
import { AlignmentFileError } from "../AlignmentFileError";
import type { GridEquation, GridLine, GridPoint, StationedLine } from "../contents";
import { checkLineSize } from "../sizes";
import { projectionOf } from "./projection";
import { findSystem, zoneOf } from "./zones";

/** From the system's grid to the earth. It refuses a point outside the system's area. */
export function placerFor(epsg: number): (point: GridPoint) => LatLon {
  const system = findSystem(epsg);
  if (!system) {
    throw new AlignmentFileError({ code: "unknownCoordinateSystem", system: `EPSG:${epsg}` });
  }

  const project = projectionOf(zoneOf(system));
  return (point) => {
    const place = project(point);
    if (!place) throw new AlignmentFileError({ code: "outsideZone", system: system.name });
    return place;
  };
}

function withEquations(vertices: Vertex[], equations: GridEquation[]): Vertex[] {
  const regions = [vertices];
  let shift = 0;
  for (const { internal, ahead } of equations) {
    regions.push(...splitRegion(regions.pop() ?? [], { back: internal + shift, ahead }));
    shift = ahead - internal;
  }
  return regions.filter(hasRoad).flat();
}

export function placeLine({ unit, vertices, equations }: GridLine, epsg: number): StationedLine {
  const place = placerFor(epsg);
  const placed = vertices.map((vertex) => ({ ...place(vertex), station: vertex.station }));
  const equated = withEquations(placed, equations);
  checkLineSize(equated);
  return { kind: "stationed", unit, vertices: equated };
}
