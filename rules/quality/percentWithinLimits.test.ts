import { percentWithinLimits } from "..";

test("the FAA's mat density example gives 98", () => {
  expect(percentWithinLimits([96.6, 97.55, 99.3, 98.35], { lower: 96.3 })).toBe(98);
});

test("the FAA's air voids example, with two limits, gives 90", () => {
  expect(percentWithinLimits([5, 3.74, 2.3, 3.25], { lower: 2, upper: 5 })).toBe(90);
});

test("two tests have no PWL", () => {
  expect(percentWithinLimits([94, 95], { lower: 92 })).toBeNull();
});

test("a mean exactly on the limit gives 50, and is not rounded up to 51", () => {
  expect(percentWithinLimits([91.9, 92.1, 92.3], { lower: 92.1 })).toBe(50);
});

test("equal values on the limit give 100", () => {
  expect(percentWithinLimits([92.1, 92.1, 92.1], { lower: 92.1 })).toBe(100);
});

test("equal values under the minimum give 0", () => {
  expect(percentWithinLimits([91.9, 91.9, 91.9], { lower: 92 })).toBe(0);
});

test("equal values over the maximum give 0", () => {
  expect(percentWithinLimits([98, 98, 98], { lower: 92, upper: 97 })).toBe(0);
});

test("values far under the minimum give 0", () => {
  expect(percentWithinLimits([80, 81, 82], { lower: 92 })).toBe(0);
});
