import Papa from "papaparse";
import { placeTests, valueIn, type PlacedTest, type TestColumn } from "./columns";
import type { DailyReport } from "./dailyReport";
import { testColumns, type ColumnName } from "./testColumns";

const COLUMN_GROUPS: ColumnName[][] = [
  ["type", "number", "shift", "isoMoment", "technician"],
  ["latitude", "longitude", "station", "stationValue", "offset"],
  ["mix", "material", "lot", "lift", "area"],
  ["depth", "wetDensity", "moisture", "dryDensity", "target"],
  ["thickness", "bulkSG", "maxSG", "airVoids", "labStatus"],
  ["compaction", "minimum", "maximum", "result", "counted", "remarks"],
];

// Without it Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";

// Where the list separator is a semicolon, Excel also starts a cell after one, or after a line break.
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@])/g;

/** A number stays one, also when negative. An apostrophe keeps a text from being a formula. */
function cellOf(column: TestColumn, entry: PlacedTest): string | number {
  const value = valueIn(column, entry) ?? "";
  return typeof value === "number" ? value : value.replace(FORMULA_START, "$1'");
}

export function reportCsv(report: DailyReport): string {
  const columns = COLUMN_GROUPS.flat().map((name) => testColumns[name](report));
  const headings = columns.map(({ heading }) => heading);
  const rows = placeTests(report.tests, report).map((entry) =>
    columns.map((column) => cellOf(column, entry)),
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([headings, ...rows])}\r\n`;
}
