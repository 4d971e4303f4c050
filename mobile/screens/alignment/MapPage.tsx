import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Page } from "../../components/Page";
import { commonStyles } from "../../constants/styles";

interface Props {
  map: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A form beside a map on a wide screen. On a tall one the map is above, until the keyboard opens. */
export function MapPage({ map, footer, children }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const isWide = width > height;
  const mapAbove = isTyping ? styles.hiddenMap : styles.mapAbove;
  return (
    <View style={[commonStyles.fill, isWide && styles.sideBySide]}>
      <View style={isWide ? styles.mapBeside : mapAbove}>{map}</View>
      <Page footer={footer}>{children}</Page>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row" },
  mapBeside: { width: "55%" },
  mapAbove: { height: "38%" },
  hiddenMap: { height: 1 },
});
