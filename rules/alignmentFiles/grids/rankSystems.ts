import { courseBetween, type LatLon } from "../../stationing/geodesy";
import type { GridLine, GridPoint } from "../contents";
import { projectionOf } from "./projection";
import { findSystem, zoneOf, zones, type CoordinateSystem, type Zone } from "./zones";

interface Fit {
  /** Whether the line falls in the system's area. */
  holdsLine: boolean;
  /** From the line to the nearest landmark. Null without landmarks, or outside the area. */
  metresAway: number | null;
}

export type RankedSystem = CoordinateSystem & Fit;

/** The middle and both ends stand for the line, since every zone is tried. */
function samplesOf({ vertices }: GridLine): GridPoint[] {
  return [Math.floor(vertices.length / 2), 0, -1].flatMap((index) => vertices.at(index) ?? []);
}

function fitOf(zone: Zone, samples: GridPoint[], landmarks: LatLon[]): Fit {
  const project = projectionOf(zone);
  const distances: number[] = [];
  for (const sample of samples) {
    const place = project(sample);
    if (!place) return { holdsLine: false, metresAway: null };
    distances.push(...landmarks.map((landmark) => courseBetween(place, landmark).metres));
  }
  return { holdsLine: true, metresAway: distances.length > 0 ? Math.min(...distances) : null };
}

/** Null if the system is unknown, or the line falls outside its area. */
export function systemHolding(line: GridLine, epsg: number): CoordinateSystem | null {
  const system = findSystem(epsg);
  return system && fitOf(zoneOf(system), samplesOf(line), []).holdsLine ? system : null;
}

export function rankSystems(line: GridLine, landmarks: LatLon[]): RankedSystem[] {
  const samples = samplesOf(line);
  const ranked = zones.flatMap((zone) => {
    const fit = fitOf(zone, samples, landmarks);
    return zone.systems.map((system) => ({ ...system, ...fit }));
  });

  // A zone's versions in feet and in metres land at one place, and then the file's unit decides.
  const kilometresOf = ({ metresAway }: Fit): number => Math.round((metresAway ?? 0) / 1000);
  const isInFileUnit = ({ unit }: CoordinateSystem): boolean => unit === line.gridUnit;
  return ranked.sort(
    (a, b) =>
      Number(b.holdsLine) - Number(a.holdsLine) ||
      kilometresOf(a) - kilometresOf(b) ||
      Number(isInFileUnit(b)) - Number(isInFileUnit(a)),
  );
}
