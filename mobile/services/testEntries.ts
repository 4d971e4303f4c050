import {
  criteriaOf,
  DEFAULT_MIN_PCT,
  nextCoreId,
  type CoreSample,
  type Criteria,
  type DensityTest,
  type GaugeReading,
  type Mix,
  type Verdict,
} from "@tackline/rules";
import type { PinFormParams } from "../types/navigation";

/** The values of a reading's or a core's form, not yet checked. */
export interface TestValues extends Partial<
  Omit<GaugeReading, keyof Verdict> & Omit<CoreSample, keyof Verdict>
> {
  /** The id of the mix whose current values judge the test. Blank keeps the values that it holds. */
  mixChoice?: string;
  /** `rollingCheck` as a form holds it, in text. */
  kind?: "rollingCheck" | "";
}

export const NO_MIX = "none";

const WITHOUT_MIX = { mixId: null, mixName: "", material: null, specMaxPct: null };

function carriedOver(last: DensityTest | null | undefined): TestValues {
  const { lot, lift, area = "mat", specMinPct = DEFAULT_MIN_PCT, mixId } = last ?? {};
  return { lot, lift, area, specMinPct, mixChoice: mixId ?? NO_MIX };
}

/** A retest is held to the same values as the test that it repeats. */
function repeating(retestOf: string, failed: DensityTest): TestValues {
  const { lot, lift, area, specMinPct, specMaxPct, mixId, mixName } = failed;
  return { lot, lift, area, specMinPct, specMaxPct, mixId, mixName, retestOf };
}

export function gaugeStart({ editing, retestOf, previous, nextTestNo }: PinFormParams): TestValues {
  if (editing?.gauge)
    return { ...editing.gauge, kind: editing.gauge.rollingCheck ? "rollingCheck" : "" };
  const { depthIn, targetDensity, material } = (retestOf ?? previous)?.gauge ?? {};
  const own = { testNo: nextTestNo, depthIn, targetDensity };
  return retestOf?.gauge
    ? { ...repeating(retestOf.id, retestOf.gauge), ...own, material }
    : { ...carriedOver(previous?.gauge), ...own };
}

export function coreStart({ editing, retestOf, previous }: PinFormParams): TestValues {
  if (editing?.core) return editing.core;
  return {
    ...(retestOf?.core ? repeating(retestOf.id, retestOf.core) : carriedOver(previous?.core)),
    coreId: retestOf?.core ? `${retestOf.core.coreId}R` : nextCoreId(previous?.core?.coreId),
    labStatus: "field",
  };
}

function criteriaFor(entries: TestValues, start: TestValues, mixes: Mix[]): Partial<Criteria> {
  const area = entries.area ?? "mat";
  const mix = mixes.find(({ id }) => id === (entries.mixChoice || start.mixId));
  if (entries.mixChoice) return mix ? criteriaOf(mix, area) : WITHOUT_MIX;
  // A test holds only the minimum of its own area, so the other one has to come from the mix.
  return mix && area !== start.area ? { specMinPct: criteriaOf(mix, area).specMinPct } : {};
}

/** A form's entries, together with what the form does not ask for. */
export function completeTest(entries: TestValues, start: TestValues, mixes: Mix[]): TestValues {
  const test = { ...start, ...entries, ...criteriaFor(entries, start, mixes) };
  return {
    ...test,
    moisturePct: test.material === "asphalt" ? (start.moisturePct ?? 0) : test.moisturePct,
    rollingCheck: entries.kind === "rollingCheck",
  };
}
