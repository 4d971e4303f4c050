import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { commonStyles } from "../constants/styles";
import { space, TOUCH_SIZE, type Colour } from "../constants/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** In blue above the title, such as a project's number. */
  overline?: string;
  detail?: string;
  icon?: IconName;
  iconColour?: Colour;
  /** A badge or an icon at the far end. */
  end?: ReactNode;
  /** Stands alone as a card, with a larger title. At the top of a form, that is its context card. */
  asCard?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  overline,
  detail,
  icon,
  iconColour = "action",
  end,
  asCard,
  onPress,
  ...accessibility
}: ListRowProps): ReactNode {
  const style = [commonStyles.row, styles.row, asCard && commonStyles.card];
  const content = (
    <>
      {icon && <Icon name={icon} colour={iconColour} />}
      <View style={styles.wrapping}>
        <View style={styles.texts}>
          {overline ? (
            <AppText colour="action" bold>
              {overline}
            </AppText>
          ) : null}
          <AppText size={asCard ? "title" : "body"} style={styles.title}>
            {title}
          </AppText>
          {detail ? (
            <AppText size="small" colour="muted">
              {detail}
            </AppText>
          ) : null}
        </View>
        {end}
      </View>
    </>
  );
  if (!onPress)
    return (
      <View style={style} {...accessibility}>
        {content}
      </View>
    );
  return (
    <Touchable style={style} onPress={() => onPress()} {...accessibility}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, paddingHorizontal: space.medium, paddingVertical: 10 },
  // With large text or long words, the end drops under the title and does not squeeze it.
  wrapping: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    gap: space.small,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
  title: { fontWeight: "500" },
});
