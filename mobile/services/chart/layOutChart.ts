import { formatStation, type ReviewedTest, type Stationing } from "@tackline/rules";
import { axisFor } from "./axis";

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

export type MarkKind = "rollingCheck" | "gauge" | "core" | "joint" | "fail";

export interface Mark {
  pinId: string;
  kind: MarkKind;
  x: number;
  y: number;
}

export interface Chart extends ChartSize {
  plot: { left: number; right: number; top: number; bottom: number };
  /** Where a test passes under every limit in the chart. */
  band: { top: number; bottom: number };
  limits: { percent: number; y: number }[];
  percentTicks: { percent: number; y: number }[];
  stationTicks: { text: string; x: number }[];
  marks: Mark[];
}

function kindOf({ pin, test, standing }: ReviewedTest): MarkKind {
  if (standing === "rollingCheck") return standing;
  if (test.result === "fail") return "fail";
  // A joint has a minimum of its own, so it can pass below the line that the mat must reach.
  if (test.area === "joint") return "joint";
  return pin.core ? "core" : "gauge";
}

/** Compaction by today's stations. Null when no test has both a result and a station. */
export function layOutChart(
  tests: ReviewedTest[],
  stationing: Stationing,
  size: ChartSize,
): Chart | null {
  const points = tests.flatMap((entry) => {
    const percent = entry.test.compactionPct;
    const station = stationing.locate(entry.pin)?.station;
    return percent === null || station === undefined ? [] : [{ entry, percent, station }];
  });
  if (points.length === 0) return null;

  const minimums = [...new Set(points.map(({ entry }) => entry.test.specMinPct))];
  const maximums = [...new Set(points.flatMap(({ entry }) => entry.test.specMaxPct ?? []))];
  const limits = [...minimums, ...maximums];

  const em = size.fontSize;
  const plot = {
    left: 2.2 * em,
    right: size.width - 2.8 * em,
    top: em / 2,
    bottom: size.height - 1.8 * em,
  };
  const x = axisFor(
    points.map(({ station }) => station),
    { from: plot.left, to: plot.right, tickGap: 4.2 * em, margin: 10 },
  );
  const y = axisFor([...points.map(({ percent }) => percent), ...limits], {
    from: plot.bottom,
    to: plot.top,
    tickGap: 1.4 * em,
    margin: 1,
  });

  return {
    ...size,
    plot,
    band: {
      top: Math.max(plot.top, ...maximums.map(y.at)),
      bottom: Math.min(...minimums.map(y.at)),
    },
    limits: limits.map((percent) => ({ percent, y: y.at(percent) })),
    percentTicks: y.ticks.map((percent) => ({ percent, y: y.at(percent) })),
    stationTicks: x.ticks.map((station) => ({
      text: formatStation(station, stationing.unit, 0),
      x: x.at(station),
    })),
    marks: points.map(({ entry, percent, station }) => ({
      pinId: entry.pin.id,
      kind: kindOf(entry),
      x: x.at(station),
      y: y.at(percent),
    })),
  };
}

/** Marks lie closer together than a finger is wide, so a tap means the nearest within `reach`. */
export function markNear(chart: Chart, x: number, y: number, reach: number): Mark | undefined {
  const distanceTo = (mark: Mark): number => Math.hypot(mark.x - x, mark.y - y);
  const inReach = chart.marks.filter((mark) => distanceTo(mark) <= reach);
  return inReach.sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}
