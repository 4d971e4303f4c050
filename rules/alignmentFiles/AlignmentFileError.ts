/** Why a file cannot be used. The phone words each code in the user's language. */
export type FileProblem =
  | { code: "fileTooLarge"; megabytes: number }
  | { code: "tooManyPoints"; limit: number }
  | { code: "notATable" | "tooFewPoints" | "unusableLength" | "noStationColumn" }
  | { code: "stationsFitMetres" | "stationsFitFeet" | "stationsDoNotFit" }
  | { code: "badStation" | "badLatitude" | "badLongitude"; row: number; value: string }
  | { code: "northingsAndEastings" | "unclosedQuote"; row: number }
  | {
      code: "farFromNeighbours" | "nearNeighbours";
      row: number;
      distance: number;
      stationGap: number;
      unit: string;
    }
  | { code: "emptyFile" | "damagedFile" | "unknownFormat" | "archiveWithoutKml" }
  | { code: "noAlignments" | "noLines" }
  | { code: "severalAlignments"; names: string }
  | { code: "noSuchAlignment" | "badCoordinates" | "notDegrees"; value: string }
  | { code: "unknownUnit" | "noGeometry" | "decreasingStations" }
  | { code: "badNumber"; attribute: string; value: string }
  | { code: ElementFault; element: number }
  | { code: "unsupportedElement"; element: number; value: string }
  | { code: "badEquation"; equation: number }
  | { code: "needsCoordinateSystem" }
  | { code: "unknownCoordinateSystem" | "outsideZone"; system: string };

/** What can be wrong with one line, curve or spiral of a LandXML alignment. */
export type ElementFault =
  | "curveLacksEndPoints"
  | "lineLacksEndPoints"
  | "curveLacksShape"
  | "elementDoesNotFit"
  | "gapBeforeElement";

export class AlignmentFileError extends Error {
  override readonly cause: FileProblem;

  constructor(problem: FileProblem) {
    const { code, ...details } = problem;
    const facts = Object.entries(details).map(([name, value]) => `${name} ${value}`);
    super([code, ...facts].join(", "));
    this.cause = problem;
  }
}

/** Runs a library's parser, whose own errors mean nothing to a foreman. */
export function parseOrRefuse<T>(parse: () => T): T {
  try {
    return parse();
  } catch (error) {
    if (error instanceof AlignmentFileError) throw error;
    throw new AlignmentFileError({ code: "damagedFile" });
  }
}
