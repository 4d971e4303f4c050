import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { commonStyles } from "../constants/styles";
import { space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export function EmptyState({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.empty}>
      <Icon name={icon} colour="outline" size={64} />
      <AppText size="title" colour="muted" style={commonStyles.centredText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: "center",
    gap: space.large,
    paddingHorizontal: space.loose,
    paddingVertical: 64,
  },
});
