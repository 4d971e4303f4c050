import { canEdit, type Stationing } from "@tackline/rules";
import { useMemo } from "react";
import { useLoad } from "../../hooks/useLoad";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useViewport, type ViewportTracker } from "../../hooks/useViewport";
import { alignmentOverlay, type Overlay } from "../../services/map/alignmentOverlay";
import { clusterMarker, pinMarker } from "../../services/map/pinMarkers";
import { selectActor, selectIsProjectOpen } from "../../store/directorySlice";
import { loadClusters, mapSettled, selectClustered } from "../../store/mapSlice";
import { showError } from "../../store/toastSlice";
import type { MapMarker, Region } from "../../types/map";

interface MapDrawing extends ViewportTracker {
  overlay: Overlay | null;
  pins: MapMarker[];
}

/** The alignment and the pins in view. Both follow a pan when its pins are loaded, in one render. */
export function useMapDrawing(
  projectId: string,
  stationing: Stationing | null,
  initialRegion: Region,
): MapDrawing {
  const dispatch = useAppDispatch();
  const { viewport, clusters } = useAppSelector(selectClustered);
  const user = useAppSelector(selectActor);
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  useLoad(loadClusters, projectId, ["pin", "outbox"]);
  const tracker = useViewport(initialRegion, (settled) => {
    dispatch(mapSettled(settled));
    dispatch(loadClusters(projectId)).catch((error) => dispatch(showError(error)));
  });

  const overlay = useMemo(
    () => stationing && viewport && alignmentOverlay(stationing, viewport),
    [stationing, viewport],
  );
  const pins = clusters.map((cluster) =>
    cluster.pin
      ? pinMarker(cluster.pin, {
          isPending: cluster.pending > 0,
          isDraggable: isOpen && canEdit(user, cluster.pin),
        })
      : clusterMarker(cluster),
  );
  return { ...tracker, overlay, pins };
}
