import { BODY_HEIGHT } from "./pageStyle";
import { paginate } from "./paginate";

function block(source, height, more = {}) {
  return { content: { source }, height, ...more };
}

function pagesOf(...parts) {
  return paginate(parts).map((page) => page.map(({ source }) => source).join());
}

const sixtyRows = {
  title: "Cores",
  columns: [{ heading: "Station", width: 1 }],
  rows: Array(60).fill({ cells: ["13+50.00"] }),
};

test("a table that runs on repeats its title and its headings", () => {
  expect(pagesOf(sixtyRows)[1]).toMatch(/Cores \(continued\).*Station/);
});

test("a table does not start where too few of its rows would fit", () => {
  expect(pagesOf(block("chart", BODY_HEIGHT - 70), sixtyRows)[0]).toBe("chart");
});

test("signatures that need a new page take the last table with them", () => {
  const signatures = block("signatures", 60, { isNeverAlone: true });

  expect(pagesOf(block("lots", BODY_HEIGHT - 100), block("cores", 90), signatures)).toEqual([
    "lots",
    "cores,signatures",
  ]);
});
