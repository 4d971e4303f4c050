import { layOutChart, markNear } from "./layOutChart";

const stationing = { unit: "ft", locate: ({ place }) => place };

function reviewed(station, compactionPct, limits = {}) {
  return {
    pin: { id: `at ${station}`, place: station && { station, offset: 0 } },
    test: { compactionPct, specMinPct: 92, specMaxPct: null, ...limits },
    standing: "counted",
  };
}

function chartOf(...tests) {
  return layOutChart(tests, stationing, { width: 300, height: 160, fontSize: 14 });
}

test("a test exactly at the minimum lies on its line", () => {
  const { marks, limits } = chartOf(reviewed(1000, 92), reviewed(1800, 95));

  expect(marks[0].y).toBe(limits[0].y);
});

test("each different limit is drawn once", () => {
  const { limits } = chartOf(
    reviewed(1000, 93),
    reviewed(1100, 93, { specMaxPct: 97 }),
    reviewed(1200, 91, { specMinPct: 90 }),
  );

  expect(limits.map(({ percent }) => percent)).toEqual([92, 90, 97]);
});

test("the axis names round stations", () => {
  const { stationTicks } = chartOf(reviewed(1010, 93), reviewed(1990, 95));

  expect(stationTicks.map(({ text }) => text)).toEqual(["10+00", "15+00", "20+00"]);
});

test("tests off the alignment and cores at the lab make no chart", () => {
  expect(chartOf(reviewed(null, 93), reviewed(1000, null))).toBeNull();
});

test("a tap between two close marks means the nearer", () => {
  const chart = chartOf(reviewed(1000, 93), reviewed(1040, 93), reviewed(1800, 93));
  const { x, y } = chart.marks[1];

  expect(markNear(chart, x - 2, y, 28).pinId).toBe("at 1040");
});

test("a tap far from every mark means none", () => {
  expect(markNear(chartOf(reviewed(1000, 93), reviewed(1800, 93)), 150, 80, 28)).toBeUndefined();
});
