import { dryDensityIn, type GaugeReading, type Pin } from "@tackline/rules";
import { t } from "../i18n";
import { unitLabel } from "../labels/numberLabels";
import {
  measureColumn,
  numberColumn,
  percentColumn,
  textColumn,
  withUnit,
  type ColumnSet,
} from "./columns";

/** Asphalt has no moisture, and so no dry density. */
function moistReading({ gauge }: Pin): GaugeReading | null {
  return gauge?.material === "asphalt" ? null : gauge;
}

export const measurementColumns = {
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
} satisfies ColumnSet;
