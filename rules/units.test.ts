import { evaluateGauge } from "./quality/gauge";
import { fromStoredUnit, toStoredUnit } from "./units";

test("a density typed in kg/m³ comes back as typed", () => {
  const stored = toStoredUnit(2322.7, "density", "metric");

  expect(fromStoredUnit(stored, "density", "metric")).toBe(2322.7);
});

test("50.8 mm is stored as 2 inches", () => {
  expect(toStoredUnit(50.8, "length", "metric")).toBe(2);
});

test("a metric reading of exactly 91.95 % still rounds up to a pass", () => {
  const outcome = evaluateGauge({
    wetDensity: toStoredUnit(2206.8, "density", "metric"),
    moisturePct: 0,
    targetDensity: toStoredUnit(2400, "density", "metric"),
  });

  expect(outcome).toMatchObject({ compactionPct: 92, result: "pass" });
});
