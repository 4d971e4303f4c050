import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { GridUnit } from "../rules/alignmentFiles/contents";
import type { Zone } from "../rules/alignmentFiles/grids/zones";

interface EpsgEntry {
  code: string;
  kind: string;
  name: string;
  proj4: string | null;
  unit: string;
  bbox: [north: number, west: number, south: number, east: number];
}

const TABLE = path.join(__dirname, "../rules/alignmentFiles/grids/zones.json");
const CREDIT =
  "Derived from the EPSG Geodetic Parameter Dataset, owned by IOGP (https://epsg.org), " +
  "through the epsg-index package. Written by dev/generateCoordinateSystems.ts.";

// Each of these datums is taken as WGS 84, so none needs a shift. Earlier ones are offered first.
const FAMILIES = [
  /^NAD83\((2011|PA11|MA11)\) \//,
  /^NAD83 \//,
  /^NAD83\((HARN|NSRS2007)\) \//,
  /^ETRS89 \/ (?!EPSG Arctic)[^(]*$/,
  // The same grids with their axes in another order, which the name gives in brackets.
  /^ETRS89 \/ .*\(/,
  // National names for ETRS89.
  /^(ETRF2000-PL|RGF93|SWEREF99|IRENET95|RDN2008|HTRS96|LKS9[24]|BGS2005|REGCAN95|SRB_ETRS89)/,
  /^(Slovenia 1996|Estonian Coordinate System of 1997)/,
  /^(WGS 84|SIRGAS 2000|Mexico ITRF2008) \/ UTM/,
];
const UNITS: Record<string, GridUnit> = { metre: "m", foot: "ft", "US survey foot": "us-ft" };
// The package also holds other authorities' codes, which are higher.
const HIGHEST_EPSG_CODE = 32767;

function definitionInMetres(proj4: string): string {
  return proj4.replace(/ \+(units|towgs84|no_defs|type)\S*/g, "");
}

const index: Record<string, EpsgEntry> = JSON.parse(
  readFileSync(require.resolve("epsg-index/all.json"), "utf8"),
);
const grids = Object.values(index).filter(
  ({ kind, code }) => kind === "CRS-PROJCRS" && Number(code) <= HIGHEST_EPSG_CODE,
);
const wanted = FAMILIES.flatMap((family) => grids.filter(({ name }) => family.test(name)));

const zones = new Map<string, Zone>();
for (const { code, name, proj4, unit, bbox } of wanted) {
  if (!proj4 || !UNITS[unit]) continue;
  const [north, west, south, east] = bbox;
  const definition = definitionInMetres(proj4);
  const key = `${definition} ${bbox}`;
  const zone = zones.get(key) ?? { definition, area: { south, west, north, east }, systems: [] };
  zone.systems.push({ epsg: Number(code), name, unit: UNITS[unit] });
  zones.set(key, zone);
}

const rows = [...zones.values()].map((zone) => JSON.stringify(zone));
writeFileSync(TABLE, `{"credit":${JSON.stringify(CREDIT)},"zones":[\n${rows.join(",\n")}\n]}\n`);
console.log(`Wrote ${rows.length} zones to ${TABLE}`);
