import { t } from "../i18n";
import type { FilterName } from "../testFilterService";
import { shortShiftName } from "./shiftLabels";

/** `Lot 3`, or without a value `All lots`. */
export function filterLabel(name: FilterName, value: string | undefined): string {
  if (value === undefined) return t(`tests.all.${name}`);
  if (name === "day") return shortShiftName(value);
  return name === "lot" ? t("tests.lot", { lot: value }) : t("tests.lift", { lift: value });
}
