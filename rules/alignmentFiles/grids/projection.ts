import proj4 from "proj4";
import type { Bounds, LatLon } from "../../stationing/geodesy";
import type { GridPoint } from "../contents";
import type { Zone } from "./zones";

// A job that crosses the edge of its zone stays on one grid.
const MARGIN_DEGREES = 0.25;

function isInArea({ lat, lon }: LatLon, { south, west, north, east }: Bounds): boolean {
  const width = west < east ? east - west : east - west + 360;
  const eastOfEdge = (lon - west + MARGIN_DEGREES + 360) % 360;
  const isBetween = eastOfEdge <= width + 2 * MARGIN_DEGREES;
  return isBetween && lat >= south - MARGIN_DEGREES && lat <= north + MARGIN_DEGREES;
}

/** From the grid to the earth. It gives null for a point outside the zone's area. */
export function projectionOf({ definition, area }: Zone): (point: GridPoint) => LatLon | null {
  const converter = proj4(definition);
  return ({ east, north }) => {
    const [lon = NaN, lat = NaN] = converter.inverse([east, north]);
    return isInArea({ lat, lon }, area) ? { lat, lon } : null;
  };
}
