import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { palette, space } from "../constants/theme";
import { AppText } from "./AppText";

const LARGEST_COUNT = 99;

/** Shows nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText size="small" colour="surface" bold numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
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
