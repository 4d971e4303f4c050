import { jobTimeOf } from "@tackline/rules";
import { t } from "../i18n";
import { pinName } from "../labels/pinLabels";
import { jobMomentLabel, jobTimeLabel } from "../labels/shiftLabels";
import { limitsLabel, testNumber } from "../labels/testLabels";
import { percentColumn, textColumn, withUnit, type ColumnSet } from "./columns";
import { remarksOn, resultLabel } from "./dailyReport";
import { measurementColumns } from "./measurementColumns";
import { placeColumns } from "./placeColumns";

/** Every column of the PDF's tables and of the CSV, so that the two cannot disagree. */
export const testColumns = {
  ...placeColumns,
  ...measurementColumns,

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

  mix: () => textColumn(t("mix.title"), ({ test }) => test.mixName),
  material: () =>
    textColumn(
      t("mix.materialLabel"),
      ({ pin: { gauge } }) => gauge?.material && t(`mix.material.${gauge.material}`),
    ),
  lot: () => textColumn(t("test.lot"), ({ test }) => test.lot),
  lift: () => textColumn(t("field.lift"), ({ test }) => test.lift),
  area: () => textColumn(t("test.areaLabel"), ({ test }) => t(`test.area.${test.area}`)),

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
} satisfies ColumnSet;

export type ColumnName = keyof typeof testColumns;
