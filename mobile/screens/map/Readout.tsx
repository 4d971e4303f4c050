import { formatStation, type Stationing, type StationUnit } from "@tackline/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { commonStyles } from "../../constants/styles";
import { space } from "../../constants/theme";
import { useAppSelector } from "../../hooks/useStore";
import { dotted } from "../../services/labels/numberLabels";
import { accuracyLabel, offsetLabel } from "../../services/labels/placeLabels";
import { selectAim, selectFix, selectIsFollowing } from "../../store/mapSlice";

interface Props {
  stationing: Stationing | null;
  unit: StationUnit;
}

// Any larger, and the readout would cover the map that it describes.
const LARGEST_TEXT_SCALE = 1.3;

/** The only part of the screen that renders while the map moves. */
export function Readout({ stationing, unit }: Props): ReactNode {
  const { t } = useTranslation();
  const aim = useAppSelector(selectAim);
  const isFollowing = useAppSelector(selectIsFollowing);
  const accuracy = useAppSelector((state) => selectFix(state)?.accuracyMetres ?? null);
  const located = aim && stationing?.locate(aim);

  return (
    <View accessible style={commonStyles.fill}>
      {located ? (
        <View style={styles.figures}>
          <AppText size="display" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
            {formatStation(located.station, unit)}
          </AppText>
          <AppText bold maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
            {offsetLabel(located.offset, unit)}
          </AppText>
        </View>
      ) : (
        <AppText size="title" bold maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
          {stationing ? t("station.off") : t("station.none")}
        </AppText>
      )}
      <AppText size="small" colour="muted" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {dotted(
          isFollowing ? t("map.atYou") : t("map.atCrosshair"),
          accuracy !== null && t("map.gps", { accuracy: accuracyLabel(accuracy, unit) }),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: space.small,
  },
});
