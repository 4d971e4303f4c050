import {
  formatStation,
  parseDecimal,
  parseStation,
  toStoredUnit,
  type Quantity,
  type StationUnit,
  type UnitSystem,
} from "@tackline/rules";
import type * as z from "zod";
import { t } from "./i18n";
import { measureText, numberLabel, unitLabel } from "./labels/numberLabels";

/** How a field's text becomes its stored value, and back. The rules for the value are in its schema. */
export type FieldSpec =
  | { type: "text" }
  | { type: "count" }
  | { type: "decimal"; decimals: number; unit?: string }
  | { type: "measure"; quantity: Quantity }
  | { type: "station"; unit: StationUnit };

export const TEXT: FieldSpec = { type: "text" };
export const COUNT: FieldSpec = { type: "count" };
export const PERCENT: FieldSpec = { type: "decimal", decimals: 1, unit: "%" };
export const DENSITY: FieldSpec = { type: "measure", quantity: "density" };
export const LENGTH: FieldSpec = { type: "measure", quantity: "length" };

const EXAMPLE_STATION = 1250;

export function unitOfField(field: FieldSpec, units: UnitSystem): string | undefined {
  if (field.type === "measure") return unitLabel(field.quantity, units);
  return field.type === "decimal" ? field.unit : undefined;
}

export function textOfValue(field: FieldSpec, value: unknown, units: UnitSystem): string {
  if (typeof value !== "number") return typeof value === "string" ? value : "";
  if (field.type === "measure") return measureText(value, field.quantity, units);
  if (field.type === "station") return formatStation(value, field.unit);
  return field.type === "decimal"
    ? numberLabel(value, field.decimals, field.decimals + 2)
    : String(value);
}

/** A blank number is null, and an unreadable one is NaN. */
export function valueOfText(
  field: FieldSpec,
  text: string,
  units: UnitSystem,
): string | number | null {
  if (field.type === "text") return text;
  if (text.trim() === "") return null;
  const number = field.type === "station" ? parseStation(text, field.unit) : parseDecimal(text);
  if (number === null || !Number.isFinite(number)) return NaN;
  return field.type === "measure" ? toStoredUnit(number, field.quantity, units) : number;
}

function limitLabel(field: FieldSpec, limit: number | bigint, units: UnitSystem): string {
  const value = textOfValue(field, Number(limit), units);
  const unit = unitOfField(field, units);
  return unit ? t("units.withUnit", { value, unit }) : value;
}

/** Says what is wrong with a value, with any limit in the user's units. */
export function issueLabel(
  issue: z.core.$ZodIssue,
  field: FieldSpec,
  value: unknown,
  units: UnitSystem,
): string {
  // Our own rules carry the name of their message.
  if (issue.code === "custom") return t(`rule.${issue.message}`, t("invalid.value"));
  if (value === null || String(value).trim() === "") return t("invalid.required");
  if (issue.code === "too_small") {
    if (field.type === "text") return t("invalid.tooShort", { limit: issue.minimum });
    return t("invalid.atLeast", { limit: limitLabel(field, issue.minimum, units) });
  }
  if (issue.code === "too_big") {
    if (field.type === "text") return t("invalid.tooLong", { limit: issue.maximum });
    return t("invalid.atMost", { limit: limitLabel(field, issue.maximum, units) });
  }
  if (issue.code === "invalid_format" && issue.format === "email") return t("invalid.email");
  if (field.type === "station")
    return t("invalid.station", { example: formatStation(EXAMPLE_STATION, field.unit, 0) });
  if (field.type === "count") return t("invalid.wholeNumber");
  return field.type === "text" ? t("invalid.value") : t("invalid.number");
}
