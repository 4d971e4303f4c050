import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { commonStyles } from "../constants/styles";
import { palette, space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Mark } from "./Mark";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  hint?: string;
  error?: string;
  /** Called with the sixth digit. The dots shake if it answers false. */
  onComplete(passcode: string): Promise<boolean> | boolean;
  onBiometrics?(): void;
}

const LENGTH = 6;
const ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];
const SHAKE_STEPS = [-14, 12, -8, 5, 0];
const ROOM_FOR_THE_MARK = 700;

export function PasscodePad({ title, hint, error, onComplete, onBiometrics }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [digits, setDigits] = useState("");
  const shake = useSharedValue(0);
  const shaking = useAnimatedStyle(() => ({ transform: [{ translateX: shake.get() }] }));

  async function handleDigit(digit: string): Promise<void> {
    const typed = digits + digit;
    if (typed.length > LENGTH) return;
    setDigits(typed);
    if (typed.length < LENGTH) return;

    try {
      if (!(await onComplete(typed)))
        shake.set(withSequence(...SHAKE_STEPS.map((x) => withTiming(x, { duration: 60 }))));
    } finally {
      setDigits("");
    }
  }

  function renderDigit(digit: string): ReactNode {
    return (
      <Touchable key={digit} style={[styles.key, styles.ringed]} onPress={() => handleDigit(digit)}>
        <AppText size="display" maxFontSizeMultiplier={1.4} style={styles.digit}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Mark size={height > ROOM_FOR_THE_MARK ? 80 : 44} />
      <AppText role="heading" size="display" style={commonStyles.centredText}>
        {title}
      </AppText>
      <Animated.View
        accessible
        aria-label={t("lock.digits", { typed: digits.length, length: LENGTH })}
        style={[commonStyles.row, shaking]}
      >
        {Array.from({ length: LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
        ))}
      </Animated.View>
      <AppText
        aria-live="polite"
        colour={error ? "fail" : "muted"}
        bold={error !== undefined}
        style={styles.message}
      >
        {error ?? hint}
      </AppText>
      {ROWS.map((row) => (
        <View key={row.join()} style={styles.keys}>
          {row.map(renderDigit)}
        </View>
      ))}
      <View style={styles.keys}>
        {onBiometrics ? (
          <Touchable
            aria-label={t("lock.biometrics")}
            style={[styles.key, styles.ringed]}
            onPress={onBiometrics}
          >
            <Icon name="fingerprint" colour="action" size={34} />
          </Touchable>
        ) : (
          <View style={styles.key} />
        )}
        {renderDigit("0")}
        <Touchable
          aria-label={t("lock.erase")}
          style={[styles.key, styles.ringed]}
          onPress={() => setDigits(digits.slice(0, -1))}
        >
          <Icon name="backspace-outline" />
        </Touchable>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surface },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.medium,
    padding: space.large,
  },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: palette.action },
  filled: { backgroundColor: palette.action },
  // Tall enough for the longest message, so that the keys stay put under the thumb.
  message: { minHeight: 60, maxWidth: 340, textAlign: "center" },
  keys: { flexDirection: "row", gap: space.large },
  key: { width: 72, height: 72, alignItems: "center" },
  ringed: { borderRadius: 36, borderWidth: 1, borderColor: palette.outline },
  digit: { fontWeight: "400" },
});
