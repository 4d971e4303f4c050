import { isStaleFix, isWeakFix } from "./gpsFix";

test.each([
  [15, false],
  [15.1, true],
  [null, true],
])("a fix good to %p m is weak: %p", (accuracyMetres, isWeak) => {
  expect(isWeakFix({ accuracyMetres })).toBe(isWeak);
});

test.each([
  [5_000, false],
  [60_000, true],
])("a fix %p ms old is stale: %p", (age, isStale) => {
  expect(isStaleFix({ takenAt: 0 }, age)).toBe(isStale);
});
