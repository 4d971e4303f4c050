import type { ReviewedTest } from "@tackline/rules";
import { t } from "../i18n";
import { lotFacts, lotPartLabel, pwlLabel } from "../labels/lotLabels";
import { numberLabel } from "../labels/numberLabels";
import { BLANK } from "../labels/pinLabels";
import { placeTests, valueIn, type PlacedTest, type TestColumn } from "./columns";
import type { DailyReport } from "./dailyReport";
import type { Table } from "./paginate";
import { fitHeadings, type Row } from "./table";
import { testColumns, type ColumnName } from "./testColumns";

/** The columns of a table, in order, each with its width. */
type Layout = Partial<Record<ColumnName, number>>;

const WHERE: Layout = { technician: 80, location: 56, offset: 35 };
const WORK: Layout = { mix: 80, lot: 26, lift: 48, area: 34 };
const VERDICT: Layout = { compaction: 56, limits: 62, result: 64, remarks: 74 };
const READING: Layout = { depth: 34, wetDensity: 40, moisture: 42, dryDensity: 40, target: 40 };
const SAMPLE: Layout = { thickness: 48, bulkSG: 34, maxSG: 48, airVoids: 32, labStatus: 52 };
const OUTSTANDING: Layout = { name: 60, moment: 95, ...WHERE, ...WORK };

function cellOf(column: TestColumn, entry: PlacedTest): string {
  const value = valueIn(column, entry) ?? BLANK;
  return typeof value === "number" ? numberLabel(value, ...(column.decimals ?? [0, 0])) : value;
}

function lookOf({ test, standing }: ReviewedTest): Row["look"] {
  if (standing === "rollingCheck") return "aside";
  return test.result === "fail" ? "failed" : undefined;
}

function tableOf(report: DailyReport, title: string, tests: ReviewedTest[], layout: Layout): Table {
  const columns = Object.entries(layout).map(([name, width]) => {
    const column = testColumns[name as ColumnName](report);
    return { ...column, width, isNumber: column.decimals !== undefined };
  });
  const rows = placeTests(tests, report).map((entry) => ({
    cells: columns.map((column) => cellOf(column, entry)),
    look: lookOf(entry),
  }));
  return { title, columns: fitHeadings(columns, rows), rows };
}

/** The values that the shift's tests were judged by, which the mixes may no longer hold. */
export function mixTable(report: DailyReport): Table {
  const examples = new Map<string, ReviewedTest>();
  for (const entry of report.tests) {
    const { mixName, area, specMinPct, specMaxPct } = entry.test;
    const { material, targetDensity } = entry.pin.gauge ?? {};
    const key = [
      mixName,
      !entry.pin.gauge,
      area === "joint",
      material,
      targetDensity,
      specMinPct,
      specMaxPct,
    ];
    examples.set(JSON.stringify(key), entry);
  }
  const tests = [...examples.keys()].sort().flatMap((key) => examples.get(key) ?? []);
  const layout = { mix: 2, type: 1, area: 1, material: 1, target: 1, limits: 1 };
  const table = tableOf(report, t("report.mixes"), tests, layout);
  const rows = table.rows.map(({ cells: [mix, ...others] }) => ({
    cells: [mix || t("mix.none"), ...others],
  }));
  return { ...table, rows };
}

export function gaugeTable(report: DailyReport): Table {
  const readings = report.tests.filter(({ pin }) => pin.gauge);
  const layout = { number: 32, time: 50, ...WHERE, ...WORK, ...READING, ...VERDICT };
  return { ...tableOf(report, t("report.gauges"), readings, layout), note: t("report.gaugeNote") };
}

export function coreTable(report: DailyReport): Table {
  const cores = report.tests.filter(({ pin }) => pin.core);
  const layout = { number: 38, time: 50, ...WHERE, ...WORK, ...SAMPLE, ...VERDICT };
  return tableOf(report, t("report.cores"), cores, layout);
}

export function lotTable({ lots }: DailyReport): Table {
  const factsByLot = lots.map((figures) => [
    { label: t("test.lot"), value: lotPartLabel(figures) },
    ...lotFacts(figures),
    { label: t("lots.pwl"), value: pwlLabel(figures) },
  ]);
  const columns = (factsByLot[0] ?? []).map(({ label }, index) =>
    index === 0 ? { heading: label, width: 2 } : { heading: label, width: 1, isNumber: true },
  );
  const rows = factsByLot.map((facts) => ({ cells: facts.map(({ value }) => value) }));
  return { title: t("lots.title"), note: t("lots.method"), columns, rows };
}

export function outstandingTables(report: DailyReport): Table[] {
  const failures = { ...OUTSTANDING, compaction: 56, limits: 62, remarks: 110 };
  const cores = { ...OUTSTANDING, thickness: 56, limits: 62, labStatus: 110 };
  return [
    tableOf(report, t("report.openFailures"), report.openFailures, failures),
    tableOf(report, t("report.awaitingLab"), report.awaitingLab, cores),
  ].map((table) => ({ ...table, note: t("report.outstanding") }));
}
