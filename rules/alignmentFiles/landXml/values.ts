import { AlignmentFileError } from "../AlignmentFileError";
import { metresPerGridUnit, type GridPoint, type GridUnit } from "../contents";
import { badCoordinates, readCoordinates } from "../coordinates";
import { childNamed, wordsOf, type XmlElement } from "../xml/parseXml";

/** What the whole file says about the values in any part of it. */
export interface Survey {
  unit: GridUnit;
  /** CgPoints by name. */
  namedPoints: Map<string, XmlElement>;
}

/** Some exporters follow the computer's language and write a decimal comma. */
function withDecimalPoint(word: string): string {
  return word.replace(",", ".");
}

export function numberIn({ attributes }: XmlElement, attribute: string): number | undefined {
  const value = attributes[attribute];
  if (!value) return undefined;
  const number = Number(withDecimalPoint(value));
  if (!Number.isFinite(number))
    throw new AlignmentFileError({ code: "badNumber", attribute, value });
  return number;
}

/** A length or a radius. Some exporters sign them by the direction of the turn. */
export function metresIn(
  element: XmlElement,
  attribute: string,
  { unit }: Survey,
): number | undefined {
  const value = numberIn(element, attribute);
  return value === undefined ? undefined : Math.abs(value) * metresPerGridUnit[unit];
}

/** LandXML puts the northing first. */
function toPoint(words: string[], { unit }: Survey): GridPoint {
  const [north, east] = readCoordinates(words.map(withDecimalPoint));
  return { north: north * metresPerGridUnit[unit], east: east * metresPerGridUnit[unit] };
}

export function namedPoint(name: string, survey: Survey): GridPoint {
  const point = survey.namedPoints.get(name);
  if (!point) throw badCoordinates(name);
  return toPoint(wordsOf(point), survey);
}

export function pointIn(parent: XmlElement, name: string, survey: Survey): GridPoint | undefined {
  const point = childNamed(parent, name);
  if (point?.text) return toPoint(wordsOf(point), survey);
  return point?.attributes.pntRef ? namedPoint(point.attributes.pntRef, survey) : undefined;
}

export function pointListIn(parent: XmlElement, survey: Survey): GridPoint[] {
  const list = childNamed(parent, "PntList2D") ?? childNamed(parent, "PntList3D");
  if (!list) return [];
  const words = wordsOf(list);
  const size = list.name === "PntList2D" ? 2 : 3;
  return Array.from({ length: Math.ceil(words.length / size) }, (_, index) =>
    toPoint(words.slice(index * size, (index + 1) * size), survey),
  );
}
