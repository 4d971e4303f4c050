import { saveShift } from "../../mobile/store/reportSlice";
import { serverForThisFile } from "../support/server";
import { JUNE_9, startShift, tableIn } from "./technician";

const server = serverForThisFile();

const WET_DENSITIES = [145.0, 146.2, 144.1, 147.0, 141.4, 145.6, 143.2, 146.8, 142.9, 145.3];
const DETAILS = {
  weather: "Clear, 68 °F",
  gaugeSerial: "3440-28117",
  densityStandard: 2412,
  moistureStandard: 655,
};

/** Ten readings of which the fifth fails, its retest after midnight, and a core for the lab. */
async function workAShiftOffline() {
  const { phone, technician, inLot3 } = await startShift(server);
  await phone.dispatch(saveShift({ projectId: technician.projectId, day: JUNE_9, ...DETAILS }));
  const readings = [];
  for (const [index, wetDensity] of WET_DENSITIES.entries()) {
    const typedOnce = index === 0 ? inLot3 : {};
    technician.setClock(`2027-06-09T23:0${index}-05:00`);
    readings.push(
      await technician.read(wetDensity, { ...typedOnce, station: 1100 + 50 * index, offset: -6 }),
    );
  }
  technician.setClock("2027-06-10T00:40-05:00");
  await technician.retest(readings[4], 144.8);
  await technician.save("core", {
    ...inLot3,
    station: 1462,
    offset: -8,
    thickness: 2,
    labStatus: "sent",
  });
  return technician;
}

let report;
let csv;

beforeAll(async () => {
  const technician = await workAShiftOffline();
  report = (await technician.share("pdf")).text;
  csv = await technician.csvRows();
});

test.each([
  "Test Paving",
  "27-114 · Route 6 overlay",
  "Shift of Jun 9, 2027",
  ...Object.values(DETAILS),
])("the report of a shift worked offline is headed with %p", (text) => {
  expect(report).toContain(String(text));
});

test("the report gives the mix and its limits", () => {
  expect(tableIn(report, "Mixes and limits")).toContain(
    "SP 12.5 | Gauge | Mat | Asphalt | 155.0 | min 92.0 %",
  );
});

test("the failure's row names its retest", () => {
  expect(tableIn(report, "Gauge readings")).toContain(
    "5 | 11:04 PM | Fay Foreman | 13+00.00 | -6.0 | SP 12.5 | 3 | Top | Mat | – | 141.4 | – | – | 155.0 | 91.2 | min 92.0 % | Fail | retested by 11",
  );
});

test("the lot's figures count the retest in place of the failure", () => {
  expect(tableIn(report, "Lot figures")).toEqual([
    "Lot 3 · Gauge · Mat | 10 | 1 | 93.59 % | 0.88 % | 92.2–94.8 % | min 92.0 % | 98",
    "Lot 3 · Core · Mat | 0 | 0 | – | – | – | min 92.0 % | Needs 3 tests",
  ]);
});

test("the retested failure is not open", () => {
  expect(tableIn(report, "Open failures")).toEqual([]);
});

test("the core is listed as awaiting the lab", () => {
  expect(tableIn(report, "Cores awaiting the lab")).toEqual([
    "Core C-1 | Jun 10, 2027, 12:40 AM | Fay Foreman | 14+62.00 | -8.0 | SP 12.5 | 3 | Top | Mat | 2.0 | min 92.0 % | Sent",
  ]);
});

test("the CSV has each test's compaction, in the order taken", () => {
  expect(csv.map((row) => row["Compaction (%)"]).join()).toBe(
    "93.5,94.3,93,94.8,91.2,93.9,92.4,94.7,92.2,93.7,93.4,",
  );
});

test("the CSV tells the failure from its retest", () => {
  expect(csv[4]).toMatchObject({ Result: "Fail", "Counted in statistics": "No" });
  expect(csv[10]).toMatchObject({ Station: "13+00.00", Result: "Pass", Remarks: "retest of 5" });
});

test("the CSV gives the core no result yet", () => {
  expect(csv[11]).toMatchObject({ "No.": "C-1", Result: "Awaiting lab" });
});
