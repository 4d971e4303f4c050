import { clusterCells } from "./clusters";
import { clusterMarker } from "./pinMarkers";

// One point on this screen is 0.00001 degrees.
const viewport = {
  region: { lat: 0, lon: 0, latSpan: 0.01, lonSpan: 0.01 },
  size: { width: 1000, height: 1000 },
};

function cellAt(x, y, marks = {}) {
  const [lon, lat] = [x / 100_000, y / 100_000];
  return {
    lat,
    lon,
    south: lat,
    north: lat,
    west: lon,
    east: lon,
    count: 1,
    failed: 0,
    pending: 0,
    pin: {},
    ...marks,
  };
}

test("pins that would overlap become one cluster, which keeps their marks", () => {
  const cells = [cellAt(0, 0, { failed: 1 }), cellAt(30, 0, { pending: 1 })];

  expect(clusterCells(cells, viewport)).toMatchObject([
    { count: 2, failed: 1, pending: 1, pin: null },
  ]);
});

test("pins with room between them stay apart", () => {
  expect(clusterCells([cellAt(0, 0), cellAt(60, 0)], viewport)).toHaveLength(2);
});

test("a screen full of pins gives few enough markers, and loses none of the pins", () => {
  const cells = Array.from({ length: 2500 }, (_, index) =>
    cellAt((index % 50) * 25, Math.floor(index / 50) * 25),
  );

  const clusters = clusterCells(cells, viewport);

  expect(clusters.length).toBeLessThanOrEqual(100);
  expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(2500);
});

test("a pin that comes into view changes no marker at the far end of the road", () => {
  const road = Array.from({ length: 60 }, (_, index) => cellAt(20 * index, 100));
  const farEndOf = (cells) =>
    new Set(
      clusterCells(cells, viewport)
        .filter(({ west }) => west > 0.004)
        .map(clusterMarker),
    );

  expect(farEndOf(road)).toEqual(farEndOf(road.slice(1)));
});
