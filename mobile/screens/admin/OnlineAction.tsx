import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { Notice } from "../../components/Notice";
import { useAppSelector } from "../../hooks/useStore";
import { selectHasSignal } from "../../store/syncSlice";

/** The main action of a screen that cannot work offline. Without signal, it says so. */
export function OnlineAction(button: ComponentProps<typeof ActionButton>): ReactNode {
  const { t } = useTranslation();
  const hasSignal = useAppSelector(selectHasSignal);
  return hasSignal ? (
    <ActionButton {...button} />
  ) : (
    <Notice icon="cloud-off-outline" text={t("admin.needsSignal")} />
  );
}
