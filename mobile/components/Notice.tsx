import type { ReactNode } from "react";
import { View } from "react-native";
import { commonStyles } from "../constants/styles";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

interface Props {
  text: string;
  isError?: boolean;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A message that stays on the screen, where a toast would pass too soon. */
export function Notice({ text, isError, icon, action }: Props): ReactNode {
  return (
    <Card>
      <View accessible role="alert" aria-live="polite" style={commonStyles.row}>
        <Icon
          name={icon ?? (isError ? "alert-circle" : "information-outline")}
          colour={isError ? "fail" : "action"}
        />
        <AppText colour={isError ? "fail" : "ink"}>{text}</AppText>
      </View>
      {action && <ActionButton outlined {...action} />}
    </Card>
  );
}
