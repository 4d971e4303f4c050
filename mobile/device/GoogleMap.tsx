import type { LatLon } from "@tackline/rules";
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, {
  Marker,
  Polyline,
  type LatLng,
  type Region as NativeRegion,
} from "react-native-maps";
import { MarkerFace } from "../components/MarkerFace";
import { pinImageOf } from "../constants/pinImages";
import type { MapMarker, MapViewProps, Region } from "../types/map";

const MIDDLE = { x: 0.5, y: 0.5 };
// Android ignores `icon`. On iOS, `image` is a view, which would need tracking.
const PICTURE_PROP = Platform.OS === "ios" ? "icon" : "image";
const MOVE_MS = 300;
const DRAWING_MS = 500;
const LAYERS: Record<MapMarker["kind"], number> = {
  station: 1,
  vertex: 2,
  user: 2,
  cluster: 3,
  pin: 4,
};

function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

function toLatLon({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

function toNativeRegion(region: Region): NativeRegion {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lonSpan };
}

function GoogleMarker({
  marker,
  onMarkerPress,
  onPinDrop,
}: { marker: MapMarker } & Pick<MapViewProps, "onMarkerPress" | "onPinDrop">): ReactNode {
  // A marker that tracks its view is redrawn on every frame, so it does that only until first drawn.
  const [isDrawing, setDrawing] = useState(marker.kind !== "pin");
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  const common = {
    coordinate: toLatLng(marker.point),
    anchor: MIDDLE,
    zIndex: LAYERS[marker.kind],
    accessibilityLabel: marker.label,
    tracksViewChanges: isDrawing,
    stopPropagation: true,
    onPress: () => onMarkerPress?.(marker),
  };
  if (marker.kind !== "pin")
    return (
      <Marker {...common}>
        <MarkerFace marker={marker} />
      </Marker>
    );
  return (
    <Marker
      {...common}
      {...{ [PICTURE_PROP]: pinImageOf(marker) }}
      draggable={marker.isDraggable}
      onDragEnd={({ nativeEvent }) => onPinDrop?.(marker, toLatLon(nativeEvent.coordinate))}
    />
  );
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
      {lines.map(({ key, points, color, width }, index) => (
        <Polyline
          key={key}
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index}
        />
      ))}
      {markers.map((marker) => (
        <GoogleMarker
          key={marker.key}
          marker={marker}
          onMarkerPress={onMarkerPress}
          onPinDrop={onPinDrop}
        />
      ))}
    </MapView>
  );
}
