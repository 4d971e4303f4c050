import type { StatedSystem } from "../contents";
import { findSystem, systems, type CoordinateSystem } from "../grids/zones";
import { childNamed, type XmlElement } from "../xml/parseXml";

const EPSG_CODE = /(?:^|EPSG\W{0,3})(\d{4,5})\b/i;
// The code that closes the text is the whole system's. Earlier ones are its datum's and its unit's.
const WKT_CODE = /"EPSG",\s*"?(\d+)"?\]\s*\]$/;
const WKT_NAME = /^\w+\["([^"]+)"/;

function lettersOf(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, "");
}

function systemCalled(label: string): CoordinateSystem | undefined {
  const [, code] = EPSG_CODE.exec(label) ?? [];
  if (code) return findSystem(Number(code));
  const letters = lettersOf(label);
  return systems.find(({ name }) => lettersOf(name) === letters);
}

/** Each exporter has its own choice of attribute for the code or the name. */
export function statedSystemOf(root: XmlElement): StatedSystem | null {
  const attributes = childNamed(root, "CoordinateSystem")?.attributes ?? {};
  const { epsgCode = "", ogcWktCode = "", horizontalCoordinateSystemName, name, desc } = attributes;
  const [, code] = EPSG_CODE.exec(epsgCode) ?? WKT_CODE.exec(ogcWktCode) ?? [];
  const labels = [
    code && `EPSG:${code}`,
    horizontalCoordinateSystemName,
    name,
    desc,
    WKT_NAME.exec(ogcWktCode)?.[1],
    attributes.horizontalDatum,
  ].flatMap((label) => label || []);

  for (const label of labels) {
    const system = systemCalled(label);
    if (system) return { name: system.name, epsg: system.epsg };
  }
  return labels[0] ? { name: labels[0], epsg: null } : null;
}
