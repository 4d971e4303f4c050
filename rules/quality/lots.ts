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

function compactionOf(values: number[]): LotFigures["compaction"] {
  if (values.length === 0) return null;
  return {
    ...spreadOf(values),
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

/** Lot 9 before lot 10, gauges before cores, and mat before joint. */
function sortKeyOf({ lot, type, area, specMinPct }: LotPart): string {
  const key = [lot, type === "core", area === "joint", specMinPct].join("\n");
  return key.replace(/\d+/g, (digits) => digits.padStart(12, "0"));
}

function isInALot({ test, standing }: ReviewedTest): boolean {
  return test.lot !== "" && standing !== "rollingCheck";
}

export function lotFiguresOf(tests: ReviewedTest[]): LotFigures[] {
  return groupBy(tests.filter(isInALot), (entry) => JSON.stringify(partOf(entry)))
    .map((group) => figuresOf(partOf(group[0]), group))
    .sort((a, b) => (sortKeyOf(a) < sortKeyOf(b) ? -1 : 1));
}

export function lotsNamedBy(tests: ReviewedTest[]): string[] {
  return [...new Set(tests.filter(isInALot).map(({ test }) => test.lot))];
}
