import type { Result } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "./StatusBadge";

/** A null result is a core that awaits the lab. */
export function ResultBadge({ result }: { result: Result | null }): ReactNode {
  const { t } = useTranslation();
  if (result === "pass")
    return <StatusBadge tone="pass" icon="check-bold" label={t("result.pass")} />;
  if (result === "fail")
    return <StatusBadge tone="fail" icon="close-thick" label={t("result.fail")} />;
  return <StatusBadge tone="muted" icon="flask-outline" label={t("result.awaitingLab")} />;
}
