import {
  formatStation,
  isWithin,
  METRES_PER_DEGREE,
  metresPer,
  sketchAside,
  travel,
  type Equation,
  type Heading,
  type LatLon,
  type Stationing,
  type StationUnit,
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
const EQUATION_REACH = 68;
const EQUATION_SPACING = 160;
export const LABEL_HEIGHT = 26;
const FINEST_DETAIL = 4;

function spacedOut<Point extends LatLon>(points: Point[], metres: number): Point[] {
  const degrees = metres / METRES_PER_DEGREE;
  const kept: Point[] = [];
  for (const point of points) {
    const last = kept[kept.length - 1];
    const isApart =
      !last || Math.abs(point.lat - last.lat) + Math.abs(point.lon - last.lon) > degrees;
    if (isApart) kept.push(point);
  }
  return kept;
}

function thinned(points: LatLon[], metres: number): LatLon[] {
  return [...spacedOut(points.slice(0, -1), metres), ...points.slice(-1)];
}

/** A label is wider than it is tall, so it stands further off a road that runs up the screen. */
function labelReach(azimuth: number): number {
  const isLevel = Math.abs(Math.abs(azimuth) - 90) < 15;
  return isLevel ? LABEL_REACH.level : LABEL_REACH.upright;
}

function crossLine(key: string, at: Heading, color: string, scale: number): MapLine {
  const points = [sketchAside(at, -TICK_REACH * scale), sketchAside(at, TICK_REACH * scale)];
  return { key: `${key} ${at.lat} ${at.lon}`, points, color, width: 3 };
}

export function stationLabel(label: string, at: LatLon, point: LatLon): MapMarker {
  return { kind: "station", key: `station ${label} ${at.lat} ${at.lon}`, point, label };
}

export function raised(point: LatLon, metres: number): LatLon {
  return travel(point, { metres, azimuth: 0 });
}

/** Both stations, one over the other, across the road from the ticks' labels. */
function equationLabels(
  equation: Equation & Heading,
  unit: StationUnit,
  scale: number,
): MapMarker[] {
  const middle = sketchAside(equation, EQUATION_REACH * scale);
  const half = (LABEL_HEIGHT / 2) * scale;
  return [
    stationLabel(formatStation(equation.back, unit), equation, raised(middle, half)),
    stationLabel(`=${formatStation(equation.ahead, unit)}`, equation, raised(middle, -half)),
  ];
}

/** The part of the alignment that is in view, with its ticks, its equations and their labels. */
export function alignmentOverlay(stationing: Stationing, viewport: Viewport): Overlay {
  const view = drawnBounds(viewport.region);
  // A pan north or south changes the scale by a hair, which would redraw every tick and label.
  const scale = Number(metresPerPoint(viewport).toPrecision(2));
  const interval = TICK_INTERVALS.find(
    (units) => units * metresPer[stationing.unit] >= TICK_SPACING * scale,
  );
  const inView = interval ? stationing.ticksWithin(view, interval) : [];
  const ticks = inView.filter((_, index) => index % Math.ceil(inView.length / MOST_TICKS) === 0);
  const equations = spacedOut(
    stationing.equations.filter((equation) => isWithin(equation, view)),
    EQUATION_SPACING * scale,
  );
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
      ...ticks.map((tick) => crossLine(`tick ${tick.station}`, tick, palette.ink, scale)),
      ...equations.map((equation) =>
        crossLine(`equation ${equation.back}`, equation, palette.action, scale),
      ),
    ],
    markers: [
      ...ticks.map((tick) =>
        stationLabel(
          formatStation(tick.station, stationing.unit, 0),
          tick,
          sketchAside(tick, -labelReach(tick.azimuth) * scale),
        ),
      ),
      ...equations.flatMap((equation) => equationLabels(equation, stationing.unit, scale)),
    ],
  };
}
