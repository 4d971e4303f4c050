import Papa from "papaparse";
import { parseStation } from "../../stationing/stationText";
import { AlignmentFileError } from "../AlignmentFileError";
import { parseDegrees } from "./degrees";

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

const DELIMITERS = [";", "\t", "|", ",", " "];
const SAMPLE_CHARACTERS = 20_000;

export function isNumeric(cell: string): boolean {
  return parseDegrees(cell) !== null || parseStation(cell.replace(/[.,]/g, ""), "m") !== null;
}

/** Spreadsheets mark a cell as text with `'1` or `="1"`. */
function bareCell(cell: string): string {
  return cell
    .trim()
    .replace(/^=?"(.*)"$/, "$1")
    .replace(/^'/, "");
}

function toRows(lines: string[][], delimiter: string): TableRow[] {
  return lines.map((line, index) => {
    const cells = line.map(bareCell);
    return { row: index + 1, cells: delimiter === " " ? cells.filter(Boolean) : cells };
  });
}

function rowsWithNumbers(sample: string, delimiter: string): number {
  const rows = toRows(Papa.parse<string[]>(sample, { delimiter }).data, delimiter);
  return rows.filter(({ cells }) => cells.filter(isNumeric).length >= 2).length;
}

/** Title rows and decimal commas mislead Papa's own guess, so the numbers choose the delimiter. */
function delimiterOf(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const scores = DELIMITERS.map((delimiter) => rowsWithNumbers(sample, delimiter));
  const best = Math.max(...scores);
  const delimiter = DELIMITERS[scores.findIndex((score) => score > best / 2)];
  if (delimiter === undefined) throw new AlignmentFileError({ code: "notATable" });
  return delimiter;
}

export function readTable(fileText: string): TableRow[] {
  const text = fileText.replace(/\r\n?/g, "\n");
  const delimiter = delimiterOf(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const unclosed = errors.find((error) => error.code === "MissingQuotes");
  if (unclosed)
    throw new AlignmentFileError({ code: "unclosedQuote", row: (unclosed.row ?? 0) + 1 });
  return toRows(data, delimiter);
}
