import type { ReactNode } from "react";
import { StyleSheet, type AccessibilityProps } from "react-native";
import { corners, palette, space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props extends AccessibilityProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** It is narrowing the list. */
  isOn?: boolean;
  onPress(): void;
}

const ICON_SIZE = 20;

export function FilterChip({
  label,
  icon,
  trailingIcon,
  isOn,
  onPress,
  ...accessibility
}: Props): ReactNode {
  const colour = isOn ? "surface" : "ink";
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.chip, isOn && styles.on]}
      {...accessibility}
    >
      {icon && <Icon name={icon} colour={colour} size={ICON_SIZE} />}
      <AppText colour={colour} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} colour={colour} size={ICON_SIZE} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: space.small,
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: corners.card,
  },
  on: { backgroundColor: palette.action, borderColor: palette.action },
  label: { fontWeight: "500" },
});
