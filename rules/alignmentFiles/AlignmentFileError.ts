/** Why a file cannot be used. The phone words each code in the user's language. */
export type FileProblem =
  | { code: "fileTooLarge"; megabytes: number }
  | { code: "tooManyPoints"; limit: number }
  | { code: "notATable" | "tooFewPoints" | "noStationColumn" }
  | { code: "stationsFitMetres" | "stationsFitFeet" | "stationsDoNotFit" }
  | { code: "badStation" | "badLatitude" | "badLongitude"; row: number; value: string }
  | { code: "northingsAndEastings" | "unclosedQuote"; row: number }
  | {
      code: "farFromNeighbours" | "nearNeighbours";
      row: number;
      distance: number;
      stationGap: number;
      unit: string;
    };

export class AlignmentFileError extends Error {
  override readonly cause: FileProblem;

  constructor(problem: FileProblem) {
    const { code, ...details } = problem;
    const facts = Object.entries(details).map(([name, value]) => `${name} ${value}`);
    super([code, ...facts].join(", "));
    this.cause = problem;
  }
}
