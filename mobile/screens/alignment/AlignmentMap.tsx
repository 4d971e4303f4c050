import { boundsOf, type LatLon, type Stationing, type Vertex } from "@tackline/rules";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { palette } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { useAppSelector } from "../../hooks/useStore";
import { useViewport } from "../../hooks/useViewport";
import {
  NOWHERE_IN_PARTICULAR,
  regionShowing,
  workingRegion,
  type Viewport,
} from "../../services/map/region";
import { selectBaseMap, selectFix } from "../../store/mapSlice";
import type { MapHandle, MapMarker } from "../../types/map";
import { pointsOf, type Line } from "./line";
import { previewOverlay } from "./previewOverlay";

interface Props {
  line: Line;
  vertices: Vertex[];
  stationing: Stationing | null;
  onChange(line: Line): void;
}

/** The line as it would be saved. */
export function AlignmentMap({ line, vertices, stationing, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const baseMap = useAppSelector(selectBaseMap);
  const fix = useAppSelector(selectFix);
  const mapRef = useRef<MapHandle>(null);
  const frame = useMemo(
    () => (line.kind === "tapped" ? null : regionShowing(boundsOf(pointsOf(line)))),
    [line],
  );
  const [initialRegion] = useState(frame ?? (fix ? workingRegion(fix) : NOWHERE_IN_PARTICULAR));
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const { handleLayout, handleSettle } = useViewport(initialRegion, setViewport);
  const overlay = useMemo(
    () => stationing && viewport && previewOverlay(vertices, stationing, viewport),
    [vertices, stationing, viewport],
  );
  const tapped = line.kind === "tapped" ? line.points : [];
  const dots = tapped.map((point, index): MapMarker => ({
    kind: "vertex",
    key: `vertex ${index}`,
    point,
    label: t("alignment.point", { number: index + 1 }),
  }));

  useEffect(() => {
    if (frame) mapRef.current?.show(frame);
  }, [frame]);

  function handlePress(point: LatLon): void {
    if (line.kind === "tapped") onChange({ ...line, points: [...line.points, point] });
  }

  return (
    <View style={styles.map} onLayout={handleLayout}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        baseMap={baseMap}
        lines={overlay?.lines ?? []}
        markers={[...(overlay?.markers ?? []), ...dots]}
        onSettle={handleSettle}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: palette.unloadedMap },
});
