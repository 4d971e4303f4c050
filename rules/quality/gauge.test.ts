import { evaluateGauge } from "./gauge";

test("wet 145 at 5 % moisture against 145 passes at 95.2 %", () => {
  expect(
    evaluateGauge({ wetDensity: 145, moisturePct: 5, targetDensity: 145, specMinPct: 92 }),
  ).toEqual({
    dryDensity: 138.1,
    compactionPct: 95.2,
    result: "pass",
  });
});

test("91.95 % passes, because the rounded figure decides", () => {
  expect(evaluateGauge({ wetDensity: 140, moisturePct: 5, targetDensity: 145 })).toMatchObject({
    compactionPct: 92,
    result: "pass",
  });
});

test("a reading under 92 % fails when no minimum is given", () => {
  expect(evaluateGauge({ wetDensity: 139.9, moisturePct: 5, targetDensity: 145 })).toMatchObject({
    compactionPct: 91.9,
    result: "fail",
  });
});

test("a stricter minimum fails a reading that 92 would pass", () => {
  expect(
    evaluateGauge({ wetDensity: 145, moisturePct: 5, targetDensity: 145, specMinPct: 96 }).result,
  ).toBe("fail");
});

test.each([
  ["asphalt", 93.5],
  ["soil", 88.7],
])("145.0 at 5.5 %% moisture against 155.0 on %s is %p %%", (material, compactionPct) => {
  expect(
    evaluateGauge({ wetDensity: 145, moisturePct: 5.5, targetDensity: 155, material }),
  ).toMatchObject({ compactionPct });
});

test("a reading over the maximum fails", () => {
  expect(
    evaluateGauge({ wetDensity: 152, moisturePct: 0, targetDensity: 155, specMaxPct: 97 }).result,
  ).toBe("fail");
});
