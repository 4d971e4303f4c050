import { fromStoredUnit, type Quantity, type UnitSystem } from "@tackline/rules";
import { i18n, t } from "../i18n";

// Making a formatter is slow on Hermes, and the readout formats on every frame.
const formatters = new Map<string, Intl.NumberFormat>();

/** No system has number formats for Haitian Creole. Haiti writes numbers as France does. */
function numberLocale(): string {
  return i18n.language === "ht" ? "fr" : i18n.language;
}

export function numberLabel(
  value: number,
  fewestDecimals: number,
  mostDecimals: number = fewestDecimals,
): string {
  const key = `${i18n.language} ${fewestDecimals} ${mostDecimals}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(numberLocale(), {
      minimumFractionDigits: fewestDecimals,
      maximumFractionDigits: mostDecimals,
      useGrouping: false,
    });
  formatters.set(key, formatter);
  return formatter.format(value);
}

export function percentLabel(value: number): string {
  return t("units.withUnit", { value: numberLabel(value, 1, 2), unit: "%" });
}

export function unitLabel(quantity: Quantity, system: UnitSystem): string {
  return t(`units.${quantity}.${system}`);
}

/** A stored density or length in the user's units, without the unit. */
export function measureText(stored: number, quantity: Quantity, system: UnitSystem): string {
  const isPcf = quantity === "density" && system === "us";
  return numberLabel(
    fromStoredUnit(stored, quantity, system),
    isPcf ? 1 : 0,
    system === "us" ? 3 : 1,
  );
}

export function measureLabel(stored: number, quantity: Quantity, system: UnitSystem): string {
  return t("units.withUnit", {
    value: measureText(stored, quantity, system),
    unit: unitLabel(quantity, system),
  });
}

/** Parts of one line, with the empty ones left out. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Keeps words on one line. */
export function unbroken(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

export function sizeLabel(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000
    ? t("units.kilobytes", { value: kilobytes })
    : t("units.megabytes", { value: numberLabel(kilobytes / 1024, 0, 1) });
}

export function countLabel(count: number): string {
  return count > 99 ? "99+" : String(count);
}
