import { AlignmentFileError } from "../AlignmentFileError";
import { columnsNamedBy, NO_COLUMN, type Columns } from "./headings";
import { isNumeric, type TableRow } from "./table";

export interface PointCells {
  row: number;
  /** Null when the table has only coordinates. */
  station: string | null;
  lat: string;
  lon: string;
}

const UNHEADED: Columns = { station: 0, lat: 1, lon: 2 };

const SUMMARY = /^((grand|sub)[ -]?)?(totals?|sum|suma|razem|разом|всього|average)\W*$/i;

/** A plus sign shows a station under any heading. Other numbers might be stations or not. */
function unheadedStationColumn({ cells }: TableRow): number {
  const withPlus = cells.findIndex((cell) => /\d\+\d/.test(cell) && isNumeric(cell));
  if (withPlus === NO_COLUMN && cells.filter(isNumeric).length > 2) {
    throw new AlignmentFileError({ code: "noStationColumn" });
  }
  return withPlus;
}

function hasNumberIn({ cells }: TableRow, columns: number[]): boolean {
  return columns.some((column) => isNumeric(cells[column] ?? ""));
}

/** Picks out the three columns, and leaves titles, blank rows, totals and footnotes behind. */
export function pointCellsOf(table: TableRow[]): PointCells[] {
  const header = table.find(columnsNamedBy);
  const { lat, lon, station: headedStation } = (header && columnsNamedBy(header)) ?? UNHEADED;
  const rows = table
    .slice(header?.row ?? 0)
    .filter((row) => hasNumberIn(row, [headedStation, lat, lon]))
    .filter(({ cells }) => !SUMMARY.test(cells[0] ?? ""));
  if (!rows[0]) throw new AlignmentFileError({ code: header ? "tooFewPoints" : "notATable" });

  const station = headedStation === NO_COLUMN ? unheadedStationColumn(rows[0]) : headedStation;
  return rows.map(({ row, cells }) => ({
    row,
    station: station === NO_COLUMN ? null : (cells[station] ?? ""),
    lat: cells[lat] ?? "",
    lon: cells[lon] ?? "",
  }));
}
