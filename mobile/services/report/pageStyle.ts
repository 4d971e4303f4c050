import { palette } from "../../constants/theme";
import type { Paper } from "../../types/printer";
import { markup } from "../markup";

/** US Letter, on its side. */
export const PAPER: Paper = { width: 792, height: 612, margin: 30 };

// WebKit prints 1.25 pixels to the point and Chromium 1.33, so what fits the first fits both.
const PIXELS_PER_POINT = 1.25;

/** These and all other lengths of the report are in CSS pixels. */
export const PAGE_WIDTH = (PAPER.width - 2 * PAPER.margin) * PIXELS_PER_POINT;
export const PAGE_HEIGHT = (PAPER.height - 2 * PAPER.margin) * PIXELS_PER_POINT;
const RUNNING_HEAD_HEIGHT = 18;
export const BODY_HEIGHT = PAGE_HEIGHT - RUNNING_HEAD_HEIGHT;

export const FONT_SIZE = 9;
export const LINE_HEIGHT = 11;
export const CELL_PADDING = 2.5;
export const TITLE_HEIGHT = 26;

export const pageStyle = markup`
  @page { size: ${PAPER.width}pt ${PAPER.height}pt; margin: ${PAPER.margin}pt; }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: ${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Roboto, Arial, sans-serif;
    color: ${palette.ink};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
  }
  section + section { page-break-before: always; }
  header, h1 { display: flex; justify-content: space-between; gap: 24px; white-space: nowrap; }
  header { height: ${RUNNING_HEAD_HEIGHT}px; color: ${palette.muted}; }
  .shortened { overflow: hidden; text-overflow: ellipsis; }
  h1 { font-size: 18px; line-height: 30px; color: ${palette.action}; }
  h2 { height: ${TITLE_HEIGHT}px; padding-top: 11px; font-size: 11px; color: ${palette.action}; }
  p { padding: ${CELL_PADDING}px 0; color: ${palette.muted}; white-space: pre-wrap; }
  svg { display: block; width: 100%; height: auto; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  table + table { margin-top: -1px; }
  tr { page-break-inside: avoid; }
  th, td { padding: ${CELL_PADDING}px; border: 1px solid ${palette.rule}; text-align: left; }
  td { vertical-align: top; }
  th {
    background: ${palette.page};
    font-size: ${FONT_SIZE - 1}px;
    vertical-align: bottom;
    -webkit-hyphens: auto;
    hyphens: auto;
  }
  .number { text-align: right; }
  .failed { color: ${palette.fail}; background: ${palette.fail}14; }
  .aside { color: ${palette.muted}; font-style: italic; }
  .signatures { display: flex; gap: 16px; padding-top: 44px; page-break-inside: avoid; }
  .signatures p { flex: 1; border-top: 1px solid ${palette.ink}; }
  .signatures p:nth-child(odd) { flex: 3; }`;
