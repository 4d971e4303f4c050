import { readAlignmentFile } from "../readAlignmentFile";

const ROAD = [
  { station: 1000, lat: 40, lon: -96.7 },
  { station: 1100, lat: 40.0002745, lon: -96.7 },
  { station: 1200, lat: 40.000549, lon: -96.7 },
];
const ROWS = ["10+00,40,-96.7", "11+00,40.0002745,-96.7", "12+00,40.000549,-96.7"];

function read(lines, { unit = "ft", encoding = "utf8" } = {}) {
  return readAlignmentFile(
    { name: "road.csv", bytes: Buffer.from(lines.join("\r\n"), encoding) },
    { unit },
  );
}

function problemWith(lines, options) {
  return read(lines, options).catch((error) => error.cause);
}

test.each([
  ["a header", ["station,lat,lon", ...ROWS]],
  ["no header", ROWS],
  [
    "a title, blank rows and a footnote",
    ["\ufeffRoute 6,,", ",,", "STA.,Latitude,Longitude", ...ROWS, ",,", "Checked by JB"],
  ],
  ["rows in descending order", [...ROWS].reverse()],
  ["a row of totals", [...ROWS, "Total,120.0008235,-290.1"]],
  ["a repeated row", [...ROWS, ROWS[1]]],
  ["tabs", ROWS.map((row) => row.replaceAll(",", "\t"))],
  ["spaces", ROWS.map((row) => row.replaceAll(",", "   "))],
  [
    "semicolons and decimal commas",
    ROWS.map((row) => row.replaceAll(",", ";").replaceAll(".", ",")),
  ],
  [
    "longitude first",
    [
      "Point,Long,Lat,Station",
      "1,-96.7,40,Sta 10+00",
      "2,-96.7,40.0002745,Sta 11+00",
      "3,-96.7,40.000549,Sta 12+00",
    ],
  ],
  [
    "thousands separators",
    ['"1,000",40.0,-96.7', '"1,100",40.0002745,-96.7', '"1,200.00",40.000549,-96.7'],
  ],
  [
    "hemisphere letters",
    ["1000,40° N,96°42' W", "1100,N40.0002745,W96.7", "1200,40.000549N,96.7W"],
  ],
])("a table with %s gives the road", async (_, lines) => {
  expect(await read(lines)).toEqual(ROAD);
});

test("Excel's Unicode text gives the road", async () => {
  expect(await read(["\ufeffstation,lat,lon", ...ROWS], { encoding: "utf16le" })).toEqual(ROAD);
});

test("coordinates alone are stationed by distance from zero", async () => {
  const vertices = await read(["lat,lon", "40,-96.7", "40.0002745,-96.7"]);

  expect(vertices.map(({ station }) => Math.round(station))).toEqual([0, 100]);
});

test("a lost minus sign names its row", async () => {
  const lines = ["station,lat,lon", ...ROWS, "13+00,40.0008235,96.7", "14+00,40.001098,-96.7"];

  expect(await problemWith(lines)).toMatchObject({
    code: "farFromNeighbours",
    row: 5,
    stationGap: 100,
  });
});

test("a lost minus sign in the first row names the first row", async () => {
  expect(await problemWith(["9+00,39.9997255,96.7", ...ROWS])).toMatchObject({
    code: "farFromNeighbours",
    row: 1,
  });
});

test("stations in feet are refused in a metre project", async () => {
  expect(await problemWith(ROWS, { unit: "m" })).toEqual({ code: "stationsFitFeet" });
});

test.each([
  [
    "grid coordinates",
    ["1000,1014533.15,2388501.2", "1100,1014533.15,2388601.2"],
    { code: "northingsAndEastings", row: 1 },
  ],
  [
    "a word for a latitude",
    [...ROWS, "13+00,tbd,-96.7"],
    { code: "badLatitude", row: 4, value: "tbd" },
  ],
  ["a missing station", [...ROWS, ",40.0008235,-96.7"], { code: "badStation", row: 4, value: "" }],
  [
    "numbers that may not be stations",
    ["id,lat,lon", "1,40,-96.7", "2,40.1,-96.7"],
    { code: "noStationColumn" },
  ],
  [
    "a quote that swallows rows",
    [ROWS[0], `${ROWS[1]},"curb`, ROWS[2]],
    { code: "unclosedQuote", row: 2 },
  ],
  ["a header alone", ["station,lat,lon"], { code: "tooFewPoints" }],
  [
    "decimal commas and an empty column",
    ["station;lat;lon", "10+00;40,0;", "11+00;40,1;"],
    { code: "badLongitude", row: 2, value: "" },
  ],
  ["one point", [ROWS[0]], { code: "tooFewPoints" }],
  ["no numbers", ["Minutes of the meeting"], { code: "notATable" }],
])("a file with %s is refused with the cause", async (_, lines, problem) => {
  expect(await problemWith(lines)).toEqual(problem);
});
