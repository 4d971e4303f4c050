import {
  dryDensityIn,
  resultOf,
  type CoreSample,
  type DensityTest,
  type GaugeNumbers,
  type GaugeReading,
  type Pin,
  type UnitSystem,
} from "@tackline/rules";
import type { Fact } from "../../types/fact";
import { t } from "../i18n";
import { dotted, measureLabel, numberLabel, percentLabel, unitLabel } from "./numberLabels";
import { coordinatesLabel, stationOffsetLabel } from "./placeLabels";

export const BLANK = "–";

export function orBlank(value: number | null, label: (value: number) => string): string {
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

/** Null for a pin that is no test, and for a core that awaits the lab. */
export function outcomeLabel(pin: Pick<Pin, "gauge" | "core">): string | null {
  if (pin.gauge?.rollingCheck) return t("test.rollingCheck");
  const result = resultOf(pin);
  return result && t(`result.${result}`);
}

export function savedLabel(pin: Pin): string {
  return dotted(t("pin.saved", { name: pinName(pin) }), outcomeLabel(pin));
}

export function dryDensityLabel(numbers: GaugeNumbers, units: UnitSystem): string {
  return t("units.withUnit", {
    value: numberLabel(dryDensityIn(numbers, units), 1),
    unit: unitLabel("density", units),
  });
}

function factIf(label: string, value: string | false): Fact[] {
  return value ? [{ label, value }] : [];
}

/** A test on a project without mixes or lots has only its minimum. */
function mixAndLotFacts({ specMinPct, specMaxPct, mixName, lot, area }: DensityTest): Fact[] {
  const statesArea = mixName !== "" || lot !== "" || area === "joint";
  return [
    { label: t("field.specMinPct"), value: percentLabel(specMinPct) },
    ...factIf(t("test.specMaxPct"), specMaxPct !== null && percentLabel(specMaxPct)),
    ...factIf(t("mix.title"), mixName),
    ...factIf(t("test.lot"), lot),
    ...factIf(t("test.areaLabel"), statesArea && t(`test.area.${area}`)),
  ];
}

function gaugeFacts(gauge: GaugeReading, units: UnitSystem): Fact[] {
  return [
    { label: t("field.wetDensity"), value: measureLabel(gauge.wetDensity, "density", units) },
    ...factIf(
      t("field.moisturePct"),
      gauge.material !== "asphalt" && percentLabel(gauge.moisturePct),
    ),
    { label: t("field.targetDensity"), value: measureLabel(gauge.targetDensity, "density", units) },
    ...mixAndLotFacts(gauge),
    { label: t("field.lift"), value: gauge.lift || BLANK },
    {
      label: t("field.depthIn"),
      value: orBlank(gauge.depthIn, (depth) => measureLabel(depth, "length", units)),
    },
    ...factIf(
      t("test.kind"),
      gauge.rollingCheck ? t("test.rollingCheck") : gauge.mixName && t("test.acceptance"),
    ),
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
    ...mixAndLotFacts(core),
    ...factIf(t("field.lift"), core.lift),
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
