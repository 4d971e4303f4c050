import {
  courseBetween,
  type Bounds,
  type LatLon,
  type Pin,
  type Stationing,
} from "@tackline/rules";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Crosshair } from "../../components/Crosshair";
import { commonStyles } from "../../constants/styles";
import { useDevice } from "../../hooks/useDevice";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { NOWHERE_IN_PARTICULAR, regionShowing, workingRegion } from "../../services/map/region";
import { selectBaseMap, selectFix } from "../../store/mapSlice";
import { findPin, findPinsWithin } from "../../store/pinSlice";
import type { MapMarker, PinMarker } from "../../types/map";
import { MapControls } from "./MapControls";
import { MovePinDialog } from "./MovePinDialog";
import { PinChooser } from "./PinChooser";
import { useMapCamera } from "./useMapCamera";
import { useMapDrawing } from "./useMapDrawing";

interface Props {
  projectId: string;
  stationing: Stationing | null;
  home: LatLon | null;
  focus: LatLon | undefined;
  onOpenPin(pinId: string): void;
}

// Zooming in does not part pins that are closer together than this, so they are listed.
const INSEPARABLE_METRES = 12;

function isOneSpot({ south, west, north, east }: Bounds): boolean {
  return (
    courseBetween({ lat: south, lon: west }, { lat: north, lon: east }).metres < INSEPARABLE_METRES
  );
}

export function JobMap({ projectId, stationing, home, focus, onOpenPin }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const dispatch = useAppDispatch();
  const baseMap = useAppSelector(selectBaseMap);
  const fix = useAppSelector(selectFix);
  const [initialRegion] = useState(home ? workingRegion(home) : NOWHERE_IN_PARTICULAR);
  const { overlay, pins, handleLayout, handleSettle } = useMapDrawing(
    projectId,
    stationing,
    initialRegion,
  );
  const { mapRef, aimAt, show, handleMove } = useMapCamera({ stationing, home, focus });
  const [choices, setChoices] = useState<Pin[] | null>(null);
  const [drop, setDrop] = useState<{ pin: Pin; to: LatLon } | null>(null);
  const [dragCount, setDragCount] = useState(0);

  // A dragged marker stays where it was dropped until it is mounted afresh.
  const freshPins = pins.map((marker) => ({ ...marker, key: `${marker.key} ${dragCount}` }));
  const user: MapMarker[] = fix
    ? [{ kind: "user", key: "user", point: fix, label: t("map.you") }]
    : [];

  async function handleMarkerPress(marker: MapMarker): Promise<void> {
    if (marker.kind === "pin") onOpenPin(marker.pinId);
    if (marker.kind !== "cluster") return;
    if (isOneSpot(marker.bounds))
      setChoices(await dispatch(findPinsWithin(projectId, marker.bounds)));
    else show(regionShowing(marker.bounds, 2.5));
  }

  async function handlePinDrop({ pinId }: PinMarker, to: LatLon): Promise<void> {
    const pin = await dispatch(findPin(pinId));
    setDrop(pin && { pin, to });
  }

  function handleDragOver(): void {
    setDrop(null);
    setDragCount(dragCount + 1);
  }

  return (
    <View style={commonStyles.fill} onLayout={handleLayout}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        baseMap={baseMap}
        lines={overlay?.lines ?? []}
        markers={[...(overlay?.markers ?? []), ...user, ...freshPins]}
        onMove={handleMove}
        onSettle={handleSettle}
        onPress={aimAt}
        onMarkerPress={handleMarkerPress}
        onPinDrop={handlePinDrop}
      />
      <Crosshair />
      <MapControls projectId={projectId} stationing={stationing} onGoTo={aimAt} />
      {choices && (
        <PinChooser
          pins={choices}
          stationing={stationing}
          onChoose={onOpenPin}
          onClose={() => setChoices(null)}
        />
      )}
      {drop && (
        <MovePinDialog
          {...drop}
          stationing={stationing}
          onMoved={handleDragOver}
          onCancel={handleDragOver}
        />
      )}
    </View>
  );
}
