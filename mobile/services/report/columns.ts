import type { UnitSystem } from "@tackline/rules";
import {
  fromStoredUnit,
  type Quantity,
  type ReviewedTest,
  type StationOffset,
} from "@tackline/rules";
import { t } from "../i18n";
import { unitLabel } from "../labels/numberLabels";
import type { DailyReport } from "./dailyReport";

/** A test, and where today's alignment puts it. */
export interface PlacedTest extends ReviewedTest {
  place: StationOffset | null;
}

/** One thing that the PDF or the CSV says of each test. */
export interface TestColumn {
  heading: string;
  read(entry: PlacedTest): string | number | null | undefined;
  /** The fewest and the most, for a column of numbers. */
  decimals?: [number, number];
}

export type ColumnSet = Record<string, (report: DailyReport) => TestColumn>;

type ReadNumber = (entry: PlacedTest) => number | null | undefined;

export function placeTests(tests: ReviewedTest[], { stationing }: DailyReport): PlacedTest[] {
  return tests.map((entry) => ({ ...entry, place: stationing?.locate(entry.pin) ?? null }));
}

export function textColumn(heading: string, read: TestColumn["read"]): TestColumn {
  return { heading, read };
}

export function numberColumn(heading: string, decimals: number, read: ReadNumber): TestColumn {
  return { heading, decimals: [decimals, decimals], read };
}

export function withUnit(heading: string, unit: string): string {
  return t("report.withUnit", { heading, unit });
}

export function percentColumn(heading: string, read: ReadNumber): TestColumn {
  return { heading: withUnit(heading, "%"), decimals: [1, 2], read };
}

/** A stored density or length, in the user's units. */
export function measureColumn(
  heading: string,
  quantity: Quantity,
  units: UnitSystem,
  readStored: ReadNumber,
): TestColumn {
  return {
    heading: withUnit(heading, unitLabel(quantity, units)),
    decimals: units === "us" ? [1, 2] : [1, 1],
    read(entry) {
      const stored = readStored(entry);
      return typeof stored === "number" ? fromStoredUnit(stored, quantity, units) : null;
    },
  };
}

export function valueIn({ read, decimals }: TestColumn, entry: PlacedTest): string | number | null {
  const value = read(entry) ?? null;
  // Adding 0 turns the −0 of a test just left of the line into 0.
  return typeof value === "number" ? Number(value.toFixed(decimals?.[1])) + 0 : value;
}
