import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corners, palette, space } from "../constants/theme";
import { AppText } from "./AppText";

interface Props {
  done: number;
  total: number;
  label: string;
}

export function Meter({ done, total, label }: Props): ReactNode {
  const percent = Math.round((100 * done) / Math.max(total, done, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
    >
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <AppText size="small" colour="muted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.tight },
  track: {
    height: 10,
    borderRadius: corners.control,
    backgroundColor: palette.rule,
    overflow: "hidden",
  },
  done: { height: "100%", backgroundColor: palette.action },
});
