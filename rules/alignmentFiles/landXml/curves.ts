import type { GridPoint } from "../contents";
import type { XmlElement } from "../xml/parseXml";
import { angleTo, distanceBetween, withinOneTurn } from "./plane";
import type { Curve } from "./traceCurve";
import { metresIn, pointIn, type Survey } from "./values";

export interface Ends {
  start: GridPoint;
  end: GridPoint;
}

interface ArcSize {
  radius: number;
  turn: number;
}

/** 1 for a left turn and -1 for a right turn. */
function senseOf({ attributes }: XmlElement): number | undefined {
  const rotation = attributes.rot?.toLowerCase();
  if (rotation === "ccw") return 1;
  return rotation === "cw" ? -1 : undefined;
}

/** A radius alone is not enough, since two arcs of that radius join the ends. */
function sizeOfArc(
  arc: XmlElement,
  { start, end }: Ends,
  sense: number,
  survey: Survey,
): ArcSize | null {
  const centre = pointIn(arc, "Center", survey);
  if (centre) {
    const turn = withinOneTurn(sense * (angleTo(centre, end) - angleTo(centre, start)));
    return { radius: distanceBetween(centre, start), turn };
  }

  const [radius, metres] = [metresIn(arc, "radius", survey), metresIn(arc, "length", survey)];
  if (radius && metres) return { radius, turn: metres / radius };

  const intersection = pointIn(arc, "PI", survey);
  if (!intersection) return null;
  const turn = withinOneTurn(sense * (angleTo(intersection, end) - angleTo(start, intersection)));
  if (turn === 0 || turn >= Math.PI) return null;
  return { radius: distanceBetween(start, end) / (2 * Math.sin(turn / 2)), turn };
}

/** Null when the file says too little to fix its shape. */
export function readArc(arc: XmlElement, ends: Ends, survey: Survey): Curve | null {
  const sense = senseOf(arc);
  const size = sense && sizeOfArc(arc, ends, sense, survey);
  if (!sense || !size || size.radius === 0) return null;

  const curvature = sense / size.radius;
  const metres = size.radius * size.turn;
  return { ...ends, metres, startCurvature: curvature, endCurvature: curvature };
}

/** The straight end's radius is written as INF, as zero, or not at all. */
function curvatureIn(spiral: XmlElement, attribute: string, survey: Survey): number {
  if (/inf|∞/i.test(spiral.attributes[attribute] ?? "")) return 0;
  const radius = metresIn(spiral, attribute, survey);
  return radius ? 1 / radius : 0;
}

/** Null when the file says too little to fix its shape. */
export function readSpiral(spiral: XmlElement, ends: Ends, survey: Survey): Curve | null {
  const sense = senseOf(spiral);
  const metres = metresIn(spiral, "length", survey);
  const { radiusStart, radiusEnd } = spiral.attributes;
  if (!sense || !metres || !(radiusStart || radiusEnd)) return null;
  return {
    ...ends,
    intersection: pointIn(spiral, "PI", survey),
    metres,
    startCurvature: sense * curvatureIn(spiral, "radiusStart", survey),
    endCurvature: sense * curvatureIn(spiral, "radiusEnd", survey),
  };
}
