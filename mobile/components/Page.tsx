import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { commonStyles } from "../constants/styles";
import { palette, space } from "../constants/theme";
import { Footer } from "./Footer";

interface Props {
  children: ReactNode;
  /** The main action. It rides on top of the keyboard. */
  footer?: ReactNode;
}

// Under the caret are the rest of the field and its error.
const ROOM_UNDER_CARET = 48;

/** A scrolling column that keeps the focused field and the main action clear of the keyboard. */
export function Page({ children, footer }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: space.large + bottom }]}
      >
        <View style={[commonStyles.column, commonStyles.stack]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  content: { padding: space.large },
});
