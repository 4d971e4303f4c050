import type { Bounds } from "../../stationing/geodesy";
import type { GridUnit } from "../contents";
import table from "./zones.json";

export interface CoordinateSystem {
  epsg: number;
  name: string;
  unit: GridUnit;
}

/** One projection, and the systems that share it and differ only in datum or unit. */
export interface Zone {
  /** For proj4, in metres. */
  definition: string;
  /** West is greater than east where it crosses the 180th meridian. */
  area: Bounds;
  systems: CoordinateSystem[];
}

export const zones = table.zones as Zone[];

export const systems = zones.flatMap((zone) => zone.systems);

export function findSystem(epsg: number): CoordinateSystem | undefined {
  return systems.find((system) => system.epsg === epsg);
}

export function zoneOf(system: CoordinateSystem): Zone {
  return zones.find((zone) => zone.systems.includes(system)) as Zone;
}
