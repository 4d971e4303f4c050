import {
  formatStation,
  metresPer,
  type LatLon,
  type Stationing,
  type StationOffset,
  type StationUnit,
} from "@tackline/rules";
import { t } from "../i18n";
import { dotted, numberLabel, unbroken } from "./numberLabels";

export function distanceLabel(distance: number, unit: StationUnit): string {
  return t("units.withUnit", {
    value: numberLabel(distance, 0, unit === "ft" ? 1 : 2),
    unit: t(`units.${unit}`),
  });
}

/** `+12 ft right` */
export function offsetLabel(offset: number, unit: StationUnit): string {
  const distance = distanceLabel(Math.abs(offset), unit);
  if (distance === distanceLabel(0, unit)) return t("station.onLine");
  return t(offset > 0 ? "station.right" : "station.left", { distance });
}

export function stationOffsetLabel({ station, offset }: StationOffset, unit: StationUnit): string {
  return dotted(formatStation(station, unit), unbroken(offsetLabel(offset, unit)));
}

/** Where today's alignment puts a point. */
export function placeLabel(point: LatLon, stationing: Stationing | null): string {
  if (!stationing) return t("station.none");
  const located = stationing.locate(point);
  return located ? stationOffsetLabel(located, stationing.unit) : t("station.off");
}

export function coordinatesLabel({ lat, lon }: LatLon): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`.replaceAll("-", "−");
}

export function weakFixLabel(accuracyMetres: number | null, unit: StationUnit): string {
  return accuracyMetres === null
    ? t("pin.unknownFix")
    : t("pin.weakFix", { accuracy: accuracyLabel(accuracyMetres, unit) });
}

export function accuracyLabel(metres: number, unit: StationUnit): string {
  return `±${distanceLabel(Math.round(metres / metresPer[unit]), unit)}`;
}
