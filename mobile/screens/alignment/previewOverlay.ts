import {
  courseBetween,
  formatStation,
  type Stationing,
  type StationUnit,
  type Vertex,
} from "@tackline/rules";
import {
  alignmentOverlay,
  LABEL_HEIGHT,
  raised,
  stationLabel,
  type Overlay,
} from "../../services/map/alignmentOverlay";
import { metresPerPoint, type Viewport } from "../../services/map/region";
import type { MapMarker } from "../../types/map";

// In points on the screen.
const CLEARANCE = 76;

/** The first and last station in full, over the upper end and under the lower. */
function endLabels(vertices: Vertex[], unit: StationUnit, viewport: Viewport): MapMarker[] {
  const [first, last] = [vertices[0], vertices.at(-1)];
  if (!first || !last) return [];
  const rise = LABEL_HEIGHT * metresPerPoint(viewport) * (first.lat > last.lat ? 1 : -1);
  return [
    stationLabel(formatStation(first.station, unit), first, raised(first, rise)),
    stationLabel(formatStation(last.station, unit), last, raised(last, -rise)),
  ];
}

/** A line that is about to be saved. Other labels give way to those of its two ends. */
export function previewOverlay(
  vertices: Vertex[],
  stationing: Stationing,
  viewport: Viewport,
): Overlay {
  const { lines, markers } = alignmentOverlay(stationing, viewport);
  const ends = endLabels(vertices, stationing.unit, viewport);
  const clearance = CLEARANCE * metresPerPoint(viewport);
  const clear = markers.filter(({ point }) =>
    ends.every((end) => courseBetween(point, end.point).metres > clearance),
  );
  return { lines, markers: [...clear, ...ends] };
}
