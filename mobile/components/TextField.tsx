import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { corners, palette, space, TOUCH_SIZE, typeScale } from "../constants/theme";
import { AppText } from "./AppText";

export interface TextFieldProps extends TextInputProps {
  label: string;
  unit?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** Its return key moves on to the next field, unless it is given something else to do. */
export function TextField({
  label,
  unit,
  error,
  onBlur,
  onSubmitEditing,
  multiline,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.faulty]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? unit}
          multiline={multiline}
          placeholderTextColor={palette.muted}
          returnKeyType={multiline ? "default" : onSubmitEditing ? "done" : "next"}
          inputAccessoryViewButtonLabel={onSubmitEditing ? t("common.done") : t("common.next")}
          submitBehavior={multiline ? "newline" : "submit"}
          onSubmitEditing={onSubmitEditing ?? (() => KeyboardController.setFocusTo("next"))}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline]}
          {...input}
        />
        {unit !== undefined && (
          <AppText aria-hidden size="small" colour="muted" style={styles.unit}>
            {unit}
          </AppText>
        )}
      </View>
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" size="small" colour="fail" bold>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  label: { fontWeight: "500" },
  box: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: corners.control,
  },
  focused: { borderColor: palette.action, boxShadow: `0 0 0 1px ${palette.action}` },
  faulty: { borderColor: palette.fail, boxShadow: `0 0 0 1px ${palette.fail}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.medium,
    fontSize: typeScale.title,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: {
    minHeight: 2.5 * TOUCH_SIZE,
    paddingVertical: space.medium,
    textAlignVertical: "top",
  },
  unit: { flexShrink: 0, paddingRight: space.medium },
});
