import { markup, type Markup } from "../markup";
import { CELL_PADDING, FONT_SIZE, LINE_HEIGHT, PAGE_WIDTH } from "./pageStyle";

export interface Column {
  heading: string;
  /** Its share of the page, against the other columns'. */
  width: number;
  isNumber?: boolean;
}

export interface Row {
  cells: string[];
  look?: "failed" | "aside";
}

const BORDER = 1;
const CELL_FRAME = 2 * CELL_PADDING + BORDER;

/** On the wide side for the report's fonts, since a page had better end early than overflow. */
function widthOf(word: string): number {
  const narrow = word.match(/[.,:;()'\u00a0\u202ffijlrt-]/g)?.length ?? 0;
  const ordinary = word.match(/[\d+–a-eghknopqsuvx-z]/g)?.length ?? 0;
  const wide = word.length - narrow - ordinary;
  return FONT_SIZE * (0.34 * narrow + 0.57 * ordinary + 0.82 * wide);
}

function linesOf(text: string, room: number): number {
  let lines = 1;
  let used = 0;
  for (const width of text.split(" ").map(widthOf)) {
    if (used > 0 && used + width > room) {
      lines += 1;
      used = 0;
    }
    lines += Math.floor(width / room);
    used += (width % room) + FONT_SIZE / 3;
  }
  return lines;
}

function sharesOf(columns: Column[]): number[] {
  const total = columns.reduce((sum, { width }) => sum + width, 0);
  return columns.map(({ width }) => width / total);
}

/** The width of a cell that breaks none of the text's words. */
function narrowestCellFor(text: string): number {
  return Math.ceil(Math.max(...text.split(" ").map(widthOf))) + CELL_FRAME;
}

/** Widens columns whose headings would break mid-word, as far as the others can spare the room. */
export function fitHeadings(columns: Column[], rows: Row[]): Column[] {
  const shares = sharesOf(columns);
  const measured = columns.map((column, index) => {
    const width = (shares[index] ?? 0) * PAGE_WIDTH;
    const texts = new Set(rows.map(({ cells }) => cells[index] ?? ""));
    const forCells = Math.min(width, Math.max(...[...texts].map(narrowestCellFor)));
    return { column, width, spare: width - Math.max(forCells, narrowestCellFor(column.heading)) };
  });
  const offered = measured.reduce((sum, { spare }) => sum + Math.max(0, spare), 0);
  const wanted = measured.reduce((sum, { spare }) => sum + Math.max(0, -spare), 0);
  const moved = Math.min(offered, wanted);
  if (moved === 0) return columns;
  return measured.map(({ column, width, spare }) => ({
    ...column,
    width: width - (spare * moved) / (spare > 0 ? offered : wanted),
  }));
}

export function textHeight(text: string, width: number = PAGE_WIDTH): number {
  return linesOf(text, width - CELL_FRAME) * LINE_HEIGHT + CELL_FRAME;
}

export function rowHeight(columns: Column[], cells: string[]): number {
  const heights = sharesOf(columns).map((share, index) =>
    textHeight(cells[index] ?? "", share * PAGE_WIDTH),
  );
  return Math.max(0, ...heights);
}

export function headingsHeight(columns: Column[]): number {
  return rowHeight(
    columns,
    columns.map(({ heading }) => heading),
  );
}

function classOf(column: Column | undefined): string {
  return column?.isNumber ? "number" : "";
}

export function tableHtml(columns: Column[], rows: Row[]): Markup {
  const widths = sharesOf(columns).map((share) => markup`<col style="width: ${100 * share}%">`);
  const headings = columns.map(
    (column) => markup`<th class="${classOf(column)}">${column.heading}</th>`,
  );
  const body = rows.map(({ cells, look = "" }) => {
    const data = cells.map(
      (cell, index) => markup`<td class="${classOf(columns[index])}">${cell}</td>`,
    );
    return markup`<tr class="${look}">${data}</tr>`;
  });
  return markup`<table>${widths}<thead><tr>${headings}</tr></thead><tbody>${body}</tbody></table>`;
}
