import { AlignmentFileError } from "../AlignmentFileError";
import type { FileContents, GridLine, GridUnit } from "../contents";
import { allNamed, childNamed, parseXml, type XmlElement } from "../xml/parseXml";
import { withoutElements } from "../xml/withoutElements";
import { readGridLine } from "./readGridLine";
import { statedSystemOf } from "./statedSystem";
import { metresIn, type Survey } from "./values";

const UNUSED = [
  "Surfaces",
  "CrossSects",
  "Profile",
  "PlanFeatures",
  "PipeNetworks",
  "Roadways",
  "GradeModel",
];

const LINEAR_UNITS = new Map<string, GridUnit>([
  ["meter", "m"],
  ["metre", "m"],
  ["foot", "ft"],
  ["internationalfoot", "ft"],
  ["ussurveyfoot", "us-ft"],
]);

function parseWhatIsUsed(text: string): XmlElement {
  const lean = withoutElements(text, UNUSED);
  const refersToPoints = lean.includes("pntRef") || lean.includes("Chain");
  return parseXml(refersToPoints ? lean : withoutElements(lean, ["CgPoint"]));
}

function surveyOf(root: XmlElement): Survey {
  const linearUnit = childNamed(root, "Units")?.children[0]?.attributes.linearUnit ?? "";
  const unit = LINEAR_UNITS.get(linearUnit.toLowerCase());
  if (!unit) throw new AlignmentFileError({ code: "unknownUnit" });

  const points = allNamed(root, "CgPoint").filter(({ text }) => text);
  return {
    unit,
    namedPoints: new Map(points.map((point) => [point.attributes.name ?? "", point])),
  };
}

/** One faulty side road does not spoil a file, but a list of nothing usable is not worth showing. */
function checkAnyIsUsable(alignments: { read(): GridLine }[]): void {
  let firstFailure: unknown;
  for (const alignment of alignments) {
    try {
      alignment.read();
      return;
    } catch (failure) {
      firstFailure ??= failure;
    }
  }
  throw firstFailure ?? new AlignmentFileError({ code: "noAlignments" });
}

export function readLandXml(text: string): FileContents {
  const root = parseWhatIsUsed(text);
  const survey = surveyOf(root);
  const alignments = allNamed(root, "Alignment").map((alignment) => ({
    name: alignment.attributes.name ?? "",
    metres: metresIn(alignment, "length", survey) || null,
    read: () => readGridLine(alignment, survey),
  }));
  checkAnyIsUsable(alignments);
  return { alignments, statedSystem: statedSystemOf(root) };
}
