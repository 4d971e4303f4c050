import { settingsSlice } from "../../mobile/store/settingsSlice";
import { serverForThisFile } from "../support/server";
import { startShift } from "./technician";

const server = serverForThisFile();

async function afterAReading(typed = {}) {
  const { technician, inLot3 } = await startShift(server);
  await technician.read(145, { ...inLot3, ...typed });
  return technician;
}

test("the CSV tells Excel that it is UTF-8", async () => {
  const technician = await afterAReading();

  expect((await technician.share("csv")).text).toMatch(/^\ufeffType,No\.,/);
});

test("coordinates are plain decimal degrees", async () => {
  const technician = await afterAReading({ station: 1350, offset: 12 });

  expect(await technician.csvRows()).toMatchObject([
    { Latitude: "40.00096078", Longitude: "-96.69995717" },
  ]);
});

test("a negative offset stays a number", async () => {
  const technician = await afterAReading({ station: 1350, offset: -8.5 });

  expect((await technician.share("csv")).text).toContain(",13+50.00,1350,-8.5,");
});

test.each([
  ["=1+1", "'=1+1"],
  ["+A1", "'+A1"],
  ["-A1", "'-A1"],
  ["@SUM(A1)", "'@SUM(A1)"],
  ["=1+1\nTop", "'=1+1\nTop"],
  ["Top;=1+1", "Top;'=1+1"],
])("a lift typed as %j is no formula", async (lift, cell) => {
  const technician = await afterAReading({ lift });

  expect(await technician.csvRows()).toMatchObject([{ Lift: cell }]);
});

test("commas and quotes stay within their cell", async () => {
  const technician = await afterAReading({ lift: 'Top, 2" thick' });

  expect(await technician.csvRows()).toMatchObject([
    { Lift: 'Top, 2" thick', "Mat or joint": "Mat" },
  ]);
});

test("a metric user gets kg/m³ and mm", async () => {
  const technician = await afterAReading({ depthIn: 2 });

  technician.phone.dispatch(settingsSlice.actions.unitsChanged("metric"));

  expect(await technician.csvRows()).toMatchObject([
    { "Wet density (kg/m³)": "2322.7", "Depth (mm)": "50.8" },
  ]);
});
