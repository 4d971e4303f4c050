import { Constants } from "geographiclib-geodesic";
import { courseBetween, RADIANS_PER_DEGREE, type LatLon } from "./geodesy";

/** Metres from the earth's centre. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

const { a: EQUATOR_RADIUS, f: FLATTENING } = Constants.WGS84;
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);

export function toVector({ lat, lon }: LatLon): Vector {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const normalRadius = EQUATOR_RADIUS / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);
  const fromAxis = normalRadius * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: fromAxis * Math.cos(lon * RADIANS_PER_DEGREE),
    y: fromAxis * Math.sin(lon * RADIANS_PER_DEGREE),
    z: normalRadius * (1 - ECCENTRICITY_SQUARED) * sinLat,
  };
}

// Up to here a chord is within a thousandth of a millimetre of the way over the ellipsoid.
const LONGEST_CHORD_METRES = 1000;

/** On the ellipsoid. Most of a line's steps are short, and a chord costs far less than a geodesic. */
export function metresBetween(from: LatLon, to: LatLon): number {
  const a = toVector(from);
  const b = toVector(to);
  const chord = Math.hypot(b.x - a.x, b.y - a.y, b.z - a.z);
  return chord < LONGEST_CHORD_METRES ? chord : courseBetween(from, to).metres;
}

/** Of length 1. */
export function direction(from: Vector, to: Vector): Vector {
  const length = Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length, z: (to.z - from.z) / length };
}

/** The level direction to the right of someone who stands at `place` and faces `forward`. */
export function rightOf(forward: Vector, place: Vector): Vector {
  const up = direction({ x: 0, y: 0, z: 0 }, { ...place, z: place.z / (1 - ECCENTRICITY_SQUARED) });
  return {
    x: forward.y * up.z - forward.z * up.y,
    y: forward.z * up.x - forward.x * up.z,
    z: forward.x * up.y - forward.y * up.x,
  };
}

/** How far `point` lies from `origin` in the given direction. */
export function distanceAlong(way: Vector, origin: Vector, point: Vector): number {
  return (point.x - origin.x) * way.x + (point.y - origin.y) * way.y + (point.z - origin.z) * way.z;
}
