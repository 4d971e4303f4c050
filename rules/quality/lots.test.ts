import { lotFiguresOf } from "./lots";

function reviewed(compactionPct, { type = "gauge", standing = "counted", ...more } = {}) {
  const test = {
    lot: "3",
    area: "mat",
    specMinPct: 96.3,
    specMaxPct: null,
    compactionPct,
    ...more,
  };
  return { pin: { [type]: test }, test, standing };
}

const faaLot = [96.6, 97.55, 99.3, 98.35].map((percent) => reviewed(percent));

test("a lot has a count, a mean, a deviation, a range and a PWL", () => {
  expect(lotFiguresOf(faaLot)).toMatchObject([
    {
      count: 4,
      compaction: { mean: 97.95, deviation: 1.15, lowest: 96.6, highest: 99.3 },
      pwl: 98,
    },
  ]);
});

test("a mean of exactly 93.125 is rounded up", () => {
  const [{ compaction }] = lotFiguresOf([93, 93, 93.2, 93.3].map((percent) => reviewed(percent)));

  expect(compaction.mean).toBe(93.13);
});

test.each([
  ["a core", { type: "core" }],
  ["a joint test", { area: "joint" }],
  ["a test with another minimum", { specMinPct: 97 }],
  ["a test of another lot", { lot: "4" }],
])("%s is kept apart", (_name, difference) => {
  expect(lotFiguresOf([reviewed(90, difference), ...faaLot])).toMatchObject([
    { count: 4, pwl: 98 },
    { count: 1, pwl: null, ...difference },
  ]);
});

test("a replaced test is tallied but not counted", () => {
  expect(lotFiguresOf([...faaLot, reviewed(90, { standing: "replaced" })])).toMatchObject([
    { count: 4, replaced: 1, pwl: 98 },
  ]);
});

test("a rolling check counts in no statistic", () => {
  expect(lotFiguresOf([...faaLot, reviewed(90, { standing: "rollingCheck" })])).toMatchObject([
    { count: 4, replaced: 0, pwl: 98 },
  ]);
});

test("cores that all await the lab have no figures yet", () => {
  expect(lotFiguresOf([reviewed(null, { type: "core", standing: "awaitingLab" })])).toMatchObject([
    { count: 0, compaction: null, pwl: null },
  ]);
});

test("a test that names no lot is in none", () => {
  expect(lotFiguresOf([reviewed(95, { lot: "" })])).toEqual([]);
});

test("lot 9 comes before lot 10", () => {
  const figures = lotFiguresOf([reviewed(95, { lot: "10" }), reviewed(95, { lot: "9" })]);

  expect(figures.map(({ lot }) => lot)).toEqual(["9", "10"]);
});
