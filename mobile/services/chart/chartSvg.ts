import { palette } from "../../constants/theme";
import { numberLabel } from "../labels/numberLabels";
import { markup, type Markup } from "../markup";
import type { Chart, Mark, MarkKind } from "./layOutChart";

function circle({ x, y }: Mark, r: number): string {
  return `M${x - r} ${y} a${r} ${r} 0 1 0 ${2 * r} 0 a${r} ${r} 0 1 0 ${-2 * r} 0`;
}

function diamond({ x, y }: Mark, r: number): string {
  const reach = 1.5 * r;
  return `M${x - reach} ${y} L${x} ${y - reach} L${x + reach} ${y} L${x} ${y + reach} Z`;
}

function triangle({ x, y }: Mark, r: number): string {
  const reach = 1.25 * r;
  return `M${x - reach} ${y + r} L${x} ${y - reach} L${x + reach} ${y + r} Z`;
}

function cross({ x, y }: Mark, r: number): string {
  return `M${x - r} ${y - r} L${x + r} ${y + r} M${x - r} ${y + r} L${x + r} ${y - r}`;
}

/** In the order of drawing, so that nothing hides a failure. */
const LOOKS: { kind: MarkKind; shape: typeof circle; fill: string; stroke: string }[] = [
  { kind: "rollingCheck", shape: circle, fill: "none", stroke: palette.action },
  { kind: "gauge", shape: circle, fill: palette.pass, stroke: "none" },
  { kind: "joint", shape: triangle, fill: palette.pass, stroke: "none" },
  { kind: "core", shape: diamond, fill: palette.core, stroke: "none" },
  { kind: "fail", shape: cross, fill: "none", stroke: palette.fail },
];

/** One path for each kind, so that a phone draws few views however many tests there are. */
function marksOf({ marks, fontSize }: Chart): Markup[] {
  const radius = Math.round(fontSize / 3.5);
  return LOOKS.flatMap(({ kind, shape, fill, stroke }) => {
    const shapes = marks.filter((mark) => mark.kind === kind).map((mark) => shape(mark, radius));
    if (shapes.length === 0) return [];
    return markup`<path d="${shapes.join(" ")}" fill="${fill}" stroke="${stroke}" stroke-width="${radius / 2}"/>`;
  });
}

function axesOf({ plot, percentTicks, stationTicks, fontSize: em }: Chart): Markup[] {
  const percents = percentTicks.map(
    ({ percent, y }) => markup`
      <path d="M${plot.left} ${y} H${plot.right}" stroke="${palette.rule}" stroke-width="0.5"/>
      <text x="${plot.left - em / 3}" y="${y + em / 3}" text-anchor="end">${percent}</text>`,
  );
  const stations = stationTicks.map(
    ({ text, x }) => markup`
      <path d="M${x} ${plot.bottom} v${em / 3}" stroke="${palette.outline}"/>
      <text x="${x}" y="${plot.bottom + 1.4 * em}" text-anchor="middle">${text}</text>`,
  );
  const baseline = markup`<path d="M${plot.left} ${plot.bottom} H${plot.right}" stroke="${palette.outline}"/>`;
  return [...percents, ...stations, baseline];
}

function limitsOf({ plot, limits, fontSize: em }: Chart): Markup[] {
  return limits.map(({ percent, y }, index) => {
    const isCrowded = limits.slice(0, index).some((other) => Math.abs(other.y - y) < em);
    return markup`
      <path d="M${plot.left} ${y} H${plot.right}"
        stroke="${palette.fail}" stroke-width="${em / 10}" stroke-dasharray="5 4"/>
      <text x="${plot.right + em / 4}" y="${y + em / 3}"
        fill="${palette.fail}">${isCrowded ? "" : numberLabel(percent, 1, 2)}</text>`;
  });
}

/** The one picture that both the Tests screen and the report show. */
export function chartSvg(chart: Chart): Markup {
  const { width, height, fontSize, plot, band } = chart;
  return markup`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <rect x="${plot.left}" y="${band.top}" width="${plot.right - plot.left}"
      height="${Math.max(0, band.bottom - band.top)}" fill="${palette.pass}" fill-opacity="0.1"/>
    <g font-family="sans-serif" font-size="${fontSize}" fill="${palette.muted}">
      ${axesOf(chart)}${limitsOf(chart)}
    </g>
    ${marksOf(chart)}
  </svg>`;
}
