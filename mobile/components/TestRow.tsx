import type { ReviewedTest, Stationing } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../constants/theme";
import { dotted, percentLabel } from "../services/labels/numberLabels";
import { pinName } from "../services/labels/pinLabels";
import { placeLabel } from "../services/labels/placeLabels";
import { retestOfLabel } from "../services/labels/testLabels";
import { AppText } from "./AppText";
import { ListRow } from "./ListRow";
import { memoByValue } from "./memoByValue";
import { ResultBadge } from "./ResultBadge";

interface Props {
  entry: ReviewedTest;
  stationing: Stationing | null;
  names: Record<string, string>;
  /** Two offline phones can record the same test number. The author tells them apart. */
  showsAuthor: boolean;
  onOpenPin(pinId: string): void;
}

export const TestRow = memoByValue(
  "entry",
  function TestRow({ entry, stationing, names, showsAuthor, onOpenPin }: Props): ReactNode {
    const { t } = useTranslation();
    const { pin, test, standing, retests } = entry;
    const remarks = dotted(
      showsAuthor && names[pin.createdBy],
      retestOfLabel(entry, names),
      retests.length > 0 && t("retest.done"),
    );
    return (
      <ListRow
        title={pinName(pin)}
        detail={[placeLabel(pin, stationing), remarks].filter(Boolean).join("\n")}
        end={
          <View style={styles.outcome}>
            {test.compactionPct !== null && (
              <AppText size="title">{percentLabel(test.compactionPct)}</AppText>
            )}
            <ResultBadge result={test.result} isRollingCheck={standing === "rollingCheck"} />
          </View>
        }
        onPress={() => onOpenPin(pin.id)}
      />
    );
  },
);

const styles = StyleSheet.create({
  outcome: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: space.small },
});
