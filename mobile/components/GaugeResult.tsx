import { evaluateGauge, type GaugeNumbers, type UnitSystem } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { dryDensityLabel } from "../services/labels/pinLabels";
import { CompactionCard } from "./CompactionCard";

interface Props {
  /** Undefined until the form holds enough to judge. */
  numbers: GaugeNumbers | undefined;
  units: UnitSystem;
}

export function GaugeResult({ numbers, units }: Props): ReactNode {
  const { t } = useTranslation();
  if (!numbers) return <CompactionCard detail={t("gauge.needsNumbers")} />;
  const { compactionPct, result } = evaluateGauge(numbers);
  const detail = t("gauge.dryDensity", { density: dryDensityLabel(numbers, units) });
  return (
    <CompactionCard
      compactionPct={compactionPct}
      specMinPct={numbers.specMinPct}
      result={result}
      detail={detail}
    />
  );
}
