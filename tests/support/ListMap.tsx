import { useImperativeHandle } from "react";
import { Pressable, View } from "react-native";

/** A map for screen tests: each marker is a labelled element, and gestures are events to fire. */
export function ListMap({
  ref,
  initialRegion,
  markers,
  onMove,
  onSettle,
  onPress,
  onMarkerPress,
  onPinDrop,
}) {
  function centreOn({ lat, lon }) {
    onSettle({ ...initialRegion, lat, lon });
  }

  function handlePan(point) {
    onMove(point, true);
    centreOn(point);
  }

  useImperativeHandle(ref, () => ({ centreOn, show: onSettle }));

  return (
    <View testID="map" onPan={handlePan} onTap={onPress}>
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          aria-label={marker.label}
          onPress={() => onMarkerPress(marker)}
          onDrop={marker.isDraggable ? (point) => onPinDrop(marker, point) : undefined}
        />
      ))}
    </View>
  );
}
