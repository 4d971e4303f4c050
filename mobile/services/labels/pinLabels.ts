import {
  dryDensityOf,
  fromStoredUnit,
  resultOf,
  type CoreSample,
  type GaugeNumbers,
  type GaugeReading,
  type Pin,
  type UnitSystem,
} from "@tackline/rules";
import type { Fact } from "../../types/fact";
import { t } from "../i18n";
import { dotted, measureLabel, numberLabel, percentLabel, unitLabel } from "./numberLabels";
import { coordinatesLabel, stationOffsetLabel } from "./placeLabels";

const BLANK = "–";

function orBlank(value: number | null, label: (value: number) => string): string {
  return value === null ? BLANK : label(value);
}

export function pinName({
  type,
  title,
  gauge,
  core,
}: Pick<Pin, "type" | "title" | "gauge" | "core">): string {
  if (gauge) return t("gauge.name", { testNo: gauge.testNo });
  if (core) return t("core.name", { coreId: core.coreId });
  return title || t(`pin.type.${type}`);
}

export function savedLabel(pin: Pin): string {
  const result = resultOf(pin);
  return dotted(t("pin.saved", { name: pinName(pin) }), result && t(`result.${result}`));
}

/** Worked out in the user's unit: converting the stored, rounded figure would round twice. */
export function dryDensityLabel(numbers: GaugeNumbers, units: UnitSystem): string {
  const wetDensity = fromStoredUnit(numbers.wetDensity, "density", units);
  const dryDensity = dryDensityOf({ ...numbers, wetDensity });
  return t("units.withUnit", {
    value: numberLabel(dryDensity, 1),
    unit: unitLabel("density", units),
  });
}

function gaugeFacts(gauge: GaugeReading, units: UnitSystem): Fact[] {
  return [
    { label: t("field.wetDensity"), value: measureLabel(gauge.wetDensity, "density", units) },
    { label: t("field.moisturePct"), value: percentLabel(gauge.moisturePct) },
    { label: t("field.targetDensity"), value: measureLabel(gauge.targetDensity, "density", units) },
    { label: t("field.specMinPct"), value: percentLabel(gauge.specMinPct) },
    { label: t("field.lift"), value: gauge.lift || BLANK },
    {
      label: t("field.depthIn"),
      value: orBlank(gauge.depthIn, (depth) => measureLabel(depth, "length", units)),
    },
  ];
}

function coreFacts(core: CoreSample, units: UnitSystem): Fact[] {
  return [
    { label: t("field.bulkSG"), value: orBlank(core.bulkSG, (gravity) => numberLabel(gravity, 3)) },
    { label: t("field.maxSG"), value: orBlank(core.maxSG, (gravity) => numberLabel(gravity, 3)) },
    {
      label: t("field.thickness"),
      value: orBlank(core.thickness, (inches) => measureLabel(inches, "length", units)),
    },
    { label: t("field.specMinPct"), value: percentLabel(core.specMinPct) },
    { label: t("field.labStatus"), value: t(`core.lab.${core.labStatus}`) },
  ];
}

/** What was typed into a test's form. */
export function testFacts({ gauge, core }: Pin, units: UnitSystem): Fact[] {
  if (gauge) return gaugeFacts(gauge, units);
  return core ? coreFacts(core, units) : [];
}

export function recordedStationLabel({ station, offset, stationUnit }: Pin): string {
  if (station === null || offset === null || stationUnit === null) return BLANK;
  return stationOffsetLabel({ station, offset }, stationUnit);
}

/** Everything by which two versions of a pin can differ. */
export function pinFacts(pin: Pin, units: UnitSystem): Fact[] {
  const test = pin.gauge ?? pin.core;
  return [
    { label: t("field.title"), value: pinName(pin) },
    { label: t("field.station"), value: recordedStationLabel(pin) },
    { label: t("field.coordinates"), value: coordinatesLabel(pin) },
    ...testFacts(pin, units),
    ...(test
      ? [{ label: t("field.compactionPct"), value: orBlank(test.compactionPct, percentLabel) }]
      : []),
  ];
}
