import {
  boundsOf,
  createStationing,
  type LatLon,
  type StationUnit,
  type Vertex,
} from "@tackline/rules";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { palette } from "../../constants/theme";
import { useDevice } from "../../hooks/useDevice";
import { useAppSelector } from "../../hooks/useStore";
import { useViewport } from "../../hooks/useViewport";
import { alignmentOverlay } from "../../services/map/alignmentOverlay";
import { NOWHERE_IN_PARTICULAR, regionShowing, workingRegion } from "../../services/map/region";
import { selectBaseMap, selectFix } from "../../store/mapSlice";
import type { MapHandle, MapMarker } from "../../types/map";

interface Props {
  vertices: Vertex[];
  unit: StationUnit;
  /** A line to bring into view whenever it changes. */
  framed: LatLon[] | null;
  tapped: LatLon[];
  onTap?(point: LatLon): void;
}

/** The line as it would be saved. */
export function AlignmentMap({ vertices, unit, framed, tapped, onTap }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const baseMap = useAppSelector(selectBaseMap);
  const fix = useAppSelector(selectFix);
  const mapRef = useRef<MapHandle>(null);
  const frame = useMemo(() => framed && regionShowing(boundsOf(framed)), [framed]);
  const [initialRegion] = useState(frame ?? (fix ? workingRegion(fix) : NOWHERE_IN_PARTICULAR));
  const { viewport, handleLayout, handleSettle } = useViewport(initialRegion);
  const stationing = useMemo(() => createStationing(vertices, unit), [vertices, unit]);
  const { lines, markers } = useMemo(
    () => alignmentOverlay(stationing, viewport),
    [stationing, viewport],
  );
  const dots = tapped.map((point, index): MapMarker => ({
    kind: "vertex",
    key: `vertex ${index}`,
    point,
    label: t("alignment.point", { number: index + 1 }),
  }));

  useEffect(() => {
    if (frame) mapRef.current?.show(frame);
  }, [frame]);

  return (
    <View style={styles.map} onLayout={handleLayout}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        baseMap={baseMap}
        lines={lines}
        markers={[...markers, ...dots]}
        onSettle={handleSettle}
        onPress={onTap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: palette.unloadedMap },
});
