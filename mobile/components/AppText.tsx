import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { palette, typeScale, type Colour } from "../constants/theme";

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  colour?: Colour;
  bold?: boolean;
}

export function AppText({
  size = "body",
  colour = "ink",
  bold,
  style,
  ...props
}: Props): ReactNode {
  return (
    <Text
      style={[styles[size], bold && styles.bold, { color: palette[colour] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  small: { fontSize: typeScale.small, flexShrink: 1 },
  body: { fontSize: typeScale.body, flexShrink: 1 },
  title: { fontSize: typeScale.title, flexShrink: 1, fontWeight: "500" },
  display: {
    fontSize: typeScale.display,
    flexShrink: 1,
    fontWeight: "700",
    fontVariant: ["tabular-nums"],
  },
  bold: { fontWeight: "700" },
});
