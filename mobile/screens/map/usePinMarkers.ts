import { canEdit } from "@tackline/rules";
import { useMemo } from "react";
import { useLoad } from "../../hooks/useLoad";
import { useAppSelector } from "../../hooks/useStore";
import { clusterCells, gridOver } from "../../services/map/clusters";
import { clusterMarker, pinMarker } from "../../services/map/pinMarkers";
import type { Viewport } from "../../services/map/region";
import { selectActor, selectIsProjectOpen } from "../../store/directorySlice";
import { loadPinCells, selectPinCells } from "../../store/mapSlice";
import type { MapMarker } from "../../types/map";

/** The project's pins that are in view, clustered. */
export function usePinMarkers(projectId: string, viewport: Viewport): MapMarker[] {
  const cells = useAppSelector(selectPinCells);
  const user = useAppSelector(selectActor);
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  useLoad(loadPinCells, { projectId, grid: gridOver(viewport) }, ["pin", "outbox"]);

  const clusters = useMemo(() => clusterCells(cells, viewport), [cells, viewport]);
  return clusters.map((cluster) =>
    cluster.pin
      ? pinMarker(cluster.pin, {
          isPending: cluster.pending > 0,
          isDraggable: isOpen && canEdit(user, cluster.pin),
        })
      : clusterMarker(cluster),
  );
}
