import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { corners, palette, space } from "../constants/theme";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Columns } from "./Columns";

interface Props {
  title: string;
  text?: string;
  children?: ReactNode;
  action?: { label: string; onPress(): void; destroys?: boolean; isBusy?: boolean };
  dismissLabel?: string;
  onDismiss(): void;
}

const WIDEST = 460;

/** Open for as long as it is rendered. */
export function AppDialog({
  title,
  text,
  children,
  action,
  dismissLabel,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const screen = useWindowDimensions();
  // Paper paints a `maxWidth` wrongly on iOS.
  const width = Math.min(screen.width - space.loose, WIDEST);
  const maxHeight = screen.height - top - bottom - keyboardHeight - space.loose;
  return (
    <Portal>
      {/* Paper's Dialog would name its backdrop to screen readers in English. */}
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.close")}
        contentContainerStyle={[styles.dialog, { width, marginBottom: keyboardHeight }]}
      >
        <View role="dialog" aria-label={title} style={{ maxHeight }}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" size="title" bold>
              {title}
            </AppText>
            {text !== undefined && <AppText>{text}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Columns>
              <ActionButton
                outlined
                label={dismissLabel ?? t("common.cancel")}
                onPress={onDismiss}
                style={styles.button}
              />
              {action && <ActionButton {...action} style={styles.button} />}
            </Columns>
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    backgroundColor: palette.surface,
    borderRadius: corners.dialog,
  },

  content: { padding: space.large, gap: space.medium },
  buttons: { padding: space.large, paddingTop: space.tight },
  button: { flexGrow: 1, paddingHorizontal: space.tight },
});
