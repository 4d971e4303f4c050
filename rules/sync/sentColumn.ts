import * as z from "zod";
import { limits } from "../limits";
import { fromColumn, type Column } from "./columns";

// An item holds a pin, which holds a reading. One more level is spare.
const DEEPEST = 4;
// The quotes, colon or comma around a name or a value.
const PUNCTUATION = 3;

const count = z.int().min(0).max(limits.pushItems);
const list = z.array(z.unknown()).max(limits.pushItems);
const repeated = z.object({
  value: z.union([z.string(), z.number(), z.boolean(), z.null()]),
  times: count,
});

function columnSchema(depth: number): z.ZodType<Column> {
  if (depth === 0) return z.union([list, repeated]);
  const fields = z.record(z.string(), columnSchema(depth - 1));
  return z.union([list, repeated, z.object({ fields, nullsAt: z.array(count), length: count })]);
}

/** The characters that a column saves by saying names and values once. */
function sizeOfRepeats(column: Column): number {
  if (Array.isArray(column)) return 0;
  if ("times" in column) return (String(column.value).length + PUNCTUATION) * column.times;
  return Object.entries(column.fields).reduce(
    (size, [name, field]) =>
      size + (name.length + PUNCTUATION) * column.length + sizeOfRepeats(field),
    PUNCTUATION * column.length,
  );
}

/** Reads a column from a phone. A few bytes can stand for gigabytes, so it is measured first. */
export const sentColumn = columnSchema(DEEPEST)
  .refine((column) => sizeOfRepeats(column) <= limits.bodyBytes)
  .transform(fromColumn);
