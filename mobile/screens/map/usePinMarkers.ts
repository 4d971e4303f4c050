import { canEdit } from "@tackline/rules";
import { useLoad } from "../../hooks/useLoad";
import { useAppSelector } from "../../hooks/useStore";
import { clusterMarker, pinMarker } from "../../services/map/pinMarkers";
import type { Viewport } from "../../services/map/region";
import { selectActor, selectIsProjectOpen } from "../../store/directorySlice";
import { loadClusters, selectClusters } from "../../store/mapSlice";
import type { MapMarker } from "../../types/map";

/** The project's pins that are in view, clustered. */
export function usePinMarkers(projectId: string, viewport: Viewport): MapMarker[] {
  const clusters = useAppSelector(selectClusters);
  const user = useAppSelector(selectActor);
  const isOpen = useAppSelector((state) => selectIsProjectOpen(state, projectId));
  useLoad(loadClusters, { projectId, viewport }, ["pin", "outbox"]);

  return clusters.map((cluster) =>
    cluster.pin
      ? pinMarker(cluster.pin, {
          isPending: cluster.pending > 0,
          isDraggable: isOpen && canEdit(user, cluster.pin),
        })
      : clusterMarker(cluster),
  );
}
