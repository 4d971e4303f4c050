import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { commonStyles } from "../constants/styles";
import { space } from "../constants/theme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[commonStyles.card, styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: space.medium, gap: space.small },
});
