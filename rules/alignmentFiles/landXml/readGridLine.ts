import { pairsOf, SAME_PLACE_METRES } from "../../stationing/vertices";
import { AlignmentFileError } from "../AlignmentFileError";
import { metresPerGridUnit, type GridLine, type GridVertex } from "../contents";
import { checkPointCount } from "../sizes";
import { allNamed, type XmlElement } from "../xml/parseXml";
import { readElement } from "./elements";
import { readEquations } from "./equations";
import { distanceBetween, TOLERANCE_METRES } from "./plane";
import { numberIn, type Survey } from "./values";

function verticesOf(elements: XmlElement[], startStation: number, survey: Survey): GridVertex[] {
  const vertices: GridVertex[] = [];
  let station = startStation;
  elements.forEach((element, index) => {
    const { points, stretch } = readElement(element, index + 1, survey);
    checkPointCount(vertices.length + points.length);

    for (const [from, to] of pairsOf(points)) {
      const last = vertices.at(-1);
      if (!last) vertices.push({ ...from, station });
      else if (distanceBetween(last, from) > TOLERANCE_METRES) {
        throw new AlignmentFileError({ code: "gapBeforeElement", element: index + 1 });
      }
      station += (distanceBetween(from, to) * stretch) / metresPerGridUnit[survey.unit];
      if (distanceBetween(last ?? from, to) > SAME_PLACE_METRES) vertices.push({ ...to, station });
    }
  });
  checkPointCount(vertices.length);
  return vertices;
}

/** Stations stay in the file's own foot, as they are on the stakes. */
export function readGridLine(alignment: XmlElement, survey: Survey): GridLine {
  const elements = allNamed(alignment, "CoordGeom")
    .flatMap(({ children }) => children)
    .filter(({ name }) => name !== "Feature");
  if (!elements[0]) throw new AlignmentFileError({ code: "noGeometry" });

  const first = numberIn(alignment, "staStart") ?? numberIn(elements[0], "staStart") ?? 0;
  const vertices = verticesOf(elements, first, survey);
  return {
    kind: "grid",
    unit: survey.unit === "m" ? "m" : "ft",
    gridUnit: survey.unit,
    vertices,
    equations: readEquations(alignment, first, vertices.at(-1)?.station ?? first),
  };
}
