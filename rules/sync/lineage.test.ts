import { addVersion, hasLost } from "./lineage";

const NOW = Date.parse("2027-06-10T12:00:00Z");

function version(revision, baseRevision, time) {
  return { revision, baseRevision, updatedAt: `2027-06-10T${time}:00.000Z` };
}

function lineageOf(first, ...edits) {
  return edits.reduce((lineage, edit) => addVersion(lineage, edit, NOW), {
    current: first,
    past: [],
  });
}

const original = version("original", null, "08:00");

test("an edit of the current version wins, however early its clock", () => {
  const lineage = lineageOf(original, version("edit", "original", "01:00"));

  expect(lineage.current).toMatchObject({
    revision: "edit",
    updatedAt: "2027-06-10T08:00:00.001Z",
  });
});

test("of two edits of one version, the later wins though it arrives first", () => {
  const lineage = lineageOf(
    original,
    version("late", "original", "10:00"),
    version("early", "original", "09:00"),
  );

  expect(lineage.current.revision).toBe("late");
});

test("every version that the winner never saw has lost", () => {
  const lineage = lineageOf(
    original,
    version("first", "original", "09:00"),
    version("second", "first", "09:30"),
    version("winner", "original", "10:00"),
  );

  const lost = ["original", "first", "second", "winner"].filter((revision) =>
    hasLost(lineage, revision),
  );
  expect(lost).toEqual(["first", "second"]);
});

test("a version that arrives after its successor is history, not a conflict", () => {
  const lineage = lineageOf(
    original,
    version("second", "first", "09:00"),
    version("first", "original", "09:30"),
  );

  expect([lineage.current.revision, hasLost(lineage, "first")]).toEqual(["second", false]);
});
