import { boundsAround, travel } from "./geodesy";
import { createStationing } from "./stationing";
import straightLines from "./straightLines.fixture.json";
import { stationByDistance } from "./vertices";

const START = { lat: 40, lon: -96.7 };

function feetFrom(point, feet, azimuth) {
  return travel(point, { metres: feet * 0.3048, azimuth });
}

function lineThrough(...points) {
  return createStationing(stationByDistance(points, 1000, "ft"), "ft");
}

const northbound = lineThrough(START, feetFrom(START, 1000, 0));

// The fixture's answers were computed with GeographicLib's GeodSolve.
describe.each(straightLines)("$name", ({ vertices, unit, points }) => {
  test.each(points)("station $station, offset $offset reads true", (point) => {
    expect(createStationing(vertices, unit).locate(point)).toEqual({
      station: expect.closeTo(point.station, 3),
      offset: expect.closeTo(point.offset, 3),
    });
  });

  test.each(points)("station $station, offset $offset is found on the ground", (point) => {
    expect(createStationing(vertices, unit).pointsAt(point.station, point.offset)).toEqual([
      { lat: expect.closeTo(point.lat, 8), lon: expect.closeTo(point.lon, 8) },
    ]);
  });
});

test("50 ft before 10+00 reads 9+50", () => {
  expect(northbound.locate(feetFrom(START, 50, 180)).station).toBeCloseTo(950, 3);
});

test("50 ft past 20+00 reads 20+50", () => {
  expect(northbound.locate(feetFrom(START, 1050, 0)).station).toBeCloseTo(2050, 3);
});

test.each([
  ["beside", 90],
  ["behind", 180],
])("501 ft %s the line is off the alignment", (_, azimuth) => {
  expect(northbound.locate(feetFrom(START, 501, azimuth))).toBeNull();
});

test("stations between a file's points follow the file, not the tape", () => {
  const staked = createStationing(
    [
      { ...START, station: 0 },
      { ...feetFrom(START, 100, 0), station: 102 },
    ],
    "ft",
  );

  expect(staked.locate(feetFrom(START, 50, 0)).station).toBeCloseTo(51, 3);
});

test("the outside of a sharp right turn is on the left", () => {
  const corner = feetFrom(START, 200, 0);
  const hairpin = lineThrough(START, corner, feetFrom(corner, 200, 160));

  expect(hairpin.locate(feetFrom(corner, 30, 40)).offset).toBeCloseTo(-30, 3);
});

test("a station that the line lacks has no place", () => {
  expect(northbound.pointsAt(2001)).toEqual([]);
});

test("the whole line has one tick every 100 ft, both ends included", () => {
  const ticks = northbound.ticksWithin(boundsAround(START, 1000), 100);

  expect(ticks.map((tick) => tick.station)).toEqual([
    1000, 1100, 1200, 1300, 1400, 1500, 1600, 1700, 1800, 1900, 2000,
  ]);
});

test("each tick of a slanting line is drawn within a hundredth of a foot of its station", () => {
  const line = lineThrough(START, feetFrom(START, 950, 50));

  const ticks = line.ticksWithin(boundsAround(START, 1000), 300);

  expect(ticks.map(line.locate)).toEqual(
    [1200, 1500, 1800].map((station) => ({
      station: expect.closeTo(station, 2),
      offset: expect.closeTo(0, 2),
    })),
  );
});

test("ticks out of view are left out", () => {
  const ticks = northbound.ticksWithin(boundsAround(feetFrom(START, 350, 0), 20), 100);

  expect(ticks.map((tick) => tick.station)).toEqual([1300, 1400]);
});
