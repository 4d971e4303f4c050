import { saveAlignment } from "../../mobile/store/alignmentSlice";
import { STRAIGHT_LINE } from "../support/records";
import { serverForThisFile } from "../support/server";
import { startShift, tableIn } from "./technician";

const server = serverForThisFile();

async function afterAFailure(typed = {}) {
  const shift = await startShift(server);
  const failure = await shift.technician.read(141.4, { ...shift.inLot3, ...typed });
  return { ...shift, failure };
}

async function reportTable(technician, title, day) {
  return tableIn((await technician.share("pdf", day)).text, title);
}

test("the file is named for the project and the shift", async () => {
  const { technician } = await afterAFailure();

  expect((await technician.share("pdf")).fileName).toBe("Density report 27-114 2027-06-09.pdf");
});

test("the report names the method behind its PWL", async () => {
  const { technician } = await afterAFailure();

  expect((await technician.share("pdf")).text).toContain("FAA AC 150/5370-10H, Item C-110");
});

test("typed markup stays text in the report", async () => {
  const { technician } = await afterAFailure({ lot: "<img src=x>" });

  const { text } = await technician.share("pdf");

  expect(text).toContain("&#60;img src=x&#62;");
  expect(text).not.toContain("<img");
});

test("an open failure stays on the next shift's report", async () => {
  const { technician } = await afterAFailure();

  expect(await reportTable(technician, "Open failures", "2027-06-10")).toEqual([
    expect.stringContaining("Gauge 1 | Jun 9, 2027, 9:00 PM"),
  ]);
});

test("a lot's figures take in its tests from other shifts", async () => {
  const { technician } = await afterAFailure();
  technician.setClock("2027-06-10T21:00-05:00");

  await technician.read(145);

  expect(await reportTable(technician, "Lot figures", "2027-06-10")).toEqual([
    expect.stringContaining("Lot 3 · Gauge · Mat | 2 | 0 | 92.35 %"),
  ]);
});

test("the header gives the limits that the tests were judged by, and not the mix's new ones", async () => {
  const { technician, mix } = await afterAFailure();

  await technician.saveMix({ ...mix, targetDensity: 150, matMinPct: 90 });

  expect(await reportTable(technician, "Mixes and limits")).toEqual([
    "SP 12.5 | Gauge | Mat | Asphalt | 155.0 | min 92.0 %",
  ]);
});

test("stations follow today's alignment", async () => {
  const { phone, technician } = await afterAFailure({ station: 1350 });
  const vertices = STRAIGHT_LINE.map((vertex) => ({ ...vertex, station: vertex.station + 4000 }));

  await phone.dispatch(saveAlignment({ projectId: technician.projectId, unit: "ft", vertices }));

  expect(await reportTable(technician, "Gauge readings")).toEqual([
    expect.stringContaining("| 53+50.00 |"),
  ]);
});

test("a test off the alignment is placed by its coordinates", async () => {
  const { technician } = await afterAFailure({ station: 1000, offset: 600 });

  expect(await reportTable(technician, "Gauge readings")).toEqual([
    expect.stringContaining("| 40.000000, −96.697858 |"),
  ]);
});
