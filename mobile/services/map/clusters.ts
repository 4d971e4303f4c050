import { RADIANS_PER_DEGREE, type LatLon } from "@tackline/rules";
import Supercluster from "supercluster";
import { TOUCH_SIZE } from "../../constants/theme";
import type { Grid, PinCell } from "../pinService";
import { drawnBounds, type Viewport } from "./region";

// With the station labels and the user's own dot, a map then has at most 150 markers.
const MOST_CLUSTERS = 100;

// In points on the screen.
const TILE_SIZE = 256;
const CELL_SIZE = TOUCH_SIZE / 2;

const CLOSEST_ZOOM = 22;
const WHOLE_WORLD: [number, number, number, number] = [-180, -90, 180, 90];

function zoomOf({ region, size }: Viewport): number {
  const zoom = Math.log2((360 * size.width) / (TILE_SIZE * region.lonSpan));
  return Math.min(Math.max(zoom, 0), CLOSEST_ZOOM);
}

/** Fixed to the earth at each zoom level, so that a pan does not regroup the pins. */
export function gridOver(viewport: Viewport): Grid {
  const lonStep = (360 * CELL_SIZE) / (TILE_SIZE * 2 ** Math.round(zoomOf(viewport)));
  const latStep = lonStep * Math.cos(Math.trunc(viewport.region.lat) * RADIANS_PER_DEGREE);
  return { view: drawnBounds(viewport.region), latStep, lonStep };
}

function absorb(cluster: PinCell, cell: PinCell): void {
  const share = cell.count / (cluster.count + cell.count);
  cluster.lat += (cell.lat - cluster.lat) * share;
  cluster.lon += (cell.lon - cluster.lon) * share;
  cluster.south = Math.min(cluster.south, cell.south);
  cluster.north = Math.max(cluster.north, cell.north);
  cluster.west = Math.min(cluster.west, cell.west);
  cluster.east = Math.max(cluster.east, cell.east);
  cluster.count += cell.count;
  cluster.failed += cell.failed;
  cluster.pending += cell.pending;
  cluster.pin = null;
}

function pointAt({ lat, lon }: LatLon): { type: "Point"; coordinates: number[] } {
  return { type: "Point", coordinates: [lon, lat] };
}

/**
 * Each cell in turn takes in its free neighbours. Taken in order along a road, a new first cell
 * would regroup all the rest on every pan. This order is haphazard, but the same in every view.
 */
function scattered(cells: PinCell[]): PinCell[] {
  return cells
    .map((cell) => ({ cell, turn: Math.sin(1e9 * cell.south * cell.west) }))
    .sort((a, b) => a.turn - b.turn)
    .map(({ cell }) => cell);
}

/** Joins cells that a gloved finger could not tell apart, and more while there are too many to draw. */
export function clusterCells(
  cells: PinCell[],
  viewport: Viewport,
  radius: number = TOUCH_SIZE,
): PinCell[] {
  const zoom = zoomOf(viewport);
  const level = Math.round(zoom);
  const clusters = new Supercluster<PinCell, PinCell>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE,
    radius: radius * 2 ** (level - zoom),
    map: (cell) => ({ ...cell }),
    reduce: absorb,
  })
    .load(
      scattered(cells).map((cell) => ({
        type: "Feature",
        geometry: pointAt(cell),
        properties: cell,
      })),
    )
    .getClusters(WHOLE_WORLD, level);

  if (clusters.length > MOST_CLUSTERS) return clusterCells(cells, viewport, radius * 1.5);
  return clusters.map((feature) => feature.properties);
}
