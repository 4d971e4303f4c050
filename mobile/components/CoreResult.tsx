import type { CoreSample } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { percentLabel } from "../services/labels/numberLabels";
import { CompactionCard } from "./CompactionCard";

/** `core` is undefined while the form holds numbers that cannot be. */
export function CoreResult({ core }: { core: CoreSample | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!core) return <CompactionCard detail={t("core.checkNumbers")} />;
  const { airVoidsPct, compactionPct, specMinPct, specMaxPct, result } = core;
  const detail =
    airVoidsPct === null
      ? t("core.needsGravities")
      : t("core.airVoids", { percent: percentLabel(airVoidsPct) });
  return (
    <CompactionCard
      compactionPct={compactionPct}
      specMinPct={specMinPct}
      specMaxPct={specMaxPct}
      result={result}
      detail={detail}
    />
  );
}
