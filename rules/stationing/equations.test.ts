import { boundsAround, travel } from "./geodesy";
import { addEquation, createStationing, removeEquation } from "./stationing";

const START = { lat: 40, lon: -96.7 };

function feetAlong(feet) {
  const { lat, lon } = travel(START, { metres: feet * 0.3048, azimuth: 0 });
  return { lat, lon };
}

const road = [
  { ...START, station: 1000 },
  { ...feetAlong(1000), station: 2000 },
];
const withGap = addEquation(road, 0, { back: 1275, ahead: 1500 });
const withOverlap = addEquation(road, 0, { back: 1500, ahead: 1400 });

function stationsOf(items) {
  return items.map(({ station }) => station);
}

test("an equation is two vertices at one place", () => {
  const joint = { lat: expect.closeTo(feetAlong(275).lat, 9), lon: expect.closeTo(-96.7, 9) };

  expect(withGap.slice(1, 3)).toEqual([
    { ...joint, station: 1275 },
    { ...joint, station: 1500 },
  ]);
});

test.each([
  [274, 1274],
  [276, 1501],
])("%d ft along a road where 12+75 is 15+00 reads %d", (feet, station) => {
  expect(createStationing(withGap, "ft").locate(feetAlong(feet)).station).toBeCloseTo(station, 3);
});

test("ticks skip the stations in a gap", () => {
  const ticks = createStationing(withGap, "ft").ticksWithin(boundsAround(START, 125), 100);

  expect(stationsOf(ticks)).toEqual([1000, 1100, 1200, 1500, 1600]);
});

test("a station in a gap has no place", () => {
  expect(createStationing(withGap, "ft").pointsAt(1400)).toEqual([]);
});

test("a station in an overlap occurs once on each side of the equation", () => {
  expect(createStationing(withOverlap, "ft").occurrencesOf(1450)).toMatchObject([
    { region: 0, point: { lat: expect.closeTo(feetAlong(450).lat, 8) } },
    { region: 1, point: { lat: expect.closeTo(feetAlong(550).lat, 8) } },
  ]);
});

test("a new equation leaves the next one's ahead station as the plans give it", () => {
  const twice = addEquation(withGap, 0, { back: 1100, ahead: 1110 });

  expect(createStationing(twice, "ft").equations).toMatchObject([
    { back: 1100, ahead: 1110 },
    { back: 1285, ahead: 1500 },
  ]);
});

test("an equation at a repeated station goes into the chosen region", () => {
  const twice = addEquation(withOverlap, 1, { back: 1450, ahead: 3000 });

  expect(stationsOf(twice)).toEqual([1000, 1500, 1400, 1450, 3000, 3450]);
});

test("an equation at the very start only renumbers the line", () => {
  expect(stationsOf(addEquation(road, 0, { back: 1000, ahead: 0 }))).toEqual([0, 1000]);
});

test("removing an equation lets the stations run on", () => {
  expect(stationsOf(removeEquation(withGap, 0))).toEqual([1000, 1275, 2000]);
});

test("a point that is merely repeated is no equation", () => {
  const middle = { ...feetAlong(500), station: 1500 };

  expect(createStationing([road[0], middle, middle, road[1]], "ft").equations).toEqual([]);
});
