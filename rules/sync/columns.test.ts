import fc from "fast-check";
import { fromColumn, toColumn } from "./columns";

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

test("a field that is the same in every object is written once", () => {
  const tests = Array.from({ length: 10 }, (_, testNo) => ({ testNo, lot: "7" }));

  expect(toColumn(tests).fields).toEqual({
    testNo: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9],
    lot: { value: "7", times: 10 },
  });
});

test.each([
  ["any values", fc.jsonValue()],
  [
    "objects with nulls among them",
    fc.record({ gauge: fc.option(fc.record({ lot: fc.string() })) }),
  ],
  ["objects that lack fields", fc.record({ lot: fc.nat(), lift: fc.nat() }, { requiredKeys: [] })],
  ["objects that look like columns", fc.record({ value: fc.nat(), times: fc.constant(3) })],
  ["objects that hold lists", fc.record({ mentionIds: fc.array(fc.uuid()) })],
])("a list of %s comes back as it was", (_name, value) => {
  fc.assert(
    fc.property(fc.array(value, { maxLength: 40, size: "max" }).map(overTheWire), (values) => {
      expect(fromColumn(overTheWire(toColumn(values)))).toEqual(values);
    }),
  );
});
