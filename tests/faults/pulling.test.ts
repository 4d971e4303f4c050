import { placeLabel } from "../../mobile/services/labels/placeLabels";
import { loadAlignment, saveAlignment, selectStationing } from "../../mobile/store/alignmentSlice";
import { addMembers, removeMembers } from "../../server/database/members";
import { push } from "../../server/services/pushService";
import { httpClientOf } from "../support/http";
import { editOf, readingCreation, STRAIGHT_LINE } from "../support/records";
import { serverForThisFile } from "../support/server";
import { crewPhone, sharedReading, syncInTurn, teammateOf } from "./support/crew";
import { killAfter } from "./support/kills";
import { answerWith, intercept, interceptOnce, PORTAL_PAGE } from "./support/network";

const server = serverForThisFile();

async function recordReadings(job, count, envelope) {
  const items = Array.from({ length: count }, () => readingCreation(job.projectId));
  items.forEach(({ payload }) => Object.assign(payload, envelope));
  await (await httpClientOf(job, job.otherCrew)).push(...items);
  return items;
}

function pullInPagesOf(phone, limit) {
  intercept(phone, "/sync/pull", ({ params }, forward) =>
    forward({ params: { ...params, limit } }),
  );
}

/** Starts a push that stops just short of its commit. Resolves to a function that finishes it. */
function pushUpToCommit(job) {
  return new Promise((onStopped) => {
    async function connect() {
      const client = await server.pool.connect();
      async function query(statement, values) {
        if (statement === "COMMIT") await new Promise((go) => onStopped(() => go() ?? pushing));
        return client.query(statement, values);
      }
      return { query, release: () => client.release() };
    }
    const request = { sentAt: new Date().toISOString(), items: [readingCreation(job.projectId)] };
    const pushing = push({ pool: { connect }, pushGateway: { send() {} } }, job.office, request);
  });
}

async function untilDoneOrWaitingForLock(work) {
  const waiting = "SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'";
  let isDone = false;
  void work.finally(() => (isDone = true));
  while (!isDone && (await server.pool.query(waiting, [server.database])).rowCount === 0);
}

/** A reading at 13+50, after which the foreman moves the line's start from 10+00 to 20+00. */
async function readingOnRestationedLine() {
  const crew = await crewPhone(server);
  const foreman = await teammateOf(crew, "foreman");
  const { projectId } = crew.job;
  await foreman.saveStraightLine();
  await syncInTurn(foreman, crew);
  const pin = await crew.saveReading();

  const vertices = STRAIGHT_LINE.map((vertex) => ({ ...vertex, station: vertex.station + 1000 }));
  await foreman.dispatch(saveAlignment({ projectId, unit: "ft", vertices }));
  await syncInTurn(foreman, crew);
  await crew.dispatch(loadAlignment(projectId));
  return { crew, pin, stationing: crew.select(selectStationing, projectId) };
}

test("a pull between two pushes that try to commit out of order misses neither", async () => {
  const phone = await crewPhone(server);
  const commitFirst = await pushUpToCommit(phone.job);
  const second = recordReadings(phone.job, 1);
  await untilDoneOrWaitingForLock(second);

  await phone.sync();
  await Promise.all([commitFirst(), second]);
  await phone.sync();

  expect(await phone.pins()).toHaveLength(2);
});

test("a kill at any statement of a paged pull skips nothing", async () => {
  const phone = await crewPhone(server);
  pullInPagesOf(phone, 2);

  for (let steps = 0, wasKilled = true; wasKilled; steps++) {
    await recordReadings(phone.job, 3);
    killAfter(phone, "beforeStatement", steps);
    wasKilled = !(await phone.sync());
    delete phone.faults.beforeStatement;
    phone.boot();
    await phone.services.resume();
    await phone.sync();

    expect(await phone.pins()).toHaveLength(3 * (steps + 1));
  }
});

test("a Wi-Fi portal's answer to a pull moves no cursor", async () => {
  const phone = await crewPhone(server);
  await recordReadings(phone.job, 1);
  interceptOnce(phone, "/sync/pull", answerWith(200, PORTAL_PAGE));

  expect([await phone.sync(), await phone.sync()]).toEqual([false, true]);
  expect(await phone.pins()).toHaveLength(1);
});

test("an open app gets another phone's edit by the socket's nudge, with no timer", async () => {
  const phone = await crewPhone(server, { socket: true });
  const [item] = await recordReadings(phone.job, 1);
  await phone.until(() => phone.pin(item.payload.id));

  await (await httpClientOf(phone.job, phone.job.foreman)).push(editOf(item, { title: "Joint" }));
  await phone.until(async () => (await phone.history(item.payload.id)).length > 0);

  expect(await phone.pins()).toMatchObject([{ title: "Joint" }]);
});

test("a pull does not overwrite an unsent edit", async () => {
  const { crew, foreman, id } = await sharedReading(server);
  await foreman.editPin(id, { title: "Theirs" });
  await foreman.saveReading();
  await foreman.sync();
  intercept(crew, "/sync/push", answerWith(500, { code: "serverFault" }));

  await crew.editPin(id, { title: "Mine" });
  await crew.sync();

  expect(await crew.pins()).toHaveLength(2);
  expect(await crew.pin(id)).toMatchObject({ title: "Mine" });
});

test("someone who joins a month-old project gets all of it", async () => {
  const crew = await crewPhone(server);
  const { job } = crew;
  const monthAgo = new Date(Date.now() - 30 * 24 * 3_600_000).toISOString();
  await removeMembers(server.pool, job.projectId, [job.office.id]);
  await recordReadings(job, 12, { createdAt: monthAgo, updatedAt: monthAgo });
  const newcomer = await teammateOf(crew, "office");
  pullInPagesOf(newcomer, 5);

  await addMembers(server.pool, job.projectId, [job.office.id]);
  await newcomer.sync();

  expect(await newcomer.pins()).toHaveLength(12);
});

test("when the alignment changes, a pin's station follows it and the pin is not edited", async () => {
  const { crew, pin, stationing } = await readingOnRestationedLine();

  expect(placeLabel(await crew.pin(pin.id), stationing)).toBe("23+50.00 · +12\u00a0ft\u00a0right");
  expect(await crew.pin(pin.id)).toEqual(pin);
  expect(await crew.history(pin.id)).toEqual([]);
});

test("when the alignment changes, history keeps the station first recorded", async () => {
  const { crew, pin } = await readingOnRestationedLine();

  await crew.editPin(pin.id, { place: STRAIGHT_LINE[0] });
  await crew.sync();

  expect(await crew.pin(pin.id)).toMatchObject({ station: 2000 });
  expect(await crew.history(pin.id)).toMatchObject([{ record: { station: 1350 } }]);
});
