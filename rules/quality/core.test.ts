import { evaluateCore, nextCoreId } from "./core";

test("bulk 2.35 of max 2.50 has 6.0 % voids and passes at 94.0 %", () => {
  expect(evaluateCore({ bulkSG: 2.35, maxSG: 2.5, specMinPct: 92 })).toEqual({
    airVoidsPct: 6,
    compactionPct: 94,
    result: "pass",
  });
});

test("exactly 93.75 % rounds up to 93.8", () => {
  expect(evaluateCore({ bulkSG: 2.34, maxSG: 2.496 }).compactionPct).toBe(93.8);
});

test("a core under the minimum fails", () => {
  expect(evaluateCore({ bulkSG: 2.25, maxSG: 2.5 }).result).toBe("fail");
});

test.each([
  [undefined, "C-1"],
  ["C-9", "C-10"],
  ["4A-07", "4A-08"],
  ["Joint", "Joint-2"],
])("the core after %p is %s", (previous, next) => {
  expect(nextCoreId(previous)).toBe(next);
});
