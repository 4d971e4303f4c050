import type { IconName } from "../components/Icon";
import type { PinFace } from "../types/map";

export const PIN_ICONS: Record<PinFace, IconName> = {
  poi: "map-marker",
  photo: "camera",
  gauge: "gauge",
  core: "database-outline",
  failed: "close-thick",
};
