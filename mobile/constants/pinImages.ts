import corePending from "../assets/pins/core-pending.png";
import core from "../assets/pins/core.png";
import failedPending from "../assets/pins/failed-pending.png";
import failed from "../assets/pins/failed.png";
import gaugePending from "../assets/pins/gauge-pending.png";
import gauge from "../assets/pins/gauge.png";
import photoPending from "../assets/pins/photo-pending.png";
import photo from "../assets/pins/photo.png";
import poiPending from "../assets/pins/poi-pending.png";
import poi from "../assets/pins/poi.png";
import type { PinFace, PinMarker } from "../types/map";

const SYNCED: Record<PinFace, number> = { poi, photo, gauge, core, failed };
const PENDING: Record<PinFace, number> = {
  poi: poiPending,
  photo: photoPending,
  gauge: gaugePending,
  core: corePending,
  failed: failedPending,
};

export function pinImageOf({ face, isPending }: PinMarker): number {
  return isPending ? PENDING[face] : SYNCED[face];
}
