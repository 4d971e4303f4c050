import Big from "big.js";

export const stationUnits = ["ft", "m"] as const;
export type StationUnit = (typeof stationUnits)[number];

export const metresPer: Record<StationUnit, number> = { ft: 0.3048, m: 1 };

/** Records hold pcf and inches, whichever system their author works in. */
export type UnitSystem = "us" | "metric";
export type Quantity = "density" | "length";

// A short factor converts without remainder, so the ratio of two densities,
// and with it pass or fail, is the same in both systems.
const PCF_PER_KG_M3 = 0.06242796;
const MM_PER_INCH = 25.4;

export function toStoredUnit(value: number, quantity: Quantity, system: UnitSystem): number {
  if (system === "us") return value;
  return quantity === "density" ? Big(value).times(PCF_PER_KG_M3).toNumber() : value / MM_PER_INCH;
}

export function fromStoredUnit(value: number, quantity: Quantity, system: UnitSystem): number {
  if (system === "us") return value;
  return quantity === "density" ? Big(value).div(PCF_PER_KG_M3).toNumber() : value * MM_PER_INCH;
}
