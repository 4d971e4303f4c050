import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow } from "../../components/ListRow";
import { commonStyles } from "../../constants/styles";
import { palette } from "../../constants/theme";

interface Props {
  title: string;
  detail: string;
  isChosen: boolean;
  onPress(): void;
}

/** One of a long list of options, of which one is chosen. */
export function ChoiceRow({ isChosen, ...row }: Props): ReactNode {
  return (
    <View style={[commonStyles.card, isChosen && styles.chosen]}>
      <ListRow
        role="radio"
        aria-checked={isChosen}
        icon={isChosen ? "radiobox-marked" : "radiobox-blank"}
        iconColour={isChosen ? "action" : "outline"}
        {...row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chosen: { borderColor: palette.action, boxShadow: `0 0 0 1px ${palette.action}` },
});
