import Papa from "papaparse";
import { parseStation } from "../../stationing/stationText";
import { AlignmentFileError } from "../AlignmentFileError";
import { parseDegrees } from "./degrees";
import { columnsNamedBy } from "./headings";

export interface TableRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

// Commas and spaces also turn up in titles and in numbers.
const SURE_DELIMITERS = [";", "\t", "|"];
const DELIMITERS = [...SURE_DELIMITERS, ",", " "];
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

function firstRows(text: string, delimiter: string): TableRow[] {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  return toRows(Papa.parse<string[]>(sample, { delimiter }).data, delimiter);
}

function hasCoordinates({ cells }: TableRow): boolean {
  return cells.filter(isNumeric).length >= 2;
}

/** Title rows and decimal commas mislead Papa's own guess, so the header or the numbers choose. */
function delimiterOf(text: string): string {
  const headed = SURE_DELIMITERS.find((sure) => firstRows(text, sure).some(columnsNamedBy));
  if (headed) return headed;

  const scores = DELIMITERS.map(
    (delimiter) => firstRows(text, delimiter).filter(hasCoordinates).length,
  );
  const best = Math.max(...scores);
  return DELIMITERS[scores.findIndex((score) => score > best / 2)] ?? ",";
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
