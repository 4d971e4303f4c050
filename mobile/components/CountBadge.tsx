import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette, space } from "../constants/theme";
import { AppText } from "./AppText";

import { countLabel } from "../services/labels/numberLabels";

/** Shows nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText size="small" colour="surface" bold numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {countLabel(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: space.tight,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.fail,
  },
});
