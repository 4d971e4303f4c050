import { NO_MIX } from "../../mobile/services/testEntries";
import { serverForThisFile } from "../support/server";
import { startShift, SURFACE_MIX } from "./technician";

const server = serverForThisFile();

async function afterOneReading(wetDensity = 145, typed = {}) {
  const shift = await startShift(server);
  const first = await shift.technician.read(wetDensity, { ...shift.inLot3, ...typed });
  return { ...shift, first };
}

async function afterTheMixChanged(wetDensity) {
  const shift = await afterOneReading(wetDensity);
  await shift.technician.saveMix({
    ...shift.mix,
    targetDensity: 160,
    matMinPct: 94,
    jointMinPct: 91,
  });
  return shift;
}

test("moisture typed before an asphalt mix was chosen is dropped", async () => {
  const { first } = await afterOneReading(145, { moisturePct: 5.5 });

  expect(first.gauge).toMatchObject({ moisturePct: 0, compactionPct: 93.5, result: "pass" });
});

test("a soil mix is judged on dry density", async () => {
  const { technician } = await startShift(server);
  const soil = await technician.saveMix({ ...SURFACE_MIX, material: "soil" });

  const { gauge } = await technician.read(145, { mixChoice: soil.id, moisturePct: 5.5 });

  expect(gauge).toMatchObject({ compactionPct: 88.7, result: "fail" });
});

test("a joint is held to the mix's joint minimum", async () => {
  const { first } = await afterOneReading(141.4, { area: "joint" });

  expect(first.gauge).toMatchObject({ compactionPct: 91.2, specMinPct: 90, result: "pass" });
});

test("a core over its mix's maximum fails", async () => {
  const { technician, mix, inLot3 } = await startShift(server);
  await technician.saveMix({ ...mix, maxPct: 97 });

  const { core } = await technician.save("core", { ...inLot3, bulkSG: 2.45, maxSG: 2.5 });

  expect(core).toMatchObject({ compactionPct: 98, result: "fail" });
});

test("the mix, the lot and the area carry over", async () => {
  const { technician } = await afterOneReading(145, { area: "joint" });

  expect((await technician.read(146)).gauge).toMatchObject({
    mixName: "SP 12.5",
    lot: "3",
    area: "joint",
  });
});

test("the mark of a rolling check does not carry over", async () => {
  const { technician, first } = await afterOneReading(138, { kind: "rollingCheck" });

  const second = await technician.read(146);

  expect([first, second].map(({ gauge }) => gauge.rollingCheck)).toEqual([true, false]);
});

test("a retest in an earlier lot does not pull the next test into that lot", async () => {
  const { technician, first } = await afterOneReading(141.4);
  await technician.read(146, { lot: "4" });

  await technician.retest(first, 145);

  expect((await technician.read(146)).gauge.lot).toBe("4");
});

test("the next test takes a changed mix's new values", async () => {
  const { technician } = await afterTheMixChanged();

  expect((await technician.read(152)).gauge).toMatchObject({ targetDensity: 160, specMinPct: 94 });
});

test("editing a test does not judge it by a mix that has changed since", async () => {
  const { technician, first } = await afterTheMixChanged();

  expect((await technician.edit(first, { lift: "Top 2" })).gauge).toEqual({
    ...first.gauge,
    lift: "Top 2",
  });
});

test("correcting mat to joint takes the joint minimum and keeps the test's own target", async () => {
  const { technician, first } = await afterTheMixChanged();

  expect((await technician.edit(first, { area: "joint" })).gauge).toMatchObject({
    targetDensity: 155,
    specMinPct: 91,
  });
});

test("a retest is held to the values that its failure was", async () => {
  const { technician, first } = await afterTheMixChanged(141.4);

  expect((await technician.retest(first, 145)).gauge).toMatchObject({
    targetDensity: 155,
    specMinPct: 92,
    result: "pass",
  });
});

test("editing a retest keeps its link", async () => {
  const { technician, first } = await afterOneReading(141.4);
  const retest = await technician.retest(first, 145);

  expect((await technician.edit(retest, { wetDensity: 146 })).gauge.retestOf).toBe(first.id);
});

test("editing a test keeps a mix that was deleted since", async () => {
  const { technician, mix, first } = await afterOneReading();
  await technician.saveMix({ ...mix, deleted: true });

  expect((await technician.edit(first)).gauge).toEqual(first.gauge);
});

test("a deleted mix does not carry over", async () => {
  const { technician, mix } = await afterOneReading();
  await technician.saveMix({ ...mix, deleted: true });

  expect((await technician.read(145, { moisturePct: 5.5 })).gauge).toMatchObject({
    mixId: null,
    material: null,
  });
});

test("a test taken off its mix is judged by what is typed", async () => {
  const { technician, first } = await afterOneReading();

  const { gauge } = await technician.edit(first, {
    mixChoice: NO_MIX,
    moisturePct: 5,
    targetDensity: 145,
  });

  expect(gauge).toMatchObject({ mixName: "", compactionPct: 95.2 });
});
