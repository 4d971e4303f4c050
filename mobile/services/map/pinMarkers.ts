import { resultOf, type Pin } from "@tackline/rules";
import type { ClusterMarker, PinMarker } from "../../types/map";
import { i18n, t } from "../i18n";
import { dotted } from "../labels/numberLabels";
import { outcomeLabel, pinName } from "../labels/pinLabels";
import type { PinCell } from "../pinService";

// Translating each cluster's label afresh would be a third of the cost of a pan.
const clusterLabels = new Map<string, string>();

function clusterLabel(count: number, hasFailed: boolean, isPending: boolean): string {
  const key = `${i18n.language} ${count} ${hasFailed} ${isPending}`;
  const label =
    clusterLabels.get(key) ??
    dotted(
      t("map.cluster", { count }),
      hasFailed && t("result.fail"),
      isPending && t("sync.state.pending"),
    );
  clusterLabels.set(key, label);
  return label;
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
    point: { lat, lon },
    bounds: { south, north, west, east },
    label: clusterLabel(count, failed > 0, pending > 0),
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
