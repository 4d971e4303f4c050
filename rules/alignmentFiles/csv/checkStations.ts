import { metresBetween } from "../../stationing/space";
import { pairsOf, SAME_PLACE_METRES, type Vertex } from "../../stationing/vertices";
import { metresPer, type StationUnit } from "../../units";
import { AlignmentFileError } from "../AlignmentFileError";

export interface RowVertex extends Vertex {
  row: number;
}

interface Step {
  from: RowVertex;
  to: RowVertex;
  metres: number;
  stationGap: number;
}

// A chord across a half circle is 0.64 of the road's length, and none is longer than the road.
const SHORTEST_CHORD = 0.6;
const LONGEST_CHORD = 1.1;
// Coordinates with five decimals, or from a phone, are a few metres out.
const SLACK_METRES = 5;

function stepsOf(vertices: RowVertex[]): Step[] {
  return pairsOf(vertices).map(([from, to]) => ({
    from,
    to,
    metres: metresBetween(from, to),
    stationGap: to.station - from.station,
  }));
}

function isEquation(step: Step): boolean {
  return step.metres < SAME_PLACE_METRES;
}

function median(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;
}

function withoutRepeatedRows(vertices: RowVertex[]): RowVertex[] {
  const distinct = new Map(
    vertices.map((vertex) => [`${vertex.station} ${vertex.lat} ${vertex.lon}`, vertex]),
  );
  return [...distinct.values()];
}

/** An equation can repeat stations, so only a table without one is sorted. */
function inRoadOrder(vertices: RowVertex[]): RowVertex[] {
  const steps = stepsOf(vertices);
  if (!steps.some(isEquation)) return [...vertices].sort((a, b) => a.station - b.station);
  return median(steps.map((step) => step.stationGap)) < 0 ? [...vertices].reverse() : vertices;
}

function fits({ metres, stationGap }: Step, unit: StationUnit, slackMetres: number): boolean {
  const roadMetres = stationGap * metresPer[unit];
  return (
    stationGap > 0 &&
    metres >= roadMetres * SHORTEST_CHORD - slackMetres &&
    metres <= roadMetres * LONGEST_CHORD + slackMetres
  );
}

function checkUnit(steps: Step[], unit: StationUnit): void {
  const fitting = (candidate: StationUnit): number =>
    steps.filter((step) => fits(step, candidate, 0)).length;
  if (fitting(unit === "ft" ? "m" : "ft") > fitting(unit)) {
    throw new AlignmentFileError({ code: unit === "ft" ? "stationsFitMetres" : "stationsFitFeet" });
  }
  if (fitting(unit) === 0) throw new AlignmentFileError({ code: "stationsDoNotFit" });
}

function checkEachStep(steps: Step[], unit: StationUnit): void {
  const [misfit, nextMisfit] = steps.filter((step) => !fits(step, unit, SLACK_METRES));
  if (!misfit) return;

  const isFirstPointAlone = misfit === steps[0] && nextMisfit !== steps[1];
  const distance = misfit.metres / metresPer[unit];
  throw new AlignmentFileError({
    code: distance > misfit.stationGap ? "farFromNeighbours" : "nearNeighbours",
    row: isFirstPointAlone ? misfit.from.row : misfit.to.row,
    distance: Math.round(distance),
    stationGap: Math.round(misfit.stationGap),
    unit,
  });
}

/** Puts the rows in order, and refuses stations that the ground does not bear out. */
export function checkStations(rows: RowVertex[], unit: StationUnit): Vertex[] {
  const vertices = inRoadOrder(withoutRepeatedRows(rows));
  const steps = stepsOf(vertices).filter((step) => !isEquation(step));
  if (steps.length === 0) throw new AlignmentFileError({ code: "tooFewPoints" });

  checkUnit(steps, unit);
  checkEachStep(steps, unit);
  return vertices.map(({ lat, lon, station }) => ({ lat, lon, station }));
}
