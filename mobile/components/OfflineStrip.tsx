import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { palette, space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function OfflineStrip(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.strip}>
      <Icon name="cloud-off-outline" size={20} />
      <AppText maxFontSizeMultiplier={1.3} style={styles.text}>
        {t("sync.offline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    backgroundColor: palette.waiting,
  },
  text: { fontWeight: "500" },
});
