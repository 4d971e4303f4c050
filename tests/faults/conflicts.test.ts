import { resolveConflict } from "../../mobile/store/outboxSlice";
import { deletePin } from "../../mobile/store/pinSlice";
import { serverForThisFile } from "../support/server";
import { conflictsOn, sharedReading, syncInTurn } from "./support/crew";

const server = serverForThisFile();

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

const retitle = (title) => (phone, id) => phone.editPin(id, { title });
const remove = async (phone, id) => phone.dispatch(deletePin(await phone.pin(id)));

/** Without signal, the crew changes a reading, and ten minutes later the foreman does. */
async function twoOfflineEdits({
  earlier = retitle("Earlier"),
  later = retitle("Later"),
  crewSkewMs = 0,
  foremanSkewMs = 0,
} = {}) {
  const { crew, foreman, id } = await sharedReading(server);
  crew.loseSignal();
  foreman.loseSignal();
  crew.clock.skewBy(crewSkewMs - 600_000);
  await earlier(crew, id);
  await crew.sync();
  crew.clock.skewBy(crewSkewMs);
  foreman.clock.skewBy(foremanSkewMs);
  await later(foreman, id);
  return { crew, foreman, id };
}

async function settledConflict(choice) {
  const { crew, foreman, id } = await twoOfflineEdits();
  await syncInTurn(foreman, crew);
  await crew.dispatch(resolveConflict((await conflictsOn(crew))[0], choice));
  await crew.restart();
  await syncInTurn(crew, foreman);
  return { crew, foreman, id };
}

async function pastTitles(phone, id) {
  return (await phone.history(id)).map(({ record }) => record.title).sort();
}

test("an earlier edit that arrives last loses, and is shown to its author alone", async () => {
  const { crew, foreman } = await twoOfflineEdits();

  await syncInTurn(foreman, crew, foreman);

  expect(await conflictsOn(crew)).toMatchObject([
    { mine: { title: "Earlier" }, theirs: { title: "Later" } },
  ]);
  expect(await conflictsOn(foreman)).toEqual([]);
});

test("an edit that loses after it had synced is shown to its author", async () => {
  const { crew, foreman } = await twoOfflineEdits();

  await syncInTurn(crew, foreman, crew);

  expect(await conflictsOn(crew)).toMatchObject([
    { mine: { title: "Earlier" }, theirs: { title: "Later" } },
  ]);
});

test("a later delete beats an edit", async () => {
  const { crew, foreman } = await twoOfflineEdits({ later: remove });

  await syncInTurn(foreman, crew);

  expect(await conflictsOn(crew)).toMatchObject([
    { mine: { title: "Earlier", deleted: false }, theirs: { deleted: true } },
  ]);
});

test("a later edit beats a delete", async () => {
  const { crew, foreman } = await twoOfflineEdits({ earlier: remove });

  await syncInTurn(crew, foreman, crew);

  expect(await conflictsOn(crew)).toMatchObject([
    { mine: { deleted: true }, theirs: { title: "Later", deleted: false } },
  ]);
});

test("Keep theirs ends the conflict, and leaves the losing edit in the history", async () => {
  const { crew, foreman, id } = await settledConflict("theirs");

  expect(await conflictsOn(crew)).toEqual([]);
  expect(await foreman.pin(id)).toMatchObject({ title: "Later" });
  expect(await pastTitles(foreman, id)).toEqual(["", "Earlier"]);
});

test("Use mine is an ordinary edit, which starts no new conflict", async () => {
  const { crew, foreman, id } = await settledConflict("mine");

  expect([await conflictsOn(crew), await conflictsOn(foreman)]).toEqual([[], []]);
  expect(await foreman.pin(id)).toMatchObject({ title: "Earlier" });
  expect(await pastTitles(foreman, id)).toEqual(["", "Earlier", "Later"]);
});

test.each([
  ["the earlier phone's clock is years ahead", { crewSkewMs: 5 * YEAR_MS }],
  ["the later phone's clock is hours behind", { foremanSkewMs: -3 * HOUR_MS }],
])("the later edit wins though %s", async (_name, skews) => {
  const { crew, foreman, id } = await twoOfflineEdits(skews);

  await syncInTurn(foreman, crew);

  expect(await crew.pin(id)).toMatchObject({ title: "Later" });
});

test.each([
  ["behind", -20 * YEAR_MS],
  ["ahead", 5 * YEAR_MS],
])("an edit of the current version wins, though made with a clock years %s", async (_name, ms) => {
  const { crew, foreman, id } = await sharedReading(server);
  foreman.loseSignal();
  foreman.clock.skewBy(ms);
  await foreman.editPin(id, { title: "Checked" });
  foreman.clock.skewBy(0);

  await syncInTurn(foreman, crew);

  const { title, createdAt, updatedAt } = await crew.pin(id);
  expect(title).toBe("Checked");
  expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(createdAt));
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
});
