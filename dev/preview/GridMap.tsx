import type { LatLon } from "@tackline/rules";
import {
  useImperativeHandle,
  useState,
  type CSSProperties,
  type PointerEvent,
  type ReactNode,
} from "react";
import { Image, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { MarkerFace } from "../../mobile/components/MarkerFace";
import { pinImageOf } from "../../mobile/constants/pinImages";
import { palette, TOUCH_SIZE } from "../../mobile/constants/theme";
import type { MapMarker, MapViewProps, Size } from "../../mobile/types/map";
import { followPointer } from "./followPointer";
import {
  cameraShowing,
  pixelOf,
  pointAt,
  regionOf,
  zoomed,
  type GridCamera,
  type Pixel,
} from "./gridCamera";

const LONG_PRESS_MS = 400;
const GROUND = { satellite: palette.unloadedMap, street: "#e3e5e6" };
const UNMEASURED: Size = { width: 1, height: 1 };

/** Stands in for Google's map: a grey grid that pans, zooms with the wheel, and lets pins be dragged. */
export function GridMap({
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
  const [size, setSize] = useState(UNMEASURED);
  const [region, setRegion] = useState(initialRegion);
  const [dragged, setDragged] = useState<{ key: string; point: LatLon } | null>(null);
  const camera = cameraShowing(region, size);

  function settle(next: GridCamera, within: Size = size): void {
    setRegion(regionOf(next, within));
    if (within !== UNMEASURED) onSettle(regionOf(next, within));
  }

  useImperativeHandle(ref, () => ({
    centreOn: ({ lat, lon }) => settle({ ...camera, lat, lon }),
    show: (next) => (size === UNMEASURED ? setRegion(next) : settle(cameraShowing(next, size))),
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0 || layout.height === 0) return;
    setSize(layout);
    settle(size === UNMEASURED ? cameraShowing(region, layout) : camera, layout);
  }

  function handlePointerDown(down: PointerEvent<HTMLElement>, marker?: MapMarker): void {
    down.stopPropagation();
    const box = down.currentTarget.getBoundingClientRect();
    const tapped = pointAt(camera, {
      x: down.clientX - box.x - box.width / 2,
      y: down.clientY - box.y - box.height / 2,
    });
    const pin = marker?.kind === "pin" && marker.isDraggable ? marker : null;
    const panned = (by: Pixel): GridCamera => ({
      ...camera,
      ...pointAt(camera, { x: -by.x, y: -by.y }),
    });

    followPointer(down, {
      onTap: () => (marker ? onMarkerPress?.(marker) : onPress?.(tapped)),
      onDrag(by, heldMs) {
        if (pin && heldMs > LONG_PRESS_MS)
          return setDragged({ key: pin.key, point: pointAt({ ...camera, ...pin.point }, by) });
        setRegion(regionOf(panned(by), size));
        onMove?.(panned(by), true);
      },
      onDrop: (by, heldMs) =>
        pin && heldMs > LONG_PRESS_MS
          ? onPinDrop?.(pin, pointAt({ ...camera, ...pin.point }, by))
          : settle(panned(by)),
    });
  }

  function onScreen(point: LatLon): [number, number] {
    const { x, y } = pixelOf(camera, point);
    return [x + size.width / 2, y + size.height / 2];
  }

  function renderMarker(marker: MapMarker): ReactNode {
    const [left, top] = onScreen(dragged?.key === marker.key ? dragged.point : marker.point);
    return (
      <div
        key={marker.key}
        role="img"
        aria-label={marker.label}
        style={{ ...centred, left, top }}
        onPointerDown={(down) => handlePointerDown(down, marker)}
      >
        {marker.kind === "pin" ? (
          <Image source={pinImageOf(marker)} style={styles.pin} />
        ) : (
          <MarkerFace marker={marker} />
        )}
      </div>
    );
  }

  const backgroundPosition = onScreen(initialRegion)
    .map((pixels) => `${pixels % 80}px`)
    .join(" ");
  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <div
        data-testid="map"
        style={{ ...grid, backgroundColor: GROUND[baseMap], backgroundPosition }}
        onPointerDown={handlePointerDown}
        onWheel={({ deltaY }) => settle(zoomed(camera, 2 ** (deltaY / 300)))}
      >
        <svg width="100%" height="100%" fill="none" strokeLinejoin="round">
          {lines.map(({ key, points, color, width }) => (
            <polyline
              key={key}
              points={points.map(onScreen).join(" ")}
              stroke={color}
              strokeWidth={width}
            />
          ))}
        </svg>
        {markers.map(renderMarker)}
      </div>
    </View>
  );
}

const grid: CSSProperties = {
  position: "absolute",
  inset: 0,
  overflow: "clip",
  touchAction: "none",
  userSelect: "none",
  backgroundImage:
    "linear-gradient(#0001 1px, transparent 1px), linear-gradient(90deg, #0001 1px, transparent 1px)",
  backgroundSize: "80px 80px",
};
const centred: CSSProperties = { position: "absolute", transform: "translate(-50%, -50%)" };
const styles = StyleSheet.create({ pin: { width: TOUCH_SIZE, height: TOUCH_SIZE } });
