import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { commonStyles } from "../constants/styles";
import { palette } from "../constants/theme";
import { AppText } from "./AppText";

interface Props {
  title?: string;
  children: ReactNode;
}

/** A card of rows with rules between them. It shows nothing when it has none. */
export function Section({ title, children }: Props): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" bold>
          {title}
        </AppText>
      )}
      <View style={commonStyles.card}>
        {Children.map(rows, (row, index) => (
          <View style={index > 0 && styles.ruled}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: palette.rule },
});
