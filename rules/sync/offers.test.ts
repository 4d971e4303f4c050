import { pagesAfter } from "./offers";

const at = (seq, epoch = "e") => `${epoch}~1~7.${seq}`;
const offer = (from, to) => ({ since: at(from), page: { since: at(to), records: {} } });

test("offers that follow on from the cursor are taken in order", () => {
  expect(pagesAfter(at(1), [offer(1, 2), offer(2, 3)])).toMatchObject([
    { since: at(2) },
    { since: at(3) },
  ]);
});

test("an offer that a pull has overtaken is passed over", () => {
  expect(pagesAfter(at(3), [offer(1, 2)])).toEqual([]);
});

test("an offer that a pull has partly brought is taken", () => {
  expect(pagesAfter(at(2), [offer(1, 3)])).toMatchObject([{ since: at(3) }]);
});

test("offers with a gap between them are of no use", () => {
  expect(pagesAfter(at(1), [offer(1, 2), offer(3, 4)])).toBeNull();
});

test("an offer from after a restore is of no use", () => {
  expect(pagesAfter(at(3, "earlier"), [offer(1, 2)])).toBeNull();
});

test("an offer that is behind the phone in another project is of no use", () => {
  const page = { since: "e~1~7.2~8.1", records: {} };

  expect(pagesAfter("e~1~7.1~8.2", [{ since: "e~1~7.1~8.1", page }])).toBeNull();
});
