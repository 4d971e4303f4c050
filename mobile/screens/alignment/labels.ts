import {
  formatStation,
  metresPer,
  type Equation,
  type FileAlignment,
  type RankedSystem,
  type StatedSystem,
  type Stationing,
  type StationUnit,
} from "@tackline/rules";
import { t } from "../../services/i18n";
import { distanceLabel } from "../../services/labels/placeLabels";

const NEAR_METRES = 5000;
const METRES_PER_MILE = 5280 * metresPer.ft;

export function equationLabel({ back, ahead }: Equation, unit: StationUnit): string {
  return t("equation.name", { back: formatStation(back, unit), ahead: formatStation(ahead, unit) });
}

export function rangeOf({ firstStation, lastStation, unit }: Stationing): {
  first: string;
  last: string;
} {
  return { first: formatStation(firstStation, unit), last: formatStation(lastStation, unit) };
}

/** Why the line has no such station. */
export function missingStationLabel(station: number, stationing: Stationing): string {
  const { equations, unit } = stationing;
  const jump = equations.find(({ back, ahead }) => back < station && station < ahead);
  if (!jump) return t("station.outOfRange", rangeOf(stationing));
  return t("equation.gap", {
    station: formatStation(station, unit),
    equation: equationLabel(jump, unit),
  });
}

/** Where a coordinate system would put the line. */
export function fitLabel(system: RankedSystem, unit: StationUnit): string | null {
  if (!system.holdsLine) return t("coordinateSystem.outside");
  if (system.metresAway === null) return null;
  if (system.metresAway < NEAR_METRES) return t("coordinateSystem.near");
  const distance =
    unit === "ft"
      ? t("coordinateSystem.miles", { value: Math.round(system.metresAway / METRES_PER_MILE) })
      : t("coordinateSystem.kilometres", { value: Math.round(system.metresAway / 1000) });
  return t("coordinateSystem.away", { distance });
}

export function lengthLabel({ metres }: FileAlignment, unit: StationUnit): string {
  return metres === null ? "" : distanceLabel(Math.round(metres / metresPer[unit]), unit);
}

/** Why the foreman has to choose a coordinate system. */
export function whyAskedLabel(stated: StatedSystem | null): string {
  if (!stated) return t("fileProblem.needsCoordinateSystem");
  return stated.epsg === null
    ? t("coordinateSystem.unknown", { system: stated.name })
    : t("fileProblem.outsideZone", { system: stated.name });
}
