import { formatStation, type Alert } from "@tackline/rules";
import { t } from "../i18n";
import { percentLabel } from "./numberLabels";

function subjectOf({ pinType, name }: Alert): string {
  if (pinType === "gauge") return t("gauge.name", { testNo: name });
  if (pinType === "core") return t("core.name", { coreId: name });
  return name || t(`pin.type.${pinType ?? "photo"}`);
}

function whatHappened(alert: Alert, author: string): string {
  const name = subjectOf(alert);
  if (alert.kind === "qc_fail")
    return t("alerts.failed", { name, percent: percentLabel(alert.compactionPct ?? 0) });
  if (alert.kind === "new_document") return t("alerts.newDocument", { name });
  if (alert.kind === "mention") return t("alerts.mention", { author, text: name });
  return alert.count > 1
    ? t("alerts.newPins", { total: alert.count, name })
    : t("alerts.newPin", { name });
}

/** `Gauge 15 failed: 89.0 % at 15+10` */
export function alertLabel(alert: Alert, author: string = ""): string {
  const what = whatHappened(alert, author);
  if (alert.station === null || alert.stationUnit === null) return what;
  return t("alerts.at", { what, station: formatStation(alert.station, alert.stationUnit, 0) });
}
