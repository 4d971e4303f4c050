import { addEquation } from "@tackline/rules";
import { screen } from "@testing-library/react-native";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { TextDecoder } from "node:util";
import { saveAlignment, selectAlignment } from "../../mobile/store/alignmentSlice";
import { selectAim } from "../../mobile/store/mapSlice";
import { find, fire, newJob, openProject, stationedJob, tap, type } from "../support/app";
import { signedInPhone } from "../support/phone";
import { AT_13_50, STRAIGHT_LINE } from "../support/records";

// Seeing Node's Buffer, @exodus/bytes expects Node's decoder, which the preset has replaced.
globalThis.TextDecoder = TextDecoder;

const ON_THE_JOB = { gps: { lat: 40, lon: -96.7, accuracyMetres: 3 } };

const CSV = "station,lat,lon\n12+50,40,-96.7\n22+50,40.00274508881,-96.7";
const KML = `<kml><Placemark><LineString>
  <coordinates>-96.7,40 -96.7,40.00274508881</coordinates>
</LineString></Placemark></kml>`;
// On UTM zone 14, which it does not say.
const LAND_XML = `<LandXML><Units><Metric linearUnit="meter"/></Units><Alignments>
  <Alignment name="Ramp" length="50" staStart="0"><CoordGeom>
    <Line><Start>4430000 696000</Start><End>4430000 696050</End></Line>
  </CoordGeom></Alignment>
  <Alignment name="Mainline" length="500" staStart="3000"><CoordGeom>
    <Line><Start>4430000 696000</Start><End>4430500 696000</End></Line>
  </CoordGeom></Alignment>
</Alignments></LandXML>`;

function landXmlStating(epsg) {
  return LAND_XML.replace("<Alignments>", `<CoordinateSystem epsgCode="${epsg}"/><Alignments>`);
}

async function openSetup(job) {
  const phone = await openProject(job, job.foreman, ON_THE_JOB);
  await tap("Menu", "Alignment setup");
  return phone;
}

async function importFile(phone, name, text) {
  const file = path.join(phone.folder, name);
  writeFileSync(file, text);
  phone.filesToPick.push(file);
  await tap("Import file");
}

async function save(phone) {
  await tap("Save alignment");
  await find("Alignment saved");
  return phone.select(selectAlignment, phone.job.projectId);
}

async function tapMap(...points) {
  for (const point of points)
    await fire((await screen.findAllByTestId("map")).at(-1), "tap", point);
}

/** On the straight line from 10+00, with this equation in it. */
async function goToStation(equation, station) {
  const job = await newJob();
  const foreman = await signedInPhone(job, job.foreman);
  const vertices = addEquation(STRAIGHT_LINE, 0, equation);
  await foreman.dispatch(saveAlignment({ projectId: job.projectId, unit: "ft", vertices }));
  await foreman.sync();

  const phone = await openProject(job, job.crew);
  await tap("Go to station");
  await type({ Station: station });
  await tap("Go");
  return phone;
}

test("a CSV is shown with its first and last station before anything is saved", async () => {
  const phone = await openSetup(await newJob());

  await importFile(phone, "road.csv", CSV);

  expect(await find("12+50.00 to 22+50.00")).toBeVisible();
  expect(phone.select(selectAlignment, phone.job.projectId)).toBeNull();
});

test("a refused file gives its cause and leaves the line as it was", async () => {
  const phone = await openSetup(await stationedJob());

  await importFile(phone, "road.csv", CSV.replace("40,", "tbd,"));
  await find("Row 2: “tbd” is not a latitude.");
  await tap("Close");

  expect((await save(phone)).vertices).toEqual(STRAIGHT_LINE);
});

test("undo takes back the last tapped point", async () => {
  await openSetup(await newJob());

  await tapMap(...STRAIGHT_LINE, { lat: 40.01, lon: -96.7 });
  await tap("Undo");

  expect(await find("0+00.00 to 10+00.00")).toBeVisible();
});

test("LandXML is saved with the chosen alignment and coordinate system, in its own unit", async () => {
  const phone = await openSetup(await newJob());

  await importFile(phone, "design.xml", LAND_XML);
  await tap("Mainline", "Next", "WGS 84 / UTM zone 14N", "Show on map");

  expect(await save(phone)).toMatchObject({
    unit: "m",
    vertices: [{ station: 3000, lon: expect.closeTo(-96.70402765, 7) }, { station: 3500 }],
  });
});

test("LandXML that states its coordinate system is placed without a question", async () => {
  const phone = await openSetup(await newJob());

  await importFile(phone, "design.xml", landXmlStating(32614));
  await tap("Mainline", "Next");

  expect((await save(phone)).vertices[0].lon).toBeCloseTo(-96.70402765, 7);
});

test("LandXML that falls outside its stated system asks for the right one", async () => {
  const phone = await openSetup(await newJob());

  await importFile(phone, "design.xml", landXmlStating(32104));
  await tap("Mainline", "Next");

  expect(await find("WGS 84 / UTM zone 14N")).toBeVisible();
});

test("Back returns from the coordinate systems to the file's alignments", async () => {
  const phone = await openSetup(await newJob());
  await importFile(phone, "design.xml", LAND_XML);
  await tap("Mainline", "Next");
  await find("Coordinate system");

  await tap("Back");

  expect(await find("Choose the centerline")).toBeVisible();
});

test("a reversed KML line takes the starting station at its other end", async () => {
  const phone = await openSetup(await newJob());
  await importFile(phone, "road.kml", KML);

  await tap("Reverse direction");
  await type({ "Starting station": "5+00" });

  expect((await save(phone)).vertices[0]).toEqual({
    lat: 40.00274508881,
    lon: -96.7,
    station: 500,
  });
});

test("an equation added by hand renumbers the road ahead of it", async () => {
  const phone = await openSetup(await stationedJob());

  await tap("Add station equation");
  await type({ "Back station": "12+75", "Ahead station": "15+00" });
  await tap("Add");

  const { vertices } = await save(phone);
  expect(vertices.map(({ station }) => station)).toEqual([1000, 1275, 1500, 2225]);
});

test("going to a station in an equation's gap explains the gap", async () => {
  await goToStation({ back: 1275, ahead: 1500 }, "14+00");

  expect(
    await find(/^14\+00.00 is not on the road.*12\+75.00 back = 15\+00.00 ahead/),
  ).toBeVisible();
});

test("going to a station that occurs twice goes to the one that is chosen", async () => {
  const phone = await goToStation({ back: 1300, ahead: 1200 }, "12+50");

  await tap("After the equation");

  expect(phone.select(selectAim).lat).toBeCloseTo(AT_13_50.lat, 7);
});
