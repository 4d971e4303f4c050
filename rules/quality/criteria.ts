import type { GaugeReading, TestArea } from "../records/densityTests";
import type { Unstamped } from "../records/envelope";
import type { Mix } from "../records/mix";

/** What a test copies from its mix. A core has no use for the material or the target. */
export type Criteria = Pick<
  GaugeReading,
  "mixId" | "mixName" | "material" | "targetDensity" | "specMinPct" | "specMaxPct"
>;

export function criteriaOf(mix: Omit<Unstamped<Mix>, "projectId">, area: TestArea): Criteria {
  return {
    mixId: mix.id,
    mixName: mix.name,
    material: mix.material,
    targetDensity: mix.targetDensity,
    specMinPct: area === "joint" ? mix.jointMinPct : mix.matMinPct,
    specMaxPct: mix.maxPct,
  };
}

const DECIDING = ["material", "targetDensity", "specMinPct", "specMaxPct"] as const;

/** Whether the mix would now judge a test by other values than the test holds. */
export function hasMixChanged(test: Partial<Criteria>, mix: Mix, area: TestArea): boolean {
  const current = criteriaOf(mix, area);
  return DECIDING.some((name) => test[name] !== undefined && test[name] !== current[name]);
}
