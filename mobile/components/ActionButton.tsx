import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { commonStyles } from "../constants/styles";
import { corners, palette, space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** For anything but the screen's main action. */
  outlined?: boolean;
  destroys?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  icon,
  outlined,
  destroys,
  isBusy,
  disabled,
  style,
}: Props): ReactNode {
  const tone = destroys ? "fail" : "action";
  const colour = outlined ? tone : "surface";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        outlined ? styles.outlined : { backgroundColor: palette[tone] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[colour]} />
      ) : (
        icon && <Icon name={icon} colour={colour} />
      )}
      <AppText size="title" colour={colour} style={commonStyles.centredText}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingHorizontal: space.large,
    paddingVertical: space.small,
    borderRadius: corners.control,
  },
  outlined: { backgroundColor: palette.surface, borderColor: palette.outline, borderWidth: 1 },
});
