import { deletePin } from "../../mobile/store/pinSlice";
import { LATEST_SHIFT, loadFilterOptions, selectTestsView } from "../../mobile/store/qualitySlice";
import { signedInPhone } from "../support/phone";
import { serverForThisFile } from "../support/server";
import { JUNE_9, startShift, Technician } from "./technician";

const server = serverForThisFile();

const OPEN_FAILURES = { onlyOpenFailures: true };

/** Tests 1 and 2 on the night of June 9, of which 2 fails, and 3 and 4 three nights later. */
async function twoNights() {
  const { phone, technician, inLot3 } = await startShift(server);
  await technician.read(145, inLot3);
  technician.setClock("2027-06-10T02:00-05:00");
  const failure = await technician.read(141.4);
  technician.setClock("2027-06-12T21:00-05:00");
  await technician.read(146);
  technician.setClock("2027-06-12T22:00-05:00");
  await technician.read(146, { lot: "4", lift: "Base" });
  return { phone, technician, failure };
}

async function optionsOf(phone, query) {
  await phone.dispatch(
    loadFilterOptions({ projectId: phone.job.projectId, viewId: "list", limit: 30, ...query }),
  );
  return phone.select(selectTestsView, "list").options[query.name];
}

test.each([
  ["a night that crosses midnight", { day: JUNE_9 }, [1, 2]],
  ["the latest shift", { day: LATEST_SHIFT }, [3, 4]],
  ["a lot that spans two shifts", { lot: "3" }, [1, 2, 3]],
  ["a lot within one shift", { lot: "3", day: LATEST_SHIFT }, [3]],
  ["a lift", { lift: "Base" }, [4]],
  ["open failures", OPEN_FAILURES, [2]],
])("the filter for %s lists its tests", async (_name, filter, numbers) => {
  const { technician } = await twoNights();

  expect(await technician.listed(filter)).toEqual(numbers);
});

test("a long list starts with its newest tests", async () => {
  const { technician } = await twoNights();

  expect(await technician.listed({}, 3)).toEqual([2, 3, 4]);
});

test("past shifts without tests are not offered", async () => {
  const { phone } = await twoNights();

  expect(await optionsOf(phone, { name: "day" })).toEqual(["2027-06-12", "2027-06-09"]);
});

test("the shift under way is offered before its first test", async () => {
  const { phone } = await startShift(server);

  expect(await optionsOf(phone, { name: "day" })).toEqual(["2027-06-09"]);
});

test("the lots offered are those of the chosen shift", async () => {
  const { phone } = await twoNights();

  expect(await optionsOf(phone, { name: "lot", day: JUNE_9 })).toEqual(["3"]);
});

test("a chain of retests in a later shift closes an earlier shift's failure", async () => {
  const { technician, failure } = await twoNights();

  await technician.retest(await technician.retest(failure, 142), 145);

  expect(await technician.listed({ ...OPEN_FAILURES, day: JUNE_9 })).toEqual([]);
});

test("a failure is listed again once its retest is deleted", async () => {
  const { phone, technician, failure } = await twoNights();

  await phone.dispatch(deletePin(await technician.retest(failure, 145)));

  expect(await technician.listed(OPEN_FAILURES)).toEqual([2]);
});

test("a rolling check under the minimum is not listed as failing", async () => {
  const { technician } = await twoNights();

  await technician.read(138, { kind: "rollingCheck" });

  expect(await technician.listed(OPEN_FAILURES)).toEqual([2]);
});

test("the office sees the same open failures once the shift has synced", async () => {
  const { phone, technician, failure } = await twoNights();
  await technician.retest(failure, 145);
  await technician.read(140);

  await phone.regainSignal();

  const office = new Technician(await signedInPhone(phone.job, phone.job.office));
  expect(await office.listed(OPEN_FAILURES)).toEqual([6]);
});
