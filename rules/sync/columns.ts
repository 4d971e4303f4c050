type Fields = Record<string, unknown>;

/**
 * A list of values, laid out to be small. Objects with the same fields become one column a field,
 * which names each field once and puts like values side by side, where gzip finds them.
 */
export type Column =
  | unknown[]
  | { value: unknown; times: number }
  | { fields: Record<string, Column>; nullsAt: number[]; length: number };

const FEWEST_WORTH_IT = 10;

function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function areAlike(values: unknown[], names: string[]): values is Fields[] {
  return values.every(
    (value) =>
      isObject(value) &&
      Object.keys(value).length === names.length &&
      names.every((name) => name in value),
  );
}

export function toColumn(values: unknown[]): Column {
  const [first] = values;
  if (values.length < FEWEST_WORTH_IT) return values;
  if (values.every((value) => value === first)) return { value: first, times: values.length };

  const objects = values.filter((value) => value !== null);
  const names = Object.keys(Object(objects[0]));
  if (!areAlike(objects, names)) return values;
  return {
    fields: Object.fromEntries(
      names.map((name) => [name, toColumn(objects.map((object) => object[name]))]),
    ),
    nullsAt: values.flatMap((value, index) => (value === null ? index : [])),
    length: values.length,
  };
}

export function fromColumn(column: Column): unknown[] {
  if (Array.isArray(column)) return column;
  if ("times" in column) return Array(column.times).fill(column.value);

  const nullsAt = new Set(column.nullsAt);
  const values = Array.from({ length: column.length }, (_, index): Fields | null =>
    nullsAt.has(index) ? null : {},
  );
  const objects = values.filter((value) => value !== null);
  for (const [name, field] of Object.entries(column.fields)) {
    const ofField = fromColumn(field);
    objects.forEach((object, index) => (object[name] = ofField[index]));
  }
  return values;
}
