import type { GridPoint } from "../contents";

/** How far a file's own figures may disagree before it is refused. */
export const TOLERANCE_METRES = 0.03;

export function distanceBetween(from: GridPoint, to: GridPoint): number {
  return Math.hypot(to.east - from.east, to.north - from.north);
}

/** In radians, counter-clockwise from east, like every angle in this folder. */
export function angleTo(from: GridPoint, to: GridPoint): number {
  return Math.atan2(to.north - from.north, to.east - from.east);
}

export function moved(from: GridPoint, angle: number, metres: number): GridPoint {
  return {
    east: from.east + metres * Math.cos(angle),
    north: from.north + metres * Math.sin(angle),
  };
}

/** The same direction, from zero up to a full turn. */
export function withinOneTurn(angle: number): number {
  return angle - 2 * Math.PI * Math.floor(angle / (2 * Math.PI));
}

export function isOnTangent(point: GridPoint, through: GridPoint, angle: number): boolean {
  const aside = distanceBetween(through, point) * Math.sin(angleTo(through, point) - angle);
  return Math.abs(aside) <= TOLERANCE_METRES;
}
