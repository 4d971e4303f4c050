import { boundsAround, METRES_PER_DEGREE, type Bounds, type LatLon } from "@tackline/rules";
import type { Region, Size } from "../../types/map";

/** What the map shows, and in how large a space. */
export interface Viewport {
  region: Region;
  size: Size;
}

/** For a project with nothing to show yet, on a phone that does not know where it is. */
export const NOWHERE_IN_PARTICULAR: Region = { lat: 39, lon: -96, latSpan: 40, lonSpan: 40 };

// A few stations on either side of the crosshair.
const WORKING_REACH_METRES = 36;
// Drawn beyond each edge, so that a short pan uncovers no blank.
const MARGIN = 0.25;

export function regionShowing({ south, west, north, east }: Bounds, room: number = 1.6): Region {
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    latSpan: (north - south) * room,
    lonSpan: (east - west) * room,
  };
}

export function workingRegion(centre: LatLon): Region {
  return regionShowing(boundsAround(centre, WORKING_REACH_METRES), 1);
}

export function drawnBounds({ lat, lon, latSpan, lonSpan }: Region): Bounds {
  const reach = 0.5 + MARGIN;
  return {
    south: lat - latSpan * reach,
    north: lat + latSpan * reach,
    west: lon - lonSpan * reach,
    east: lon + lonSpan * reach,
  };
}

export function metresPerPoint({ region, size }: Viewport): number {
  return (region.latSpan * METRES_PER_DEGREE) / size.height;
}
