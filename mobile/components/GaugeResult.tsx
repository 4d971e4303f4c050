import { evaluateGauge, type GaugeNumbers, type UnitSystem } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { measureLabel } from "../services/labels/numberLabels";
import { dryDensityLabel } from "../services/labels/pinLabels";
import { CompactionCard } from "./CompactionCard";

interface Props {
  /** Undefined until the form holds enough to judge. */
  numbers: (GaugeNumbers & { rollingCheck: boolean }) | undefined;
  units: UnitSystem;
}

export function GaugeResult({ numbers, units }: Props): ReactNode {
  const { t } = useTranslation();
  if (!numbers) return <CompactionCard detail={t("gauge.needsNumbers")} />;
  const { compactionPct, result } = evaluateGauge(numbers);
  const detail =
    numbers.material === "asphalt"
      ? t("test.onWetDensity", { target: measureLabel(numbers.targetDensity, "density", units) })
      : t("gauge.dryDensity", { density: dryDensityLabel(numbers, units) });
  return (
    <CompactionCard
      compactionPct={compactionPct}
      specMinPct={numbers.specMinPct}
      specMaxPct={numbers.specMaxPct}
      result={result}
      isRollingCheck={numbers.rollingCheck}
      detail={detail}
    />
  );
}
