import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corners, palette, TOUCH_SIZE } from "../constants/theme";
import type { ClusterMarker, PlainMarker } from "../types/map";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const LARGEST_COUNT = 999;

function ClusterFace({ count, hasFailed, isPending }: Omit<ClusterMarker, "key">): ReactNode {
  return (
    <>
      <View style={[styles.disc, styles.cluster]}>
        <AppText size="small" colour="surface" bold allowFontScaling={false}>
          {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
        </AppText>
      </View>
      {hasFailed && (
        <View style={[styles.flag, styles.failed]}>
          <Icon name="close-thick" colour="surface" size={14} />
        </View>
      )}
      {isPending && (
        <View style={[styles.flag, styles.pending]}>
          <Icon name="clock-outline" size={14} />
        </View>
      )}
    </>
  );
}

/** Every marker that is not a pin's image. Android clips a marker unless it is one view of fixed size. */
export function MarkerFace({ marker }: { marker: ClusterMarker | PlainMarker }): ReactNode {
  return (
    <View collapsable={false} style={[styles.frame, marker.kind === "station" && styles.wide]}>
      {marker.kind === "cluster" && <ClusterFace {...marker} key={marker.key} />}
      {marker.kind === "user" && <View style={[styles.disc, styles.user]} />}
      {marker.kind === "vertex" && <View style={[styles.disc, styles.vertex]} />}
      {marker.kind === "station" && (
        <View style={styles.station}>
          <AppText size="small" bold allowFontScaling={false} numberOfLines={1}>
            {marker.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  wide: { width: 104, height: 28 },
  disc: {
    borderRadius: TOUCH_SIZE,
    borderWidth: 2,
    borderColor: palette.surface,
    alignItems: "center",
    justifyContent: "center",
  },
  cluster: { width: 42, height: 42, backgroundColor: palette.cluster },
  user: { width: 18, height: 18, backgroundColor: palette.action },
  vertex: { width: 14, height: 14, backgroundColor: palette.ink },
  flag: { position: "absolute", top: 1, padding: 3, borderRadius: 10 },
  failed: { left: 1, backgroundColor: palette.fail },
  pending: { right: 1, backgroundColor: palette.waiting },
  station: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: corners.control,
    backgroundColor: palette.surface,
  },
});
