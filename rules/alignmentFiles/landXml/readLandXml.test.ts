import { createStationing } from "../../stationing/stationing";
import { listAlignments, readAlignmentFile } from "../readAlignmentFile";

// From 10+00 on Nebraska's grid: 500 ft north, a 200 ft spiral, and 600 ft of arc to the right.
const LINE = `<Line length="500"><Start>77000 2565000</Start><End>77500 2565000</End></Line>`;
const SPIRAL = `<Spiral spiType="clothoid" length="200" rot="cw" radiusStart="INF" radiusEnd="1000">
  <Start>77500 2565000</Start><PI>77633.4032 2565000</PI><End>77699.8001 2565006.6619</End>
</Spiral>`;
const CENTRE = "<Center>77599.9667 2566001.6661</Center>";
const ARC = `<Curve rot="cw" length="600">
  <Start>77699.8001 2565006.6619</Start>${CENTRE}<End>78244.1844 2565236.8239</End>
</Curve>`;
const ALIGNMENT = `<Alignment name="Route 6" length="1300" staStart="1000">
  <CoordGeom>${LINE}${SPIRAL}${ARC}</CoordGeom>
</Alignment>`;
const ROAD = `<?xml version="1.0"?>
<LandXML xmlns="http://www.landxml.org/schema/LandXML-1.2">
  <Units><Imperial linearUnit="USSurveyFoot"/></Units>
  <Alignments>${ALIGNMENT}</Alignments>
</LandXML>`;

function fileOf(text) {
  return { name: "road.xml", bytes: Buffer.from(text) };
}

function read(text, options) {
  return readAlignmentFile(fileOf(text), { unit: "ft", epsg: 6880, ...options });
}

function problemWith(text, options) {
  return read(text, options).catch((error) => error.cause);
}

function withSection(section, text = ROAD) {
  return text.replace("</Units>", `</Units>${section}`);
}

function withEquations(...attributes) {
  const equations = attributes.map((each) => `<StaEquation ${each}/>`).join("");
  return ROAD.replace("</CoordGeom>", `</CoordGeom>${equations}`);
}

// Worked out with the clothoid's series, and converted with PROJ's cs2cs.
test.each([
  ["tangent", { lat: 39.9969314895, lon: -96.6991456094 }, 1250, 12],
  ["spiral", { lat: 39.9979474976, lon: -96.6991328687 }, 1620, 0],
  ["arc", { lat: 39.9989664793, lon: -96.6988389694 }, 2000, -12],
])("a stake on the %s reads its plan station", async (_, stake, station, offset) => {
  expect(createStationing(await read(ROAD), "ft").locate(stake)).toEqual({
    station: expect.closeTo(station, 1),
    offset: expect.closeTo(offset, 1),
  });
});

test.each([
  ["US survey feet on a grid in metres", "USSurveyFoot", 6516, -96.6992224659],
  ["international feet on a grid in survey feet", "foot", 6880, -96.6992407832],
])("the file's unit governs its coordinates: %s", async (_, unit, epsg, lon) => {
  const [start] = await read(ROAD.replace("USSurveyFoot", unit), { epsg });

  expect(start.lon).toBeCloseTo(lon, 8);
});

test("a file in metres is placed on UTM", async () => {
  const line = "<Line><Start>4430000 696000</Start><End>4430300 696400</End></Line>";
  const metric = ROAD.replace("USSurveyFoot", "meter").replace(LINE + SPIRAL + ARC, line);

  expect(await read(metric, { unit: "m", epsg: 32614 })).toMatchObject([
    {
      station: 1000,
      lat: expect.closeTo(39.9974582833, 8),
      lon: expect.closeTo(-96.7040276514, 8),
    },
    { station: 1500 },
  ]);
});

test.each([
  ["a surface", withSection("<Surfaces><Surface><P>1 2 3</P></Surface></Surfaces>")],
  ["an alignment in a comment", withSection(`<!-- <Surfaces> ${ALIGNMENT} -->`)],
  ["namespace prefixes", ROAD.replace(/<(\/?)(?=[A-Z])/g, "<$1lx:")],
  ["decimal commas", ROAD.replace(/\.(?=\d{4})/g, ",")],
  ["zero for an infinite radius", ROAD.replace("INF", "0")],
  [
    "an arc given by radius and length",
    ROAD.replace(CENTRE, "").replace("<Curve", '<Curve radius="1000"'),
  ],
  ["an arc given by its PI", ROAD.replace(CENTRE, "<PI>78007.5909 2565037.5440</PI>")],
  [
    "a curve of no length",
    ROAD.replace(
      LINE,
      `${LINE}<Curve><Start>77500 2565000</Start><End>77500 2565000</End></Curve>`,
    ),
  ],
  [
    "an irregular line",
    ROAD.replace("<Line", "<IrregularLine").replace(
      "</Line>",
      "<PntList2D>77000 2565000 77200 2565000</PntList2D></IrregularLine>",
    ),
  ],
  [
    "a point given by name",
    withSection(
      '<CgPoints><CgPoint name="POB">77000 2565000 0</CgPoint></CgPoints>',
      ROAD.replace("<Start>77000 2565000</Start>", '<Start pntRef="POB"/>'),
    ),
  ],
  [
    "a chain of named points",
    withSection(
      '<CgPoints><CgPoint name="1">77000 2565000</CgPoint><CgPoint name="2">77500 2565000</CgPoint></CgPoints>',
      ROAD.replace(LINE, "<Chain>1 2</Chain>"),
    ),
  ],
])("a file with %s gives the same road", async (_, text) => {
  const stationing = createStationing(await read(text), "ft");

  expect(stationing.locate({ lat: 39.9989664793, lon: -96.6988389694 })).toEqual({
    station: expect.closeTo(2000, 1),
    offset: expect.closeTo(-12, 1),
  });
});

test.each([
  ["in full", 'staInternal="1200" staBack="1200"', 'staInternal="1800" staBack="2600"'],
  ["by internal station", 'staInternal="1200"', 'staInternal="1800"'],
  ["by back station", 'staBack="1200"', 'staBack="2600"'],
  [
    "with internal stations from zero",
    'staInternal="200" staBack="1200"',
    'staInternal="800" staBack="2600"',
  ],
])("two equations written %s are both applied", async (_, first, second) => {
  const vertices = await read(
    withEquations(`${first} staAhead="2000"`, `${second} staAhead="2500"`),
  );

  expect(createStationing(vertices, "ft")).toMatchObject({
    equations: [
      { back: 1200, ahead: 2000 },
      { back: 2600, ahead: 2500 },
    ],
    lastStation: expect.closeTo(3000, 3),
  });
});

test.each([
  ["its code", 'epsgCode="6880"'],
  ["its code inside a name", 'horizontalDatum="EPSG:6880"'],
  ["its name", 'horizontalCoordinateSystemName="NAD83(2011) Nebraska (ftUS)"'],
  ["WKT", `ogcWktCode='PROJCS["NE",UNIT["ft",AUTHORITY["EPSG","9003"]],AUTHORITY["EPSG","6880"]]'`],
])("a coordinate system stated by %s needs no choosing", async (_, attribute) => {
  const [start] = await read(withSection(`<CoordinateSystem ${attribute}/>`), { epsg: undefined });

  expect(start.lon).toBeCloseTo(-96.6992224659, 8);
});

test("a coordinate system under a name of the exporter's own is reported, not guessed", async () => {
  const contents = await listAlignments(fileOf(withSection('<CoordinateSystem name="NE83F"/>')));

  expect(contents.statedSystem).toEqual({ name: "NE83F", epsg: null });
});

describe("a file with a road and a faulty ramp", () => {
  const text = ROAD.replace(ALIGNMENT, `<Alignment name="Ramp &#196;" length="100"/>${ALIGNMENT}`);

  test("lists both by name and length", async () => {
    expect((await listAlignments(fileOf(text))).alignments).toMatchObject([
      { name: "Ramp Ä", metres: expect.closeTo(30.48, 2) },
      { name: "Route 6", metres: expect.closeTo(396.24, 2) },
    ]);
  });

  test("gives neither unasked", async () => {
    expect(await problemWith(text)).toEqual({
      code: "severalAlignments",
      names: "Ramp Ä, Route 6",
    });
  });

  test("gives the road by name", async () => {
    expect((await read(text, { alignmentName: "Route 6" })).at(-1).station).toBeCloseTo(2300, 3);
  });
});

test.each([
  ["no coordinate system", { epsg: undefined }, { code: "needsCoordinateSystem" }],
  [
    "the wrong zone",
    { epsg: 2965 },
    { code: "outsideZone", system: "NAD83 / Indiana East (ftUS)" },
  ],
  [
    "an unlisted system",
    { epsg: 27700 },
    { code: "unknownCoordinateSystem", system: "EPSG:27700" },
  ],
  ["metres asked of a file in feet", { unit: "m" }, { code: "stationsFitFeet" }],
  [
    "a name that the file lacks",
    { alignmentName: "Elm" },
    { code: "noSuchAlignment", value: "Elm" },
  ],
])("reading with %s is refused with the cause", async (_, options, problem) => {
  expect(await problemWith(ROAD, options)).toEqual(problem);
});

test.each([
  ["its end cut off", ROAD.slice(0, ROAD.indexOf("<Curve")), { code: "damagedFile" }],
  ["an element left open", ROAD.replace("</Line>", ""), { code: "damagedFile" }],
  ["no alignment", ROAD.replace(ALIGNMENT, ""), { code: "noAlignments" }],
  ["miles for a unit", ROAD.replace("USSurveyFoot", "mile"), { code: "unknownUnit" }],
  [
    "a word for a point",
    ROAD.replace("77000 2565000", "tbd"),
    { code: "badCoordinates", value: "tbd" },
  ],
  [
    "a word for a length",
    ROAD.replace('"500"', '"long"'),
    { code: "badNumber", attribute: "length", value: "long" },
  ],
  ["an element missing", ROAD.replace(SPIRAL, ""), { code: "gapBeforeElement", element: 2 }],
  [
    "a curve that has only a PI",
    ROAD.replace(ARC, "<Curve><PI>1 2</PI></Curve>"),
    { code: "curveLacksEndPoints", element: 3 },
  ],
  ["an arc of unknown radius", ROAD.replace(CENTRE, ""), { code: "curveLacksShape", element: 3 }],
  [
    "an arc that turns the wrong way",
    ROAD.replace('<Curve rot="cw"', '<Curve rot="ccw"'),
    { code: "elementDoesNotFit", element: 3 },
  ],
  [
    "a spiral that turns the wrong way",
    ROAD.replace('"cw"', '"ccw"'),
    { code: "elementDoesNotFit", element: 2 },
  ],
  [
    "a Bloss spiral",
    ROAD.replace("clothoid", "bloss"),
    { code: "unsupportedElement", element: 2, value: "bloss" },
  ],
  [
    "an equation past the end",
    withEquations('staInternal="9000" staAhead="0"'),
    { code: "badEquation", equation: 1 },
  ],
  [
    "an equation at two places",
    withEquations('staInternal="1200" staBack="1300" staAhead="0"'),
    { code: "badEquation", equation: 1 },
  ],
  [
    "stations that count down",
    withEquations('staBack="1200" staAhead="9000" staIncrement="decreasing"'),
    { code: "decreasingStations" },
  ],
])("a file with %s is refused with the cause", async (_, text, problem) => {
  expect(await problemWith(text)).toEqual(problem);
});
