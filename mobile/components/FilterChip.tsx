import type { ReactNode } from "react";
import { StyleSheet, type AccessibilityProps } from "react-native";
import { corners, palette, space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props extends AccessibilityProps {
  label: string;
  icon: IconName;
  /** It is narrowing the list. */
  isOn?: boolean;
  onPress(): void;
}

export function FilterChip({ label, icon, isOn, onPress, ...accessibility }: Props): ReactNode {
  const colour = isOn ? "surface" : "ink";
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.chip, isOn && styles.on]}
      {...accessibility}
    >
      <Icon name={icon} colour={colour} size={20} />
      <AppText colour={colour} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: space.medium,
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: corners.card,
  },
  on: { backgroundColor: palette.action, borderColor: palette.action },
  label: { fontWeight: "500" },
});
