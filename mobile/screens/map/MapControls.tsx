import type { LatLon, Stationing } from "@tackline/rules";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Touchable } from "../../components/Touchable";
import { corners, palette, SHADOW, space } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectStationUnit } from "../../store/alignmentSlice";
import {
  aimTaken,
  baseMapSwitched,
  selectBaseMap,
  selectFix,
  selectIsFollowing,
  selectIsLocationAllowed,
} from "../../store/mapSlice";
import { toastShown } from "../../store/toastSlice";
import { Readout } from "./Readout";
import { StationDialog } from "./StationDialog";

interface Props {
  projectId: string;
  stationing: Stationing | null;
  onGoTo(point: LatLon): void;
}

/** What floats over the map. */
export const MapControls = memo(function MapControls({
  projectId,
  stationing,
  onGoTo,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const dispatch = useAppDispatch();
  const unit = useAppSelector((state) => selectStationUnit(state, projectId));
  const baseMap = useAppSelector(selectBaseMap);
  const isLocationAllowed = useAppSelector(selectIsLocationAllowed);
  const isFollowing = useAppSelector(selectIsFollowing);
  const hasFix = useAppSelector((state) => selectFix(state) !== null);
  const [isGoingTo, setGoingTo] = useState(false);

  function handleMyLocation(): void {
    dispatch(hasFix ? aimTaken("gps") : toastShown({ text: t("map.noFix"), tone: "error" }));
  }

  return (
    <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.panel, styles.readout]}>
        <Readout stationing={stationing} unit={unit} />
        <IconButton
          icon="magnify"
          colour="action"
          label={t("station.goTo")}
          onPress={() => setGoingTo(true)}
        />
      </View>
      <View pointerEvents="box-none" style={styles.bottom}>
        {isLocationAllowed === false && (
          <Touchable style={[styles.panel, styles.denied]} onPress={() => system.openSettings()}>
            <AppText size="small">{t("map.locationDenied")}</AppText>
            <AppText size="small" colour="action" bold>
              {t("common.openSettings")}
            </AppText>
          </Touchable>
        )}
        <View style={styles.buttons}>
          <IconButton
            floats
            icon="layers-outline"
            label={baseMap === "satellite" ? t("map.showStreet") : t("map.showSatellite")}
            onPress={() => dispatch(baseMapSwitched())}
          />
          {isLocationAllowed && (
            <IconButton
              floats
              icon={isFollowing ? "crosshairs-gps" : "navigation-variant-outline"}
              colour={isFollowing ? "action" : "ink"}
              label={t("map.myLocation")}
              onPress={handleMyLocation}
            />
          )}
        </View>
      </View>
      {isGoingTo && (
        <StationDialog
          title={t("station.goTo")}
          actionLabel={t("station.go")}
          stationing={stationing}
          unit={unit}
          onFound={onGoTo}
          onClose={() => setGoingTo(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { padding: space.medium, justifyContent: "space-between" },
  panel: { backgroundColor: palette.surface, borderRadius: corners.card, boxShadow: SHADOW },
  readout: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.medium,
    paddingVertical: 6,
  },
  bottom: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: space.medium,
  },
  // Clear of Google's logo, which its terms require to stay in view.
  denied: { flex: 1, padding: space.small, marginBottom: space.loose },
  buttons: { gap: space.medium },
});
