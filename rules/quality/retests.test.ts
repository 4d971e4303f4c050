import { reviewTests } from "./retests";

function reading(id, hour, result, retestOf = null, more = {}) {
  return {
    id,
    createdAt: `2027-06-09T0${hour}:00:00.000Z`,
    gauge: { result, retestOf, ...more },
    core: null,
  };
}

function idsOf(pins, isWanted) {
  return [...reviewTests(pins).values()].filter(isWanted).map(({ pin }) => pin.id);
}

const openFailures = (...pins) => idsOf(pins, ({ isOpenFailure }) => isOpenFailure);
const counted = (...pins) => idsOf(pins, ({ standing }) => standing === "counted");

const failure = reading("A", 1, "fail");
const failedRetest = reading("B", 2, "fail", "A");
const passedRetest = reading("B", 2, "pass", "A");

test("a failure without a retest is open", () => {
  expect(openFailures(failure)).toEqual(["A"]);
});

test("a retest that passes closes the failure", () => {
  expect(openFailures(failure, passedRetest)).toEqual([]);
});

test("a retest that fails leaves both open", () => {
  expect(openFailures(failure, failedRetest)).toEqual(["A", "B"]);
});

test("a retest counts in place of the failure even if it fails too", () => {
  expect(counted(failure, failedRetest)).toEqual(["B"]);
});

test("a pass at the end of a chain closes every failure in it", () => {
  expect(openFailures(failure, failedRetest, reading("C", 3, "pass", "B"))).toEqual([]);
});

test("deleting the retest opens the failure again", () => {
  expect(openFailures(failure, { ...passedRetest, deleted: true })).toEqual(["A"]);
});

test("a chain holds through a deleted retest", () => {
  expect(
    counted(failure, { ...failedRetest, deleted: true }, reading("C", 3, "pass", "B")),
  ).toEqual(["C"]);
});

test("of two retests of one failure only the later counts", () => {
  expect(counted(failure, reading("C", 3, "pass", "A"), passedRetest)).toEqual(["C"]);
});

test("a retest from a phone whose clock is behind still replaces the failure", () => {
  expect(counted(failure, reading("0", 0, "pass", "A"))).toEqual(["0"]);
});

test("a rolling check under the minimum is no open failure", () => {
  expect(openFailures(reading("A", 1, "fail", null, { rollingCheck: true }))).toEqual([]);
});

test("a rolling check closes no failure", () => {
  expect(openFailures(failure, reading("B", 2, "pass", "A", { rollingCheck: true }))).toEqual([
    "A",
  ]);
});

test("a failed core counts until the lab has reported on its retest", () => {
  const failedCore = { ...failure, gauge: null, core: { result: "fail", retestOf: null } };
  const secondCore = { ...passedRetest, gauge: null, core: { result: null, retestOf: "A" } };

  expect(counted(failedCore, secondCore)).toEqual(["A"]);
});

test("a test that claims to repeat itself counts once", () => {
  expect(counted(reading("A", 1, "pass", "A"))).toEqual(["A"]);
});
