import { useEffect, useState, type ReactNode } from "react";
import { Image, Platform, StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";
import { MarkerFace } from "../components/MarkerFace";
import { memoByValue } from "../components/memoByValue";
import { pinImageOf } from "../constants/pinImages";
import { TOUCH_SIZE } from "../constants/theme";
import type { MapMarker, MapViewProps } from "../types/map";
import { toLatLng, toLatLon } from "./latLng";

interface Props extends Pick<MapViewProps, "onMarkerPress" | "onPinDrop"> {
  marker: MapMarker;
}

const MIDDLE = { x: 0.5, y: 0.5 };
const DRAWING_MS = 1000;
const LAYERS: Record<MapMarker["kind"], number> = {
  station: 1,
  vertex: 2,
  user: 2,
  cluster: 3,
  pin: 4,
};

function faceOf(marker: MapMarker): ReactNode {
  if (marker.kind !== "pin") return <MarkerFace marker={marker} />;
  return (
    <View collapsable={false} style={styles.pin}>
      <Image source={pinImageOf(marker)} style={styles.pin} />
    </View>
  );
}

export const GoogleMarker = memoByValue(
  "marker",
  function GoogleMarker({ marker, onMarkerPress, onPinDrop }: Props): ReactNode {
    const pin = marker.kind === "pin" ? marker : null;
    // Android can clip a child view. On iOS the `image` prop never loads under the new architecture.
    const image = pin && Platform.OS === "android" ? pinImageOf(pin) : undefined;
    // A marker that tracks its view is redrawn on every frame, so it does that only until first drawn.
    const [isDrawing, setDrawing] = useState(image === undefined);
    useEffect(() => {
      const timer = setTimeout(() => setDrawing(false), DRAWING_MS);
      return () => clearTimeout(timer);
    }, []);

    return (
      <Marker
        coordinate={toLatLng(marker.point)}
        anchor={MIDDLE}
        zIndex={LAYERS[marker.kind]}
        accessibilityLabel={marker.label}
        image={image}
        tracksViewChanges={isDrawing}
        draggable={pin?.isDraggable}
        stopPropagation
        onPress={() => onMarkerPress?.(marker)}
        onDragEnd={({ nativeEvent }) => pin && onPinDrop?.(pin, toLatLon(nativeEvent.coordinate))}
      >
        {image === undefined && faceOf(marker)}
      </Marker>
    );
  },
);

const styles = StyleSheet.create({
  pin: { width: TOUCH_SIZE, height: TOUCH_SIZE },
});
