import type { PinFace } from "../types/map";
import type { IconName } from "./icons";

export const PIN_ICONS: Record<PinFace, IconName> = {
  poi: "map-marker",
  photo: "camera",
  gauge: "gauge",
  core: "database-outline",
  failed: "close-thick",
};
