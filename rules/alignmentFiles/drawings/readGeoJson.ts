import type { LatLon } from "../../stationing/geodesy";
import { AlignmentFileError, parseOrRefuse } from "../AlignmentFileError";
import { metresPerGridUnit, type FileContents } from "../contents";
import { badCoordinates, readCoordinates } from "../coordinates";
import { placerFor } from "../grids/placeLine";
import { findSystem, type CoordinateSystem } from "../grids/zones";
import { alignmentsOf, fromDegrees } from "./drawnLines";

/** A collection, a feature or a geometry, with only the members that lines need. */
interface GeoJson {
  type: string;
  crs?: { properties?: { name?: string; code?: number } } | null;
  features?: GeoJson[];
  properties?: Record<string, unknown> | null;
  geometry?: GeoJson | null;
  geometries?: GeoJson[];
  coordinates?: unknown[];
}

type Position = [number, number];

// WGS 84, NAD83, NAD83(2011) and ETRS89.
const IN_DEGREES = /\b(CRS:?84|4326|4979|4269|6318|4258)$/;

function partsOf({ type, coordinates = [], geometry, geometries = [] }: GeoJson): unknown[] {
  if (type === "LineString") return [coordinates];
  if (type === "MultiLineString") return coordinates;
  return geometry ? partsOf(geometry) : geometries.flatMap(partsOf);
}

function positionsOf(part: unknown): Position[] {
  if (!Array.isArray(part)) throw badCoordinates(JSON.stringify(part));
  return part.map((position) => readCoordinates([position].flat().slice(0, 2).map(String)));
}

function nameOf({ properties }: GeoJson): string {
  const texts = Object.entries(properties ?? {}).filter(([, value]) => typeof value === "string");
  const [, name = ""] =
    texts.find(([key]) => /^name$/i.test(key)) ??
    texts.find(([key]) => /name|title/i.test(key)) ??
    [];
  return String(name).trim();
}

/** The standard allows only degrees, but GIS programs still write grids and name them in `crs`. */
function gridOf({ crs }: GeoJson): CoordinateSystem | null {
  const stated = String(crs?.properties?.name ?? crs?.properties?.code ?? "CRS84");
  if (IN_DEGREES.test(stated)) return null;
  const system = findSystem(Number(stated.split(/[:/]/).at(-1)));
  if (!system) throw new AlignmentFileError({ code: "unknownCoordinateSystem", system: stated });
  return system;
}

function fromGrid({ epsg, unit }: CoordinateSystem): (position: Position) => LatLon {
  const place = placerFor(epsg);
  const scale = metresPerGridUnit[unit];
  return ([east, north]) => place({ east: east * scale, north: north * scale });
}

function contentsOf(root: GeoJson): FileContents {
  if (!root.type) throw new AlignmentFileError({ code: "unknownFormat" });

  const grid = gridOf(root);
  const place = grid ? fromGrid(grid) : fromDegrees;
  const drawings = (root.features ?? [root]).map((feature) => ({
    name: nameOf(feature),
    parts: partsOf(feature).map((part) => positionsOf(part).map(place)),
  }));
  return { alignments: alignmentsOf(drawings), statedSystem: grid };
}

export function readGeoJson(text: string): FileContents {
  return parseOrRefuse(() => contentsOf(JSON.parse(text)));
}
