import { rankSystems } from "./rankSystems";
import { searchSystems } from "./searchSystems";

const PHONE = { lat: 40, lon: -96.7 };

/** On Nebraska's grid, a few hundred metres from the phone. */
function roadIn(gridUnit) {
  const vertices = [
    { north: 23_470, east: 781_813 },
    { north: 23_770, east: 781_813 },
  ];
  return { gridUnit, vertices };
}

const systems = rankSystems(roadIn("us-ft"), [PHONE]);

test.each([
  ["us-ft", "NAD83(2011) / Nebraska (ftUS)"],
  ["m", "NAD83(2011) / Nebraska"],
])("the nearest system in the file's unit, %s, comes first", (unit, name) => {
  expect(rankSystems(roadIn(unit), [PHONE])[0].name).toBe(name);
});

test("a pin on the job counts when the phone is far away", () => {
  expect(rankSystems(roadIn("us-ft"), [{ lat: 64, lon: -22 }, PHONE])[0].epsg).toBe(6880);
});

test("a blank search leaves out a system whose area misses the line", () => {
  const codes = searchSystems(rankSystems(roadIn("us-ft"), []), "").map(({ epsg }) => epsg);

  expect(codes.filter((epsg) => [6880, 2965].includes(epsg))).toEqual([6880]);
});

test.each([
  ["EPSG:2965", "NAD83 / Indiana East (ftUS)"],
  [
    "texas south central state plane 2011 US survey feet",
    "NAD83(2011) / Texas South Central (ftUS)",
  ],
  ["wgs84 utm 14N", "WGS 84 / UTM zone 14N"],
  ["gk24fin", "ETRS89 / GK24FIN"],
])("a search for %s finds it among a few", (search, name) => {
  const names = searchSystems(systems, search).map((system) => system.name);

  expect(names.slice(0, 3)).toContain(name);
});
