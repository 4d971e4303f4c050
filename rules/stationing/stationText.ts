import { parseDecimal } from "../numbers";
import type { StationUnit } from "../units";

/** `13+50.00` in feet, `3+450.500` in metres. */
const NOTATION: Record<StationUnit, { digits: number; decimals: number }> = {
  ft: { digits: 2, decimals: 2 },
  m: { digits: 3, decimals: 3 },
};

const PREFIX = /^(station|sta|chainage|ch|est|pk|km|пк|км)[.:]?/i;
const PLUS_FORM = /^([-−–]?)(\d+)\+(\d[\d.,]*)$/;

export function formatStation(
  station: number,
  unit: StationUnit,
  decimals: number = NOTATION[unit].decimals,
): string {
  const afterPlus = NOTATION[unit].digits + (decimals > 0 ? decimals + 1 : 0);
  const figures = Math.abs(station)
    .toFixed(decimals)
    .padStart(afterPlus + 1, "0");
  const sign = station < 0 && Number(figures) > 0 ? "-" : "";
  return `${sign}${figures.slice(0, -afterPlus)}+${figures.slice(-afterPlus)}`;
}

/** Understands `12+50`, `1250`, `sta 12+50.5` and `12+50,5`. */
export function parseStation(text: string, unit: StationUnit): number | null {
  const bare = text.replace(/\s/g, "").replace(PREFIX, "");
  const [, minus, whole, rest] = PLUS_FORM.exec(bare) ?? [];
  if (rest === undefined) return parseDecimal(bare);

  const stationLength = 10 ** NOTATION[unit].digits;
  const remainder = parseDecimal(rest);
  if (remainder === null || remainder >= stationLength) return null;
  const station = Number(whole) * stationLength + remainder;
  return minus ? -station : station;
}
