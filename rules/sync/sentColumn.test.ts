import fc from "fast-check";
import { toColumn } from "./columns";
import { sentColumn } from "./sentColumn";

const objectsWith = (fields, length = 1000) => ({ fields, nullsAt: [], length });

function nested(depth) {
  return depth === 0 ? [1] : objectsWith({ inner: nested(depth - 1) }, 1);
}

function emptyFields(count) {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => [`f${index}`, []]));
}

test("readings and cores sent as columns are read as they were", () => {
  const items = Array.from({ length: 30 }, (_, testNo) => ({
    entity: "pin",
    payload: testNo % 3 ? { gauge: { testNo }, core: null } : { gauge: null, core: { lot: "7" } },
  }));

  expect(sentColumn.parse(toColumn(items))).toEqual(items);
});

test.each([
  ["a billion repeats", { value: "", times: 1e9 }],
  ["a billion objects", objectsWith({}, 1e9)],
  ["a long text repeated", { value: "x".repeat(20_000), times: 1000 }],
  ["an object repeated", { value: { vertices: [] }, times: 1000 }],
  ["a thousand objects of 5,000 fields", objectsWith(emptyFields(5000))],
  ["objects a thousand deep", nested(1000)],
])("a column of %s is refused", (_name, column) => {
  expect(sentColumn.safeParse(column).success).toBe(false);
});

test("no malformed column makes the reader throw", () => {
  const part = fc.oneof(fc.nat(20), fc.array(fc.nat(20)), fc.jsonValue());
  const { column } = fc.letrec((inner) => ({
    column: fc.oneof(
      { maxDepth: 3 },
      part,
      fc.record({ value: part, times: part }, { requiredKeys: ["times"] }),
      fc.record({
        fields: fc.dictionary(fc.string(), inner("column"), { maxKeys: 2 }),
        nullsAt: part,
        length: part,
      }),
    ),
  }));

  fc.assert(
    fc.property(column, (sent) => void expect(() => sentColumn.safeParse(sent)).not.toThrow()),
    { numRuns: 2000 },
  );
});
