import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../constants/theme";

const NARROWEST_COLUMN = 120;

/** Fields or buttons side by side, and under each other once large text needs the room. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? (
          <View style={[styles.column, { flexBasis: NARROWEST_COLUMN * fontScale }]}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.medium },
  column: { flexGrow: 1, flexShrink: 1 },
});
