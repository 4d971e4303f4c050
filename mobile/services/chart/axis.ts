export interface Axis {
  ticks: number[];
  /** Where a value lies in the picture. */
  at(value: number): number;
}

interface Extent {
  /** Where the lowest and the highest end lie in the picture. */
  from: number;
  to: number;
  /** The least room between two ticks, in the picture. */
  tickGap: number;
  /** The least room beyond the outermost values, in their own unit. */
  margin: number;
}

/** 1, 2 or 5 times a power of ten. */
function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
}

export function axisFor(values: number[], { from, to, tickGap, margin }: Extent): Axis {
  const lowest = values.reduce((a, b) => Math.min(a, b));
  const highest = values.reduce((a, b) => Math.max(a, b));
  const room = Math.max(margin, (highest - lowest) / 25);
  const [low, high] = [lowest - room, highest + room];
  const scale = (to - from) / (high - low);

  const step = roundStep(Math.max(1, tickGap / Math.abs(scale)));
  const ticks: number[] = [];
  for (let tick = Math.ceil(low / step) * step; tick <= high; tick += step) ticks.push(tick);
  return { ticks, at: (value) => Number((from + (value - low) * scale).toFixed(1)) };
}
