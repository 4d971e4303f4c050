import {
  dryDensityIn,
  formatStation,
  jobTimeOf,
  type GaugeReading,
  type Pin,
} from "@tackline/rules";
import { t } from "../i18n";
import { unitLabel } from "../labels/numberLabels";
import { pinName } from "../labels/pinLabels";
import { jobMomentLabel, jobTimeLabel } from "../labels/shiftLabels";
import { limitsLabel, testNumber } from "../labels/testLabels";
import {
  measureColumn,
  numberColumn,
  percentColumn,
  textColumn,
  withUnit,
  type TestColumn,
} from "./columns";
import { remarksOn, resultLabel, type DailyReport } from "./dailyReport";

/** Asphalt has no moisture, and so no dry density. */
function moistReading({ gauge }: Pin): GaugeReading | null {
  return gauge?.material === "asphalt" ? null : gauge;
}

function inStationUnit(heading: string, { stationing, project }: DailyReport): string {
  return withUnit(heading, t(`units.${stationing?.unit ?? project.stationUnit}`));
}

/** Every column of the PDF's tables and of the CSV, so that the two cannot disagree. */
export const testColumns = {
  name: () => textColumn(t("report.column.test"), ({ pin }) => pinName(pin)),
  type: () => textColumn(t("report.column.type"), ({ pin }) => t(`pin.type.${pin.type}`)),
  number: () => textColumn(t("report.column.testNo"), ({ pin }) => testNumber(pin)),
  shift: ({ day }) => textColumn(t("shift.label"), () => day),
  time: ({ project }) =>
    textColumn(t("report.column.time"), ({ pin }) => jobTimeLabel(pin.createdAt, project.timeZone)),
  moment: ({ project }) =>
    textColumn(t("report.column.time"), ({ pin }) =>
      jobMomentLabel(pin.createdAt, project.timeZone),
    ),
  isoMoment: ({ project }) =>
    textColumn(withUnit(t("report.column.time"), project.timeZone), ({ pin }) => {
      const { day, time } = jobTimeOf(pin.createdAt, project.timeZone);
      return `${day} ${time}`;
    }),
  technician: ({ names }) =>
    textColumn(t("report.column.technician"), ({ pin }) => names[pin.createdBy]),

  station: ({ stationing }) =>
    textColumn(
      t("field.station"),
      ({ place }) => stationing && place && formatStation(place.station, stationing.unit),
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

  mix: () => textColumn(t("mix.title"), ({ test }) => test.mixName),
  material: () =>
    textColumn(
      t("mix.materialLabel"),
      ({ pin: { gauge } }) => gauge?.material && t(`mix.material.${gauge.material}`),
    ),
  lot: () => textColumn(t("test.lot"), ({ test }) => test.lot),
  lift: () => textColumn(t("field.lift"), ({ test }) => test.lift),
  area: () => textColumn(t("test.areaLabel"), ({ test }) => t(`test.area.${test.area}`)),

  depth: ({ units }) =>
    measureColumn(t("field.depthIn"), "length", units, ({ pin }) => pin.gauge?.depthIn),
  wetDensity: ({ units }) =>
    measureColumn(t("field.wetDensity"), "density", units, ({ pin }) => pin.gauge?.wetDensity),
  moisture: () =>
    percentColumn(t("field.moisturePct"), ({ pin }) => moistReading(pin)?.moisturePct),
  dryDensity: ({ units }) =>
    numberColumn(
      withUnit(t("report.column.dryDensity"), unitLabel("density", units)),
      1,
      ({ pin }) => {
        const reading = moistReading(pin);
        return reading && dryDensityIn(reading, units);
      },
    ),
  target: ({ units }) =>
    measureColumn(
      t("report.column.target"),
      "density",
      units,
      ({ pin }) => pin.gauge?.targetDensity,
    ),

  thickness: ({ units }) =>
    measureColumn(t("field.thickness"), "length", units, ({ pin }) => pin.core?.thickness),
  bulkSG: () => numberColumn(t("field.bulkSG"), 3, ({ pin }) => pin.core?.bulkSG),
  maxSG: () => numberColumn(t("field.maxSG"), 3, ({ pin }) => pin.core?.maxSG),
  airVoids: () => percentColumn(t("report.column.airVoids"), ({ pin }) => pin.core?.airVoidsPct),
  labStatus: () =>
    textColumn(t("field.labStatus"), ({ pin }) => pin.core && t(`core.lab.${pin.core.labStatus}`)),

  compaction: () => percentColumn(t("field.compactionPct"), ({ test }) => test.compactionPct),
  minimum: () => percentColumn(t("field.specMinPct"), ({ test }) => test.specMinPct),
  maximum: () => percentColumn(t("test.specMaxPct"), ({ test }) => test.specMaxPct),
  limits: () =>
    textColumn(t("lots.limits"), ({ test }) => limitsLabel(test.specMinPct, test.specMaxPct)),
  result: () => textColumn(t("report.column.result"), resultLabel),
  counted: () =>
    textColumn(t("report.column.counted"), ({ standing }) =>
      t(standing === "counted" ? "report.yes" : "report.no"),
    ),
  remarks: ({ names }) =>
    textColumn(t("report.column.remarks"), (entry) => remarksOn(entry, names)),
} satisfies Record<string, (report: DailyReport) => TestColumn>;

export type ColumnName = keyof typeof testColumns;
