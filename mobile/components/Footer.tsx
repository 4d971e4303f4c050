import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { commonStyles } from "../constants/styles";
import { palette, space } from "../constants/theme";

/** The white bar at the bottom that holds a screen's main action. */
export function Footer({
  children,
  onLayout,
}: Pick<ViewProps, "children" | "onLayout">): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom: space.medium + bottom }]}>
      <View style={[commonStyles.column, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.medium,
    paddingTop: space.medium,
    backgroundColor: palette.surface,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
  content: { gap: space.small },
});
