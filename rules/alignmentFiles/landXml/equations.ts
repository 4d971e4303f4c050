import { AlignmentFileError } from "../AlignmentFileError";
import type { GridEquation } from "../contents";
import { allNamed, type XmlElement } from "../xml/parseXml";
import { numberIn } from "./values";

// Plans round their stations, in feet or in metres.
const SLACK = 0.03;

function inRoadOrder(elements: XmlElement[]): XmlElement[] {
  const internalOf = (element: XmlElement): number => numberIn(element, "staInternal") ?? NaN;
  const canSort = elements.every((element) => !Number.isNaN(internalOf(element)));
  return canSort ? [...elements].sort((a, b) => internalOf(a) - internalOf(b)) : elements;
}

/** Where the equation is, if the file says so without contradicting itself. */
function internalStationOf(element: XmlElement, first: number, shift: number): number | undefined {
  const [internal, back] = [numberIn(element, "staInternal"), numberIn(element, "staBack")];
  if (back === undefined) return internal;

  // Some exporters count staInternal from zero, and some repeat the back station in it.
  const meanings = [back - shift, back - shift - first, back];
  const agrees =
    internal === undefined || meanings.some((meant) => Math.abs(meant - internal) <= SLACK);
  return agrees ? back - shift : undefined;
}

/** `first` and `last` are the line's internal stations. */
export function readEquations(alignment: XmlElement, first: number, last: number): GridEquation[] {
  const equations: GridEquation[] = [];
  for (const element of inRoadOrder(allNamed(alignment, "StaEquation"))) {
    if (element.attributes.staIncrement === "decreasing") {
      throw new AlignmentFileError({ code: "decreasingStations" });
    }

    const previous = equations.at(-1) ?? { internal: first, ahead: first };
    const stated = internalStationOf(element, first, previous.ahead - previous.internal) ?? NaN;
    const internal = Math.min(Math.max(stated, previous.internal), last);
    const isOnLine = Math.abs(internal - stated) <= SLACK;
    const ahead = numberIn(element, "staAhead");
    if (!isOnLine || ahead === undefined) {
      throw new AlignmentFileError({ code: "badEquation", equation: equations.length + 1 });
    }
    equations.push({ internal, ahead });
  }
  return equations;
}
