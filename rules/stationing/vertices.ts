import { metresPer, type StationUnit } from "../units";
import type { LatLon } from "./geodesy";
import { metresBetween } from "./space";

export interface Vertex extends LatLon {
  station: number;
}

/** Two vertices nearer than this are at one place. */
export const SAME_PLACE_METRES = 0.002;

const LONGEST_LINE_METRES = 2_000_000;

/** Each item with the one after it. */
export function pairsOf<T>(items: T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] as T, item]);
}

export function lengthInMetres(points: LatLon[]): number {
  return pairsOf(points).reduce((sum, [from, to]) => sum + metresBetween(from, to), 0);
}

export function isUsableLine(points: LatLon[]): boolean {
  const metres = lengthInMetres(points);
  return metres >= 1 && metres <= LONGEST_LINE_METRES;
}

/** Gives points that came without stations the starting station plus their distance. */
export function stationByDistance(
  points: LatLon[],
  startStation: number,
  unit: StationUnit,
): Vertex[] {
  const vertices: Vertex[] = [];
  for (const { lat, lon } of points) {
    const last = vertices.at(-1);
    const station = last
      ? last.station + metresBetween(last, { lat, lon }) / metresPer[unit]
      : startStation;
    vertices.push({ lat, lon, station });
  }
  return vertices;
}

/** Shifts every station by the same amount. */
export function startingAt(vertices: Vertex[], startStation: number): Vertex[] {
  const shift = startStation - (vertices[0]?.station ?? 0);
  return vertices.map((vertex) => ({ ...vertex, station: vertex.station + shift }));
}
