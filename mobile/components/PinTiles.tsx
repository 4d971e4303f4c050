import { pinTypes, type PinType } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PIN_ICONS } from "../constants/pins";
import { corners, palette, space } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function PinTiles({ onPress }: { onPress(type: PinType): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {pinTypes.map((type) => (
        <Touchable
          key={type}
          accessibilityHint={t("map.tileHint")}
          onPress={() => onPress(type)}
          style={[styles.tile, { backgroundColor: palette[type] }]}
        >
          <Icon name={PIN_ICONS[type]} colour="surface" size={32} />
          <AppText colour="surface" bold numberOfLines={1} adjustsFontSizeToFit>
            {t(`pin.type.${type}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.small },
  tile: {
    flex: 1,
    minHeight: 80,
    alignItems: "center",
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: corners.card,
  },
});
