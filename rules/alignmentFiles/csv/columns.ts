import { AlignmentFileError } from "../AlignmentFileError";
import { isNumeric, type TableRow } from "./table";

export interface PointCells {
  row: number;
  /** Null when the table has only coordinates. */
  station: string | null;
  lat: string;
  lon: string;
}

interface Columns {
  station: number;
  lat: number;
  lon: number;
}

const NO_COLUMN = -1;
const UNHEADED: Columns = { station: 0, lat: 1, lon: 2 };

// The likeliest meaning comes first: an export may hold both Latitude and Northing.
const HEADINGS: Record<keyof Columns, RegExp[]> = {
  station: [
    /^(sta|stn|station(s|ing)?|cha[iî]nage|estaci[oó]n|progresiva|estaca|pikieta.*|kilometra.*|пікет.*)$/,
    /^(ch|pk|km|пк|км|dist|distance|measure)$/,
  ],
  lat: [/^(lat|latitude?|szeroko.*|широта)$/, /^(y|northing|north)$/],
  lon: [/^(lon|long|lng|longitude?|d.ugo.*|довгота)$/, /^(x|easting|east)$/],
};

function columnHeaded(cells: string[], patterns: RegExp[]): number {
  const headings = cells.map((cell) => cell.toLowerCase().split(/[\s_.,:#()[\]/-]+/));
  const found = patterns.map((pattern) =>
    headings.findIndex((words) => words.some((word) => pattern.test(word))),
  );
  return found.find((column) => column !== NO_COLUMN) ?? NO_COLUMN;
}

function columnsNamedBy({ cells }: TableRow): Columns | null {
  const lat = columnHeaded(cells, HEADINGS.lat);
  const lon = columnHeaded(cells, HEADINGS.lon);
  if (lat === NO_COLUMN || lon === NO_COLUMN || lat === lon) return null;
  return { station: columnHeaded(cells, HEADINGS.station), lat, lon };
}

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

/** Picks out the three columns, and leaves titles, blank rows and footnotes behind. */
export function pointCellsOf(table: TableRow[]): PointCells[] {
  const header = table.find(columnsNamedBy);
  const { lat, lon, station: headedStation } = (header && columnsNamedBy(header)) ?? UNHEADED;
  const rows = table
    .slice(header?.row ?? 0)
    .filter((row) => hasNumberIn(row, [headedStation, lat, lon]));
  if (!rows[0]) return [];

  const station = headedStation === NO_COLUMN ? unheadedStationColumn(rows[0]) : headedStation;
  return rows.map(({ row, cells }) => ({
    row,
    station: station === NO_COLUMN ? null : (cells[station] ?? ""),
    lat: cells[lat] ?? "",
    lon: cells[lon] ?? "",
  }));
}
