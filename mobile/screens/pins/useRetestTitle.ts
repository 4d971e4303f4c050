import { useNavigation } from "@react-navigation/native";
import type { Pin } from "@tackline/rules";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { pinName } from "../../services/labels/pinLabels";

/** A retest's form says in its title which test it repeats. */
export function useRetestTitle(retestOf: Pin | undefined): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = retestOf && t("retest.formTitle", { name: pinName(retestOf) });

  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
