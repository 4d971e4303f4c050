import Big from "big.js";
import type { TestArea } from "../records/densityTests";
import { groupBy } from "./groupBy";
import { percentWithinLimits } from "./percentWithinLimits";
import type { ReviewedTest, Standing } from "./retests";
import { spreadOf, type Spread } from "./statistics";

/** The part of a lot whose tests can be compared: one kind, one area and one pair of limits. */
interface LotPart {
  lot: string;
  type: "gauge" | "core";
  area: TestArea;
  specMinPct: number;
  specMaxPct: number | null;
}

export interface LotFigures extends LotPart {
  count: number;
  /** Tests that a retest stands in place of. */
  replaced: number;
  /** Null while no test counts. */
  compaction: (Spread & { lowest: number; highest: number }) | null;
  pwl: number | null;
}

function partOf({ pin, test: { lot, area, specMinPct, specMaxPct } }: ReviewedTest): LotPart {
  return { lot, type: pin.gauge ? "gauge" : "core", area, specMinPct, specMaxPct };
}

export function withStanding(tests: ReviewedTest[], standing: Standing): ReviewedTest[] {
  return tests.filter((entry) => entry.standing === standing);
}

/** In decimal and half up, so that every phone shows the same figure. */
function roundToHundredth(value: number): number {
  return Big(value).round(2, Big.roundHalfUp).toNumber();
}

function compactionOf(values: number[]): LotFigures["compaction"] {
  if (values.length === 0) return null;
  const { mean, deviation } = spreadOf(values);
  return {
    mean: roundToHundredth(mean),
    deviation: deviation === null ? null : roundToHundredth(deviation),
    lowest: values.reduce((a, b) => Math.min(a, b)),
    highest: values.reduce((a, b) => Math.max(a, b)),
  };
}

function figuresOf(part: LotPart, tests: ReviewedTest[]): LotFigures {
  const values = withStanding(tests, "counted").flatMap(({ test }) => test.compactionPct ?? []);
  return {
    ...part,
    count: values.length,
    replaced: withStanding(tests, "replaced").length,
    compaction: compactionOf(values),
    pwl: percentWithinLimits(values, { lower: part.specMinPct, upper: part.specMaxPct }),
  };
}

/** Puts lot 9 before lot 10. */
function compareNames(a: string, b: string): number {
  const padded = (name: string): string =>
    name.replace(/\d+/g, (digits) => digits.padStart(12, "0"));
  return padded(a) < padded(b) ? -1 : 1;
}

/** Within a lot, gauges come before cores, and mat before joint. */
function sortKeyOf({ lot, type, area, specMinPct }: LotPart): string {
  return [lot, type === "core", area === "joint", specMinPct].join("\n");
}

function isInALot({ test, standing }: ReviewedTest): boolean {
  return test.lot !== "" && standing !== "rollingCheck";
}

export function lotFiguresOf(tests: ReviewedTest[]): LotFigures[] {
  return groupBy(tests.filter(isInALot), (entry) => JSON.stringify(partOf(entry)))
    .map((group) => figuresOf(partOf(group[0]), group))
    .sort((a, b) => compareNames(sortKeyOf(a), sortKeyOf(b)));
}

export function lotsNamedBy(tests: ReviewedTest[]): string[] {
  return [...new Set(tests.filter(isInALot).map(({ test }) => test.lot))].sort(compareNames);
}
