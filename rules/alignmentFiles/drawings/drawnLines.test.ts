import { zipSync } from "fflate";
import { limits } from "../../limits";
import { listAlignments, readAlignmentFile } from "../readAlignmentFile";

// 1,000 ft due north, as longitude and latitude.
const [START, MIDDLE, END] = [
  [-96.7, 40],
  [-96.7, 40.0013725446],
  [-96.7, 40.0027450888],
];

function lineString(...positions) {
  const tuples = positions.map((position) => `${position},0`);
  return `<LineString><coordinates>${tuples.join("\n")}</coordinates></LineString>`;
}

function kml(geometryByName) {
  const placemarks = Object.entries(geometryByName).map(
    ([name, geometry]) => `<Placemark><name>${name}</name>${geometry}</Placemark>`,
  );
  return `<kml><Document><Folder>${placemarks.join("")}</Folder></Document></kml>`;
}

function inParts(...parts) {
  return kml({ Road: `<MultiGeometry>${parts.join("")}</MultiGeometry>` });
}

function geoJson(type, coordinates, members) {
  const feature = {
    type: "Feature",
    properties: { RoadName: "Route 6" },
    geometry: { type, coordinates },
  };
  return JSON.stringify({ type: "FeatureCollection", features: [feature], ...members });
}

function onGrid(name) {
  return geoJson(
    "LineString",
    [
      [2565000, 77000],
      [2565000, 77500],
    ],
    { crs: { type: "name", properties: { name } } },
  );
}

function fileOf(content) {
  return { name: "download", bytes: Buffer.from(content) };
}

function read(content) {
  return readAlignmentFile(fileOf(content), { unit: "ft" });
}

async function namesIn(content) {
  const { alignments } = await listAlignments(fileOf(content));
  return alignments.map(({ name }) => name);
}

const KML = kml({ Road: lineString(START, MIDDLE, END) });
const TRACK = [START, MIDDLE, END].map((position) => `<gx:coord>${position.join(" ")}</gx:coord>`);

test.each([
  ["KML", KML],
  ["KML with spaces after its commas", KML.replaceAll(",", ", ")],
  ["KML in parts that meet", inParts(lineString(START, MIDDLE), lineString(END, MIDDLE))],
  ["a KML track", kml({ Drive: `<gx:Track>${TRACK.join("")}</gx:Track>` })],
  ["KMZ", zipSync({ "logo.png": new Uint8Array(9), "files/road.kml": Buffer.from(KML) })],
  ["GeoJSON", geoJson("LineString", [START, MIDDLE, END])],
  [
    "GeoJSON in parts that meet",
    geoJson("MultiLineString", [
      [START, MIDDLE],
      [MIDDLE, END],
    ]),
  ],
  [
    "a bare GeoJSON geometry",
    JSON.stringify({ type: "LineString", coordinates: [START, MIDDLE, END] }),
  ],
])("%s is stationed by distance from zero", async (_, content) => {
  expect(await read(content)).toEqual([
    { lat: 40, lon: -96.7, station: 0 },
    { lat: 40.0013725446, lon: -96.7, station: expect.closeTo(500, 3) },
    { lat: 40.0027450888, lon: -96.7, station: expect.closeTo(1000, 3) },
  ]);
});

test("the longest line is offered first", async () => {
  const drawing = kml({ Tick: lineString(START, [-96.7001, 40]), Road: lineString(START, END) });

  expect(await namesIn(drawing)).toEqual(["Road", "Tick"]);
});

test("parts that do not meet are offered apart", async () => {
  const drawing = inParts(lineString(START, MIDDLE), lineString([-96.7, 40.002], END));

  expect(await namesIn(drawing)).toEqual(["Road", "Road (2)"]);
});

test("a GeoJSON line is named by its properties", async () => {
  expect(await namesIn(geoJson("LineString", [START, END]))).toEqual(["Route 6"]);
});

test("GeoJSON on a grid that it names is converted", async () => {
  const [start] = await read(onGrid("urn:ogc:def:crs:EPSG::6880"));

  expect(start).toMatchObject({
    lat: expect.closeTo(39.9962469739, 8),
    lon: expect.closeTo(-96.6992224659, 8),
  });
});

test.each([
  ["an empty file", " \n", { code: "emptyFile" }],
  ["a web page", "<html><body>Sign in</body></html>", { code: "unknownFormat" }],
  [
    "KML with only a point",
    kml({ Plant: "<Point><coordinates>1,2</coordinates></Point>" }),
    { code: "noLines" },
  ],
  ["KML cut short", KML.slice(0, -20), { code: "damagedFile" }],
  [
    "a KMZ cut short",
    zipSync({ "doc.kml": Buffer.from(KML) }).slice(0, 80),
    { code: "damagedFile" },
  ],
  [
    "a spreadsheet",
    zipSync({ "xl/workbook.xml": Buffer.from("<a/>") }),
    { code: "archiveWithoutKml" },
  ],
  ["GeoJSON cut short", '{"type":"LineString"', { code: "damagedFile" }],
  [
    "GeoJSON with the latitude first",
    geoJson("LineString", [
      [40, -96.7],
      [41, -96.7],
    ]),
    { code: "notDegrees", value: "40, -96.7" },
  ],
  [
    "GeoJSON on an unlisted grid",
    onGrid("EPSG:27700"),
    { code: "unknownCoordinateSystem", system: "EPSG:27700" },
  ],
])("%s is refused with the cause", async (_, content, problem) => {
  await expect(read(content)).rejects.toHaveProperty("cause", problem);
});

test("a file beyond the size limit is refused", async () => {
  await expect(read(new ArrayBuffer(limits.alignmentFileBytes + 1))).rejects.toThrow(
    "fileTooLarge",
  );
});

test("a small KMZ that unzips beyond the size limit is refused", async () => {
  const kmz = zipSync({ "doc.kml": new Uint8Array(limits.alignmentFileBytes + 1) }, { level: 1 });

  await expect(read(kmz)).rejects.toThrow("fileTooLarge");
});
