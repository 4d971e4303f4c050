import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { commonStyles } from "../constants/styles";
import { corners, palette, space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: string | undefined;
  onChange(option: NoInfer<Value>): void;
}

/** A few options side by side, of which one is chosen. */
export function Choices<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, option === value && styles.chosen]}
          >
            {option === value && <Icon name="check-bold" colour="surface" size={18} />}
            <AppText
              bold
              colour={option === value ? "surface" : "ink"}
              style={commonStyles.centredText}
            >
              {labelOf(option)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.tight },
  label: { fontWeight: "500" },
  options: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: space.small,
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: corners.control,
  },
  chosen: { backgroundColor: palette.action, borderColor: palette.action },
});
