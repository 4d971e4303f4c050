import { pairsOf, SAME_PLACE_METRES } from "../../stationing/vertices";
import { AlignmentFileError, type ElementFault } from "../AlignmentFileError";
import type { GridPoint } from "../contents";
import { wordsOf, type XmlElement } from "../xml/parseXml";
import { readArc, readSpiral } from "./curves";
import { distanceBetween, TOLERANCE_METRES } from "./plane";
import { traceCurve } from "./traceCurve";
import { metresIn, namedPoint, pointIn, pointListIn, type Survey } from "./values";

/** One element of an alignment, as points. */
export interface Piece {
  points: GridPoint[];
  /** The length that is stationed, over the distance through the points. */
  stretch: number;
}

// Lengths on the ground differ from those on the grid, and railways station a curve by its chords.
const MOST_STRETCH = 0.002;

function refusal(code: ElementFault, position: number): AlignmentFileError {
  return new AlignmentFileError({ code, element: position });
}

function checkIsSupported({ name, attributes }: XmlElement, position: number): void {
  const kind = name === "Spiral" ? (attributes.spiType ?? "clothoid") : name;
  if (!/^(Line|IrregularLine|Chain|Curve|clothoid)$/i.test(kind)) {
    throw new AlignmentFileError({ code: "unsupportedElement", element: position, value: kind });
  }
}

function pointsOf(element: XmlElement, position: number, survey: Survey): GridPoint[] {
  if (element.name === "Chain") return wordsOf(element).map((name) => namedPoint(name, survey));

  const isCurved = element.name === "Curve" || element.name === "Spiral";
  const [start, end] = [pointIn(element, "Start", survey), pointIn(element, "End", survey)];
  if (!start || !end)
    throw refusal(isCurved ? "curveLacksEndPoints" : "lineLacksEndPoints", position);
  if (!isCurved) return [start, ...pointListIn(element, survey), end];
  // Design programs keep a curve of no length at a bend that has none.
  if (distanceBetween(start, end) < SAME_PLACE_METRES) return [start, end];

  const read = element.name === "Curve" ? readArc : readSpiral;
  const curve = read(element, { start, end }, survey);
  if (!curve) throw refusal("curveLacksShape", position);
  const points = traceCurve(curve);
  if (!points) throw refusal("elementDoesNotFit", position);
  return points;
}

/** `position` counts from 1, and names the element in a refusal. */
export function readElement(element: XmlElement, position: number, survey: Survey): Piece {
  checkIsSupported(element, position);
  const points = pointsOf(element, position, survey);
  const measured = pairsOf(points).reduce((sum, [from, to]) => sum + distanceBetween(from, to), 0);
  const stated = metresIn(element, "length", survey) || measured;
  if (Math.abs(stated - measured) > TOLERANCE_METRES + measured * MOST_STRETCH) {
    throw refusal("elementDoesNotFit", position);
  }
  return { points, stretch: measured > 0 ? stated / measured : 1 };
}
