import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { commonStyles } from "../constants/styles";
import { palette, space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function AttentionStrip({ text, onPress }: { text: string; onPress(): void }): ReactNode {
  return (
    <Touchable aria-live="polite" style={[commonStyles.row, styles.strip]} onPress={onPress}>
      <Icon name="alert" colour="surface" />
      <AppText colour="surface" bold maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
      <Icon name="chevron-right" colour="surface" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.medium, backgroundColor: palette.fail },
});
