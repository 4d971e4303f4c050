import { type Mix, type Pin, type ReviewedTest, type UnitSystem } from "@tackline/rules";
import { t } from "../i18n";
import { dotted, measureLabel, numberLabel, percentLabel } from "./numberLabels";

/** `min 92.0 %`, or `92.0–97.0 %`. */
export function limitsLabel(min: number, max: number | null = null): string {
  return max === null
    ? t("test.atLeast", { min: percentLabel(min) })
    : t("test.between", { min: numberLabel(min, 1, 2), max: percentLabel(max) });
}

export function mixDetail(mix: Mix, units: UnitSystem): string {
  return [
    dotted(t(`mix.material.${mix.material}`), measureLabel(mix.targetDensity, "density", units)),
    dotted(
      t("mix.matLimits", { limits: limitsLabel(mix.matMinPct, mix.maxPct) }),
      t("mix.jointLimits", { limits: limitsLabel(mix.jointMinPct, mix.maxPct) }),
    ),
  ].join("\n");
}

/** `15`, or `C-4`. */
export function testNumber({ gauge, core }: Pin): string {
  return String(gauge?.testNo ?? core?.coreId ?? "");
}

/** Two authors can have used one number, so another author's test carries their name. */
export function referenceLabel(other: Pin, from: Pin, names: Record<string, string>): string {
  const author = other.createdBy === from.createdBy ? undefined : names[other.createdBy];
  return author ? `${testNumber(other)} (${author})` : testNumber(other);
}

/** `retest of 15`, for a test that is one. */
export function retestOfLabel(
  { pin, test, earlier }: ReviewedTest,
  names: Record<string, string>,
): string | undefined {
  const repeated = earlier.find(({ id }) => id === test.retestOf) ?? earlier.at(-1);
  return repeated && t("retest.of", { name: referenceLabel(repeated, pin, names) });
}
