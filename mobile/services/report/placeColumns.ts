import { formatStation } from "@tackline/rules";
import { t } from "../i18n";
import { coordinatesLabel } from "../labels/placeLabels";
import { numberColumn, textColumn, withUnit, type ColumnSet, type PlacedTest } from "./columns";
import { type DailyReport } from "./dailyReport";

function inStationUnit(heading: string, { stationing, project }: DailyReport): string {
  return withUnit(heading, t(`units.${stationing?.unit ?? project.stationUnit}`));
}

function stationOf({ place }: PlacedTest, { stationing }: DailyReport): string | null {
  return stationing && place && formatStation(place.station, stationing.unit);
}

export const placeColumns = {
  station: (report) => textColumn(t("field.station"), (entry) => stationOf(entry, report)),
  location: (report) =>
    textColumn(
      t("field.station"),
      (entry) => stationOf(entry, report) ?? coordinatesLabel(entry.pin),
    ),
  stationValue: (report) =>
    numberColumn(
      inStationUnit(t("report.column.stationValue"), report),
      2,
      ({ place }) => place?.station,
    ),
  offset: (report) =>
    numberColumn(
      inStationUnit(t("field.offset"), report),
      report.stationing?.unit === "m" ? 2 : 1,
      ({ place }) => place?.offset,
    ),
  latitude: () => numberColumn(t("report.column.latitude"), 8, ({ pin }) => pin.lat),
  longitude: () => numberColumn(t("report.column.longitude"), 8, ({ pin }) => pin.lon),
} satisfies ColumnSet;
