import { pagesAfter } from "./offers";

const offer = (since, until) => ({ since, page: { since: until, records: {} } });

test("offers that follow on from the cursor are taken in order", () => {
  expect(pagesAfter("a", [offer("a", "b"), offer("b", "c")])).toMatchObject([
    { since: "b" },
    { since: "c" },
  ]);
});

test("an offer that a pull has overtaken is passed over", () => {
  expect(pagesAfter("b", [offer("a", "b"), offer("b", "c")])).toMatchObject([{ since: "c" }]);
});

test("a phone at the end of the last offer lacks nothing", () => {
  expect(pagesAfter("b", [offer("a", "b")])).toEqual([]);
});

test("offers with a gap between them are of no use", () => {
  expect(pagesAfter("a", [offer("a", "b"), offer("c", "d")])).toBeNull();
});
