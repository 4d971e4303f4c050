import type { LatLon } from "../../stationing/geodesy";
import type { FileContents } from "../contents";
import { readCoordinates } from "../coordinates";
import { allNamed, childNamed, parseXml, wordsOf, type XmlElement } from "../xml/parseXml";
import { withoutElements } from "../xml/withoutElements";
import { alignmentsOf, fromDegrees, type Drawing } from "./drawnLines";

const UNUSED = ["Polygon", "Point", "Model", "ExtendedData", "Style"];

function pointsOfLineString(line: XmlElement): LatLon[] {
  const text = childNamed(line, "coordinates")?.text ?? "";
  // The standard allows no space beside a comma, but Google Earth does.
  const tuples = text.replace(/\s+/g, " ").replace(/ ?, ?/g, ",").split(" ").filter(Boolean);
  return tuples.map((tuple) => fromDegrees(readCoordinates(tuple.split(","))));
}

function pointsOfTrack(track: XmlElement): LatLon[] {
  return allNamed(track, "coord").map((coord) => fromDegrees(readCoordinates(wordsOf(coord))));
}

function toDrawing(placemark: XmlElement): Drawing {
  return {
    name: childNamed(placemark, "name")?.text ?? "",
    parts: [
      ...allNamed(placemark, "LineString").map(pointsOfLineString),
      ...allNamed(placemark, "Track").map(pointsOfTrack),
    ],
  };
}

/** A KMZ can hold several documents. */
export function readKml(documents: string[]): FileContents {
  const placemarks = documents.flatMap((text) =>
    allNamed(parseXml(withoutElements(text, UNUSED)), "Placemark"),
  );
  return { alignments: alignmentsOf(placemarks.map(toDrawing)), statedSystem: null };
}
