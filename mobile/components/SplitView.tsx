import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { commonStyles } from "../constants/styles";
import { palette } from "../constants/theme";

interface Props {
  /** A list before the main pane, or a side panel after it. */
  before?: ReactNode;
  after?: ReactNode;
  children: ReactNode;
}

export function SplitView({ before, after, children }: Props): ReactNode {
  return (
    <View style={styles.split}>
      {before ? <View style={[styles.panel, styles.before]}>{before}</View> : null}
      <View style={commonStyles.fill}>{children}</View>
      {after ? <View style={[styles.panel, styles.after]}>{after}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: "row" },
  panel: { width: "38%", minWidth: 360, maxWidth: 460, borderColor: palette.rule },
  before: { borderRightWidth: 1 },
  after: { borderLeftWidth: 1 },
});
