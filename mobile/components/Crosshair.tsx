import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { palette } from "../constants/theme";

const SHAPE = "M24 9a15 15 0 1 0 0 30a15 15 0 1 0 0-30M24 3v9M24 36v9M3 24h9M36 24h9M24 24h0.01";

/** Black on a white edge, so that it shows on fresh asphalt and on concrete. */
export const Crosshair = memo(function Crosshair(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
      <Svg width={48} height={48} fill="none" strokeLinecap="round">
        <Path d={SHAPE} stroke={palette.surface} strokeWidth={6} />
        <Path d={SHAPE} stroke={palette.ink} strokeWidth={3.5} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  centre: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
