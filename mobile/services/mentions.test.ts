import { completeMention, mentionCandidates, mentionedIn } from "./mentions";

const people = ["Ana", "Ana Silva", "Tomasz Wójcik"].map((name) => ({
  id: name,
  displayName: name,
}));

test("a surname typed without its accent finds the person", () => {
  expect(mentionCandidates("Ask @woj", people)).toEqual([people[2]]);
});

test("an email address starts no mention", () => {
  expect(mentionCandidates("plant@ana", people)).toEqual([]);
});

test("choosing a person completes their name", () => {
  expect(completeMention("Ask @woj", people[2])).toBe("Ask @Tomasz Wójcik ");
});

test.each([
  ["@Ana Silva, roll it again", ["Ana Silva"]],
  ["@Ana and @Tomasz Wójcik", ["Ana", "Tomasz Wójcik"]],
  ["@Anabel", []],
])("%p mentions %j", (text, ids) => {
  expect(mentionedIn(text, people)).toEqual(ids);
});
