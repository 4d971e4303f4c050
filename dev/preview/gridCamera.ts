import { RADIANS_PER_DEGREE, type LatLon } from "@tackline/rules";
import type { Region, Size } from "../../mobile/types/map";

export interface GridCamera extends LatLon {
  /** Degrees of latitude in one pixel. */
  scale: number;
}

/** Pixels from the middle of the map. */
export interface Pixel {
  x: number;
  y: number;
}

const SCALES = { closest: 4e-7, farthest: 0.1 };

function lonScale({ lat, scale }: GridCamera): number {
  return scale / Math.cos(lat * RADIANS_PER_DEGREE);
}

export function zoomed(camera: GridCamera, factor: number): GridCamera {
  return {
    ...camera,
    scale: Math.min(Math.max(camera.scale * factor, SCALES.closest), SCALES.farthest),
  };
}

export function cameraShowing(
  { lat, lon, latSpan, lonSpan }: Region,
  { width, height }: Size,
): GridCamera {
  return zoomed(
    { lat, lon, scale: 1 },
    Math.max(latSpan / height, (lonSpan * Math.cos(lat * RADIANS_PER_DEGREE)) / width),
  );
}

export function regionOf(camera: GridCamera, { width, height }: Size): Region {
  return {
    lat: camera.lat,
    lon: camera.lon,
    latSpan: camera.scale * height,
    lonSpan: lonScale(camera) * width,
  };
}

export function pixelOf(camera: GridCamera, { lat, lon }: LatLon): Pixel {
  return { x: (lon - camera.lon) / lonScale(camera), y: (camera.lat - lat) / camera.scale };
}

export function pointAt(camera: GridCamera, { x, y }: Pixel): LatLon {
  return { lat: camera.lat - y * camera.scale, lon: camera.lon + x * lonScale(camera) };
}
