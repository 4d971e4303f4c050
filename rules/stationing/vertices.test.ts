import { startingAt, stationByDistance } from "./vertices";

test("tapped points get the starting station plus their distance", () => {
  const points = [
    { lat: 40, lon: -96.7 },
    { lat: 40.00274508881, lon: -96.7 },
  ];

  expect(stationByDistance(points, 1000, "ft")[1].station).toBeCloseTo(2000, 3);
});

test("a new starting station shifts every station", () => {
  const vertices = [
    { lat: 40, lon: -96.7, station: 1000 },
    { lat: 40.1, lon: -96.7, station: 1210 },
  ];

  expect(startingAt(vertices, 500).map((vertex) => vertex.station)).toEqual([500, 710]);
});
