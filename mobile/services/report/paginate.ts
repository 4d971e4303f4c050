import { t } from "../i18n";
import { markup, type Markup } from "../markup";
import { BODY_HEIGHT, TITLE_HEIGHT } from "./pageStyle";
import { headingsHeight, rowHeight, tableHtml, textHeight, type Column, type Row } from "./table";

/** Stays on one page. */
export interface Block {
  content: Markup;
  height: number;
  /** Signatures on an otherwise empty page would vouch for nothing. */
  isNeverAlone?: boolean;
}

/** Runs on over as many pages as it needs. */
export interface Table {
  title: string;
  note?: string;
  columns: Column[];
  rows: Row[];
}

const FEWEST_ROWS_AT_A_PAGE_END = 3;

export function titledBlock(title: string, { content, height }: Block, note?: string): Block {
  return {
    content: markup`<h2>${title}</h2>${content}${note ? markup`<p>${note}</p>` : ""}`,
    height: TITLE_HEIGHT + height + (note ? textHeight(note) : 0),
  };
}

/** As much of a table as fits in `room`, and the rows that are left. */
function cutTable({ title, note, columns, rows }: Table, room: number): [Block, Row[]] {
  const nothing = { content: markup``, height: 0 };
  if (rows.length === 0) return [titledBlock(title, nothing, t("report.none")), []];

  const roomForTable = room - titledBlock(title, nothing, note).height;
  let height = headingsHeight(columns);
  let count = 0;
  for (const { cells } of rows) {
    const withRow = height + rowHeight(columns, cells);
    if (withRow > roomForTable && count >= FEWEST_ROWS_AT_A_PAGE_END) break;
    height = withRow;
    count += 1;
  }
  const content = tableHtml(columns, rows.slice(0, count));
  return [titledBlock(title, { content, height }, note), rows.slice(count)];
}

/** A table in pieces, of which the first goes in `room` if it can, and the others on new pages. */
function piecesOf(table: Table, room: number): Block[] {
  const cutHere = cutTable(table, room);
  let [piece, rows] = cutHere[0].height <= room ? cutHere : cutTable(table, BODY_HEIGHT);
  const pieces = [piece];
  const title = t("report.continued", { title: table.title });
  while (rows.length > 0) {
    [piece, rows] = cutTable({ ...table, title, rows }, BODY_HEIGHT);
    pieces.push(piece);
  }
  return pieces;
}

function roomOn(page: Block[]): number {
  return page.reduce((room, { height }) => room - height, BODY_HEIGHT);
}

/** Starts the page after `full`, and takes a block off that one if it must not start alone. */
function pageStartedBy(block: Block, full: Block[]): Block[] {
  const takesCompany =
    block.isNeverAlone && full.length > 1 && roomOn([...full.slice(-1), block]) >= 0;
  return takesCompany ? [...full.splice(-1), block] : [block];
}

/** iOS prints a table's headings only once and numbers no page, so the report breaks its own pages. */
export function paginate(parts: (Block | Table)[]): Markup[][] {
  let page: Block[] = [];
  const pages = [page];
  for (const part of parts) {
    for (const block of "rows" in part ? piecesOf(part, roomOn(page)) : [part]) {
      if (block.height <= roomOn(page)) {
        page.push(block);
      } else {
        page = pageStartedBy(block, page);
        pages.push(page);
      }
    }
  }
  return pages.map((blocks) => blocks.map(({ content }) => content));
}
