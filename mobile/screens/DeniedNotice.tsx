import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../components/Notice";
import { useDevice } from "../hooks/useDevice";

export function DeniedNotice({ of }: { of: "camera" | "microphone" }): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  return (
    <Notice
      icon={`${of}-off`}
      text={t(`denied.${of}`)}
      action={{ label: t("common.openSettings"), onPress: system.openSettings }}
    />
  );
}
