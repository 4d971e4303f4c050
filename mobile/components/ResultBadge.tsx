import type { Result } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "./StatusBadge";

interface Props {
  /** Null for a core that awaits the lab. */
  result: Result | null;
  /** The rollers are still at work, so it neither passes nor fails. */
  isRollingCheck?: boolean;
}

export function ResultBadge({ result, isRollingCheck }: Props): ReactNode {
  const { t } = useTranslation();
  if (isRollingCheck)
    return <StatusBadge tone="action" icon="autorenew" label={t("test.rollingCheck")} />;
  if (result === "pass")
    return <StatusBadge tone="pass" icon="check-bold" label={t("result.pass")} />;
  if (result === "fail")
    return <StatusBadge tone="fail" icon="close-thick" label={t("result.fail")} />;
  return <StatusBadge tone="muted" icon="flask-outline" label={t("result.awaitingLab")} />;
}
