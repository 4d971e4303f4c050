import {
  formatStation,
  METRES_PER_DEGREE,
  metresPer,
  stepAside,
  type LatLon,
  type Stationing,
} from "@tackline/rules";
import { palette } from "../../constants/theme";
import type { MapLine, MapMarker } from "../../types/map";
import { drawnBounds, metresPerPoint, type Viewport } from "./region";

export interface Overlay {
  lines: MapLine[];
  markers: MapMarker[];
}

// Every 100 units, and sparser only where labels would run into each other.
const TICK_INTERVALS = [100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000, 100_000];
const MOST_TICKS = 30;

// In points on the screen.
const TICK_SPACING = 72;
const TICK_REACH = 11;
const LABEL_REACH = { upright: 50, level: 28 };
const FINEST_DETAIL = 4;

function thinned(points: LatLon[], metres: number): LatLon[] {
  const degrees = metres / METRES_PER_DEGREE;
  const kept: LatLon[] = [];
  for (const point of points) {
    const last = kept[kept.length - 1];
    const isApart =
      !last || Math.abs(point.lat - last.lat) + Math.abs(point.lon - last.lon) > degrees;
    if (isApart || point === points[points.length - 1]) kept.push(point);
  }
  return kept;
}

/** A label is wider than it is tall, so it stands further off a road that runs up the screen. */
function labelReach(azimuth: number): number {
  const isLevel = Math.abs(Math.abs(azimuth) - 90) < 15;
  return isLevel ? LABEL_REACH.level : LABEL_REACH.upright;
}

/** The part of the alignment that is in view, with its ticks and their labels. */
export function alignmentOverlay(stationing: Stationing, viewport: Viewport): Overlay {
  const view = drawnBounds(viewport.region);
  const scale = metresPerPoint(viewport);
  const interval = TICK_INTERVALS.find(
    (units) => units * metresPer[stationing.unit] >= TICK_SPACING * scale,
  );
  const inView = interval ? stationing.ticksWithin(view, interval) : [];
  const ticks = inView.filter((_, index) => index % Math.ceil(inView.length / MOST_TICKS) === 0);
  const stretches = stationing
    .stretchesWithin(view)
    .map((points) => thinned(points, FINEST_DETAIL * scale));

  return {
    lines: [
      ...stretches.map((points, index) => ({
        key: `edge ${index}`,
        points,
        color: palette.surface,
        width: 9,
      })),
      ...stretches.map((points, index) => ({
        key: `line ${index}`,
        points,
        color: palette.waiting,
        width: 5,
      })),
      ...ticks.map((tick) => ({
        key: `tick ${tick.station} ${tick.lat} ${tick.lon}`,
        points: [stepAside(tick, -TICK_REACH * scale), stepAside(tick, TICK_REACH * scale)],
        color: palette.ink,
        width: 3,
      })),
    ],
    markers: ticks.map((tick) => ({
      kind: "station",
      key: `station ${tick.station} ${tick.lat} ${tick.lon}`,
      point: stepAside(tick, -labelReach(tick.azimuth) * scale),
      label: formatStation(tick.station, stationing.unit, 0),
    })),
  };
}
