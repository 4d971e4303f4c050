import type { Result } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { percentLabel } from "../services/labels/numberLabels";
import { limitsLabel } from "../services/labels/testLabels";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { ResultBadge } from "./ResultBadge";

interface Props {
  compactionPct?: number | null;
  specMinPct?: number;
  specMaxPct?: number | null;
  /** Undefined until there are numbers to judge. */
  result?: Result | null;
  isRollingCheck?: boolean;
  detail: string;
}

export function CompactionCard({
  compactionPct = null,
  specMinPct,
  specMaxPct,
  result,
  isRollingCheck,
  detail,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <View style={styles.figures}>
        <AppText size="small" colour="muted">
          {specMinPct === undefined
            ? t("field.compactionPct")
            : t("test.withLimits", { limits: limitsLabel(specMinPct, specMaxPct) })}
        </AppText>
        <AppText size="display">
          {compactionPct === null ? "–" : percentLabel(compactionPct)}
        </AppText>
        <AppText size="small" colour="muted">
          {detail}
        </AppText>
      </View>
      {result !== undefined && <ResultBadge result={result} isRollingCheck={isRollingCheck} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
