import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { type Region as NativeRegion } from "react-native-maps";
import useLatestCallback from "use-latest-callback";
import type { MapLine, MapViewProps, Region } from "../types/map";
import { GoogleLine } from "./GoogleLine";
import { GoogleMarker } from "./GoogleMarker";
import { toLatLng, toLatLon } from "./latLng";

const MOVE_MS = 300;

function ignore(): void {}

function toNativeRegion(region: Region): NativeRegion {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lonSpan };
}

/** Lines of one colour share a layer, so a tick that comes or goes moves none of the others. */
function layerOf({ color }: MapLine, lines: MapLine[]): number {
  return lines.findIndex((line) => line.color === color);
}

export function GoogleMap({
  ref,
  initialRegion,
  baseMap,
  lines,
  markers,
  onMove,
  onSettle,
  onPress,
  onMarkerPress,
  onPinDrop,
}: MapViewProps): ReactNode {
  const map = useRef<MapView>(null);
  const isReady = useRef(false);
  const earlyMoves = useRef<(() => void)[]>([]);
  // These two never change, so a marker whose data is the same does not render again.
  const handleMarkerPress = useLatestCallback(onMarkerPress ?? ignore);
  const handlePinDrop = useLatestCallback(onPinDrop ?? ignore);

  /** The native map drops a move that comes before it is ready. */
  function whenReady(move: () => void): void {
    if (isReady.current) move();
    else earlyMoves.current.push(move);
  }

  function handleReady(): void {
    isReady.current = true;
    earlyMoves.current.splice(0).forEach((move) => move());
  }

  useImperativeHandle(ref, () => ({
    centreOn: (point) =>
      whenReady(() =>
        map.current?.animateCamera({ center: toLatLng(point) }, { duration: MOVE_MS }),
      ),
    show: (region) =>
      whenReady(() => map.current?.animateToRegion(toNativeRegion(region), MOVE_MS)),
  }));

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider="google"
      mapType={baseMap === "satellite" ? "hybrid" : "standard"}
      initialRegion={toNativeRegion(initialRegion)}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={handleReady}
      onRegionChange={(region, { isGesture = false }) => onMove?.(toLatLon(region), isGesture)}
      onRegionChangeComplete={(region) =>
        onSettle({
          ...toLatLon(region),
          latSpan: region.latitudeDelta,
          lonSpan: region.longitudeDelta,
        })
      }
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== "marker-press" && onPress?.(toLatLon(nativeEvent.coordinate))
      }
    >
      {lines.map((line) => (
        <GoogleLine key={line.key} line={line} zIndex={layerOf(line, lines)} />
      ))}
      {markers.map((marker) => (
        <GoogleMarker
          key={marker.key}
          marker={marker}
          onMarkerPress={handleMarkerPress}
          onPinDrop={handlePinDrop}
        />
      ))}
    </MapView>
  );
}
