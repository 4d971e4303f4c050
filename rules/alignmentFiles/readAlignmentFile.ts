import type { LatLon } from "../stationing/geodesy";
import { stationByDistance, type Vertex } from "../stationing/vertices";
import type { StationUnit } from "../units";
import { AlignmentFileError } from "./AlignmentFileError";
import type { FileAlignment, FileContents, GridLine, StationedLine } from "./contents";
import type { RankedSystem } from "./grids/rankSystems";
import type { CoordinateSystem } from "./grids/zones";

export type {
  DrawnLine,
  FileAlignment,
  FileContents,
  GridLine,
  StatedSystem,
  StationedLine,
} from "./contents";
export type { RankedSystem } from "./grids/rankSystems";
export { searchSystems } from "./grids/searchSystems";
export type { CoordinateSystem } from "./grids/zones";
export { checkAlignmentFileSize } from "./sizes";

export interface AlignmentFile {
  name: string;
  bytes: Uint8Array;
}

export interface ReadOptions {
  unit: StationUnit;
  /** For a LandXML file that states no coordinate system. */
  epsg?: number;
  /** For a file that holds several. */
  alignmentName?: string;
}

const NAMES_IN_A_MESSAGE = 10;

// The parsers, proj4 and the table of zones are imported on first use, to keep the app's start quick.

/** A file's alignments, of which there is at least one, and the coordinate system that it states. */
export async function listAlignments(file: AlignmentFile): Promise<FileContents> {
  const { readContents } = await import("./readContents");
  return readContents(file);
}

export async function placeGridLine(line: GridLine, epsg: number): Promise<StationedLine> {
  const { placeLine } = await import("./grids/placeLine");
  return placeLine(line, epsg);
}

/** The system that a file states, if the line does lie in its area. */
export async function confirmSystem(
  line: GridLine,
  epsg: number,
): Promise<CoordinateSystem | null> {
  const { systemHolding } = await import("./grids/rankSystems");
  return systemHolding(line, epsg);
}

/** Every coordinate system, led by those that put the line nearest to one of the landmarks. */
export async function listCoordinateSystems(
  line: GridLine,
  landmarks: LatLon[],
): Promise<RankedSystem[]> {
  const { rankSystems } = await import("./grids/rankSystems");
  return rankSystems(line, landmarks);
}

function chooseAlignment(alignments: FileAlignment[], wanted?: string): FileAlignment {
  const [chosen, another] = wanted ? alignments.filter(({ name }) => name === wanted) : alignments;
  if (!chosen) throw new AlignmentFileError({ code: "noSuchAlignment", value: wanted ?? "" });
  if (another) {
    const names = alignments.slice(0, NAMES_IN_A_MESSAGE).map(({ name }) => name);
    throw new AlignmentFileError({ code: "severalAlignments", names: names.join(", ") });
  }
  return chosen;
}

/** Rejects with an AlignmentFileError when the file cannot be used. */
export async function readAlignmentFile(
  file: AlignmentFile,
  { unit, epsg, alignmentName }: ReadOptions,
): Promise<Vertex[]> {
  const { alignments, statedSystem } = await listAlignments(file);
  const line = chooseAlignment(alignments, alignmentName).read(unit);
  if (line.kind === "drawn") return stationByDistance(line.points, 0, unit);
  if (line.kind === "stationed") return line.vertices;

  // Converted stations would match no stake.
  if (line.unit !== unit) {
    throw new AlignmentFileError({ code: unit === "ft" ? "stationsFitMetres" : "stationsFitFeet" });
  }
  const system = statedSystem?.epsg ?? epsg;
  if (!system) throw new AlignmentFileError({ code: "needsCoordinateSystem" });
  return (await placeGridLine(line, system)).vertices;
}
