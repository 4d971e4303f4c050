import type { LotFigures } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { palette, space } from "../constants/theme";
import { lotFacts, lotPartLabel, pwlLabel } from "../services/labels/lotLabels";
import { AppText } from "./AppText";
import { Card } from "./Card";

/** A lot's figures in rows, which end in its percent within limits under a rule. */
export function LotCard({ figures }: { figures: LotFigures }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" colour="action" bold>
        {lotPartLabel(figures)}
      </AppText>
      {lotFacts(figures).map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <AppText colour="muted">{label}</AppText>
          <AppText style={styles.value}>{value}</AppText>
        </View>
      ))}
      <View accessible style={[styles.row, styles.total]}>
        <AppText bold>{t("lots.pwl")}</AppText>
        <AppText size={figures.pwl === null ? "body" : "title"} bold style={styles.value}>
          {pwlLabel(figures)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.medium },
  value: { flexGrow: 1, textAlign: "right" },
  total: { paddingTop: space.small, borderTopWidth: 1, borderTopColor: palette.ink },
});
