import type { LotFigures } from "@tackline/rules";
import type { Fact } from "../../types/fact";
import { t } from "../i18n";
import { dotted, numberLabel } from "./numberLabels";
import { BLANK, orBlank } from "./pinLabels";
import { limitsLabel } from "./testLabels";

/** `Lot 3 · Gauge · Mat` */
export function lotPartLabel({ lot, type, area }: LotFigures): string {
  return dotted(t("tests.lot", { lot }), t(`pin.type.${type}`), t(`test.area.${area}`));
}

function hundredthsLabel(percent: number): string {
  return t("units.withUnit", { value: numberLabel(percent, 2), unit: "%" });
}

export function lotFacts({ compaction, ...figures }: LotFigures): Fact[] {
  return [
    { label: t("lots.count"), value: String(figures.count) },
    { label: t("lots.replaced"), value: String(figures.replaced) },
    { label: t("lots.mean"), value: orBlank(compaction?.mean ?? null, hundredthsLabel) },
    { label: t("lots.deviation"), value: orBlank(compaction?.deviation ?? null, hundredthsLabel) },
    {
      label: t("lots.range"),
      value: compaction ? limitsLabel(compaction.lowest, compaction.highest) : BLANK,
    },
    { label: t("lots.limits"), value: limitsLabel(figures.specMinPct, figures.specMaxPct) },
  ];
}

export function pwlLabel({ pwl }: LotFigures): string {
  return pwl === null ? t("lots.tooFew") : String(pwl);
}
