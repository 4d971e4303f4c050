import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../constants/theme";
import type { Fact } from "../types/fact";
import { AppText } from "./AppText";
import { Card } from "./Card";

/** Each label over its value, two to a row where they fit. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactNode {
  if (facts.length === 0) return null;
  return (
    <Card style={styles.grid}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText size="small" colour="muted">
            {label}
          </AppText>
          <AppText size="title">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.medium },
  fact: { flexGrow: 1, flexBasis: "45%" },
});
