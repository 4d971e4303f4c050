import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { commonStyles } from "../constants/styles";
import { corners, palette } from "../constants/theme";
import { Card } from "./Card";

/** Grey bars in the shape of the cards that are coming. */
export function Placeholder({ cards = 3 }: { cards?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={commonStyles.stack}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bar, styles.title]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 14, width: "40%", borderRadius: corners.control, backgroundColor: palette.page },
  title: { height: 22, width: "70%" },
});
