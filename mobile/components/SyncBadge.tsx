import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "./StatusBadge";

const LOOKS = {
  synced: { tone: "pass", icon: "cloud-check-outline" },
  pending: { tone: "waiting", icon: "clock-outline" },
  failed: { tone: "fail", icon: "cloud-alert" },
  conflict: { tone: "fail", icon: "call-split" },
} as const;

export function SyncBadge({ state }: { state: keyof typeof LOOKS }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge {...LOOKS[state]} label={t(`sync.state.${state}`)} />;
}
