import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corners, palette, space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface Props {
  label: string;
  icon: IconName;
  tone: "pass" | "fail" | "waiting" | "muted" | "action";
}

export function StatusBadge({ label, icon, tone }: Props): ReactNode {
  const colour = tone === "waiting" ? "ink" : "surface";
  return (
    <View style={[styles.badge, { backgroundColor: palette[tone] }]}>
      <Icon name={icon} colour={colour} size={18} />
      <AppText colour={colour} bold>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: space.small,
    paddingVertical: 6,
    borderRadius: corners.control,
  },
});
