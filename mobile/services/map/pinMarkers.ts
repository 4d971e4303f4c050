import { resultOf, type Pin } from "@tackline/rules";
import type { ClusterMarker, PinMarker } from "../../types/map";
import { t } from "../i18n";
import { dotted } from "../labels/numberLabels";
import { outcomeLabel, pinName } from "../labels/pinLabels";
import type { PinCell } from "../pinService";

function toCentimetre(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

export function clusterMarker({
  lat,
  lon,
  south,
  north,
  west,
  east,
  count,
  failed,
  pending,
}: PinCell): ClusterMarker {
  return {
    kind: "cluster",
    key: `cluster ${south} ${west} ${count} ${failed} ${pending}`,
    // A mean's last digits depend on the order of adding, and a change in them would redraw the marker.
    point: { lat: toCentimetre(lat), lon: toCentimetre(lon) },
    bounds: { south, north, west, east },
    label: dotted(
      t("map.cluster", { count }),
      failed > 0 && t("result.fail"),
      pending > 0 && t("sync.state.pending"),
    ),
    count,
    hasFailed: failed > 0,
    isPending: pending > 0,
  };
}

export function pinMarker(
  pin: Pin,
  { isPending, isDraggable }: Pick<PinMarker, "isPending" | "isDraggable">,
): PinMarker {
  const hasFailed = resultOf(pin) === "fail" && !pin.gauge?.rollingCheck;
  return {
    kind: "pin",
    key: `${pin.id} ${hasFailed} ${isPending}`,
    pinId: pin.id,
    point: { lat: pin.lat, lon: pin.lon },
    label: dotted(pinName(pin), outcomeLabel(pin), isPending && t("sync.state.pending")),
    face: hasFailed ? "failed" : pin.type,
    isPending,
    isDraggable,
  };
}
