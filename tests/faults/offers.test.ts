import { getSetting } from "../../mobile/services/settingService";
import { httpClientOf } from "../support/http";
import { readingCreation } from "../support/records";
import { serverForThisFile } from "../support/server";
import { crewPhone, sharedReading } from "./support/crew";
import { intercept, loseRequest } from "./support/network";

const server = serverForThisFile();

async function recordReading({ job }) {
  const item = readingCreation(job.projectId);
  await (await httpClientOf(job, job.otherCrew)).push(item);
  return item.payload.id;
}

/** What a nudge would offer the phone now. */
async function offerFor({ job, database }) {
  const since = await getSetting(database, "since");
  const { body } = await (
    await httpClientOf(job, job.crew)
  ).call("GET", `/sync/pull?since=${since}`);
  return { since, page: body };
}

function nudge(phone, offer) {
  return phone.services.session().worker.answerNudge(offer);
}

test("a phone that has kept up takes an offer, and asks for nothing", async () => {
  const phone = await crewPhone(server);
  await recordReading(phone);
  const pulls = intercept(phone, "/sync/pull");

  await nudge(phone, await offerFor(phone));

  expect(await phone.pins()).toHaveLength(1);
  expect(pulls).toEqual([]);
});

test("what a lost offer held arrives after the next one", async () => {
  const phone = await crewPhone(server, { socket: true });
  const first = await recordReading(phone);
  await phone.until(() => phone.pin(first));
  await new Promise((onLost) => {
    phone.faults.losesFrame = ({ offer }) => offer && (onLost() ?? true);
    void recordReading(phone);
  });
  delete phone.faults.losesFrame;

  const third = await recordReading(phone);
  await phone.until(() => phone.pin(third));

  expect(await phone.pins()).toHaveLength(3);
});

test("a late offer does not undo an edit that was pushed and not yet pulled", async () => {
  const { crew, foreman, id } = await sharedReading(server);
  await foreman.editPin(id, { title: "Earlier" });
  await foreman.sync();
  const lateOffer = await offerFor(crew);
  intercept(crew, "/sync/pull", loseRequest);
  await crew.editPin(id, { title: "Mine" });
  await crew.sync();

  await nudge(crew, lateOffer);

  expect(await crew.pin(id)).toMatchObject({ title: "Mine" });
});
