import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";
import { commonStyles } from "../constants/styles";
import { palette, SHADOW, space, TOUCH_SIZE } from "../constants/theme";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";
import { Mark } from "./Mark";

export interface MenuEntry {
  title: string;
  icon: IconName;
  onPress(): void;
}

interface Props {
  title: string;
  subtitle?: string;
  /** Without it, the mark stands where the back arrow would. */
  onBack?(): void;
  /** Buttons before the menu's. */
  children?: ReactNode;
  menu: MenuEntry[];
}

export function TopBar({ title, subtitle, onBack, children, menu }: Props): ReactNode {
  const { t } = useTranslation();
  const { right } = useSafeAreaInsets();
  const [isMenuOpen, setMenuOpen] = useState(false);

  function handleChoose(entry: MenuEntry): void {
    setMenuOpen(false);
    entry.onPress();
  }

  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.bar}>
      <View style={styles.start}>
        {onBack ? (
          <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />
        ) : (
          <Mark size={34} />
        )}
      </View>
      <View accessible role="heading" style={styles.titles}>
        <AppText size="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            size="small"
            colour="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
      {menu.length > 0 && (
        <IconButton
          icon="dots-vertical"
          label={t("common.menu")}
          onPress={() => setMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <Portal>
          <Modal
            visible
            onDismiss={() => setMenuOpen(false)}
            overlayAccessibilityLabel={t("common.close")}
            style={[styles.corner, { marginRight: right }]}
            contentContainerStyle={[commonStyles.card, styles.menu]}
          >
            <ScrollView role="menu">
              {menu.map((entry) => (
                <ListRow
                  key={entry.title}
                  role="menuitem"
                  title={entry.title}
                  icon={entry.icon}
                  onPress={() => handleChoose(entry)}
                />
              ))}
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: palette.surface,
    boxShadow: SHADOW,
    zIndex: 1,
  },
  start: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE + space.tight,
    alignItems: "center",
    justifyContent: "center",
  },
  titles: { flex: 1, paddingVertical: space.tight },
  corner: { justifyContent: "flex-start", alignItems: "flex-end", padding: space.small },
  menu: { width: 280, maxHeight: "100%" },
});
