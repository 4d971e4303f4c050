import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/ActionButton";
import { EmptyState } from "../../components/EmptyState";
import { Page } from "../../components/Page";
import { useAppDispatch } from "../../hooks/useStore";
import { startApp } from "../../store/sessionSlice";

export function StorageErrorScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Page footer={<ActionButton label={t("common.retry")} onPress={() => dispatch(startApp())} />}>
      <EmptyState icon="database-alert-outline" text={t("error.storage")} />
    </Page>
  );
}
