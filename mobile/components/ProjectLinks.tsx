import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../constants/theme";
import { AppText } from "./AppText";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type ProjectLink = "tests" | "notes" | "documents" | "messages";

interface Props {
  unreadMessages: number;
  onPress(link: ProjectLink): void;
}

const LINKS: [ProjectLink, IconName][] = [
  ["tests", "chart-scatter-plot"],
  ["notes", "note-text-outline"],
  ["documents", "folder-outline"],
  ["messages", "message-outline"],
];

/** The row under the map's tiles. */
export function ProjectLinks({ unreadMessages, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {LINKS.map(([link, icon]) => (
        <Touchable key={link} style={styles.link} onPress={() => onPress(link)}>
          <Icon name={icon} colour="action" />
          <AppText
            size="small"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {t(`${link}.title`)}
          </AppText>
          {link === "messages" && (
            <View style={styles.count}>
              <CountBadge count={unreadMessages} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginBottom: -space.small },
  link: { flexGrow: 1, flexShrink: 1, minWidth: "22%", alignItems: "center" },
  label: { fontWeight: "500", textAlign: "center" },
  count: { position: "absolute", top: -2, left: "56%" },
});
