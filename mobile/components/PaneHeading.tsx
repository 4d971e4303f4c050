import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { commonStyles } from "../constants/styles";
import { palette, space, TOUCH_SIZE } from "../constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** Names a pane on a tablet, as the top bar names a screen on a phone. */
export function PaneHeading({ title, onClose }: { title: string; onClose?(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[commonStyles.row, styles.heading]}>
      <AppText role="heading" size="title" numberOfLines={1} style={commonStyles.fill}>
        {title}
      </AppText>
      {onClose && <IconButton icon="close" label={t("common.close")} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_SIZE,
    paddingLeft: space.large,
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
});
