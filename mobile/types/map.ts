import type { Bounds, LatLon, PinType } from "@tackline/rules";
import type { Ref } from "react";

/** The middle of the view, and how many degrees it spans. */
export interface Region extends LatLon {
  latSpan: number;
  lonSpan: number;
}

export interface Size {
  width: number;
  height: number;
}

export type BaseMap = "satellite" | "street";

export type PinFace = PinType | "failed";

interface MarkerBase {
  /** A marker with a new key is mounted afresh. */
  key: string;
  point: LatLon;
  /** For screen readers. */
  label: string;
}

export interface PinMarker extends MarkerBase {
  kind: "pin";
  pinId: string;
  face: PinFace;
  isPending: boolean;
  isDraggable: boolean;
}

export interface ClusterMarker extends MarkerBase {
  kind: "cluster";
  count: number;
  bounds: Bounds;
  hasFailed: boolean;
  isPending: boolean;
}

/** A station's label, a tapped point of a new alignment, or where the user stands. */
export interface PlainMarker extends MarkerBase {
  kind: "station" | "vertex" | "user";
}

export type MapMarker = PinMarker | ClusterMarker | PlainMarker;

export interface MapLine {
  key: string;
  points: LatLon[];
  color: string;
  width: number;
}

export interface MapHandle {
  /** Keeps the zoom. */
  centreOn(point: LatLon): void;
  show(region: Region): void;
}

/** The map draws what it is given, later lines over earlier ones, and reports gestures. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: Region;
  baseMap: BaseMap;
  lines: MapLine[];
  markers: MapMarker[];
  /** On every frame of a move. */
  onMove?(centre: LatLon, isGesture: boolean): void;
  onSettle(region: Region): void;
  onPress?(point: LatLon): void;
  onMarkerPress?(marker: MapMarker): void;
  onPinDrop?(marker: PinMarker, point: LatLon): void;
}
