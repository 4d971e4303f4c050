import type { LatLon } from "../../stationing/geodesy";
import { parseStation } from "../../stationing/stationText";
import type { StationUnit } from "../../units";
import { AlignmentFileError } from "../AlignmentFileError";
import type { DrawnLine, FileContents, StationedLine } from "../contents";
import { drawnLine } from "../drawings/drawnLines";
import { checkPointCount } from "../sizes";
import { checkStations, type RowVertex } from "./checkStations";
import { pointCellsOf, type PointCells } from "./columns";
import { parseDegrees } from "./degrees";
import { readTable } from "./table";

const THOUSANDS = /^-?(\d{4,}|\d{1,3}([., ]\d{3})+)([.,]\d+)?$/;

function readPlace(cells: PointCells): LatLon {
  const { row } = cells;
  const lat = /[EW]$|^[EW]/i.test(cells.lat) ? null : parseDegrees(cells.lat);
  const lon = parseDegrees(cells.lon);
  if (lat === null || Math.abs(lat) > 90) {
    const isGrid = THOUSANDS.test(cells.lat) && THOUSANDS.test(cells.lon);
    throw new AlignmentFileError(
      isGrid
        ? { code: "northingsAndEastings", row }
        : { code: "badLatitude", row, value: cells.lat },
    );
  }
  if (lon === null || Math.abs(lon) > 180)
    throw new AlignmentFileError({ code: "badLongitude", row, value: cells.lon });
  return { lat, lon };
}

function readVertices(rows: PointCells[]): RowVertex[] {
  // The coordinates show which mark is the decimal one, and so what `1,200` means.
  const grouping = rows.some(({ lat }) => lat.includes(",")) ? /\.(?=\d{3}\b)/g : /,(?=\d{3}\b)/g;
  const notation = rows.some(({ station }) => /\+\s*\d{3}/.test(station ?? "")) ? "m" : "ft";

  return rows.map((cells) => {
    const value = cells.station ?? "";
    const figures = value.replace(/\s*(ft|m|')$/i, "");
    const station = parseStation(
      figures.includes("+") ? figures : figures.replace(grouping, ""),
      notation,
    );
    if (station === null)
      throw new AlignmentFileError({ code: "badStation", row: cells.row, value });
    return { ...readPlace(cells), station, row: cells.row };
  });
}

function readLine(rows: PointCells[], unit: StationUnit): StationedLine | DrawnLine {
  const hasStations = rows.some(({ station }) => station !== null);
  return hasStations
    ? { kind: "stationed", unit, vertices: checkStations(readVertices(rows), unit) }
    : drawnLine(rows.map(readPlace));
}

export function readCsv(text: string): FileContents {
  const rows = pointCellsOf(readTable(text));
  checkPointCount(rows.length);
  return {
    alignments: [{ name: "", metres: null, read: (unit) => readLine(rows, unit) }],
    statedSystem: null,
  };
}
