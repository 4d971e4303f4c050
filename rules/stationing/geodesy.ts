import { Geodesic } from "geographiclib-geodesic";

export interface LatLon {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A place on a line, with the line's direction there in degrees from north. */
export interface Heading extends LatLon {
  azimuth: number;
}

export interface Course {
  metres: number;
  azimuth: number;
}

/** The shortest way between two points on the WGS84 ellipsoid. */
export function courseBetween(from: LatLon, to: LatLon): Course {
  const { s12 = 0, azi1 = 0 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { metres: s12, azimuth: azi1 };
}

export function travel(from: LatLon, { metres, azimuth }: Course): Heading {
  const {
    lat2 = 0,
    lon2 = 0,
    azi2 = 0,
  } = Geodesic.WGS84.Direct(from.lat, from.lon, azimuth, metres);
  return { lat: lat2, lon: lon2, azimuth: azi2 };
}

/** A share of 0 is `from`, and of 1 is `to`. */
export function partWay(from: LatLon, to: LatLon, share: number): Heading {
  const { metres, azimuth } = courseBetween(from, to);
  return travel(from, { metres: metres * share, azimuth });
}

/** Square to the line. Right is positive. */
export function stepAside(from: Heading, metres: number): LatLon {
  const { lat, lon } = travel(from, { metres, azimuth: from.azimuth + 90 });
  return { lat, lon };
}

export function boundsOf(points: LatLon[]): Bounds {
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function isWithin({ lat, lon }: LatLon, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The shortest that a degree of latitude gets. For search boxes and drawing, never for stations. */
export const METRES_PER_DEGREE = 110_574;

/** As `stepAside`, for drawing: a little out, and many times quicker. */
export function sketchAside({ lat, lon, azimuth }: Heading, metres: number): LatLon {
  const degrees = metres / METRES_PER_DEGREE;
  const angle = azimuth * RADIANS_PER_DEGREE;
  return {
    lat: lat - degrees * Math.sin(angle),
    lon: lon + (degrees * Math.cos(angle)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

/** As `partWay`, for drawing. Between points 100 m apart it is less than a millimetre out. */
export function sketchPartWay(from: LatLon, to: LatLon, share: number): Heading {
  const [north, east] = [to.lat - from.lat, to.lon - from.lon];
  const angle = Math.atan2(east * Math.cos(from.lat * RADIANS_PER_DEGREE), north);
  return {
    lat: from.lat + north * share,
    lon: from.lon + east * share,
    azimuth: angle / RADIANS_PER_DEGREE,
  };
}

/** A box that holds everything within this distance. */
export function boundsAround({ lat, lon }: LatLon, metres: number): Bounds {
  const latReach = metres / METRES_PER_DEGREE;
  const lonReach = latReach / Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    south: lat - latReach,
    west: lon - lonReach,
    north: lat + latReach,
    east: lon + lonReach,
  };
}
