import { memo, type ReactNode } from "react";

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function isSameData(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!isObject(a) || !isObject(b)) return false;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSameData(a[key], b[key]));
}

/**
 * Like `memo`, but one prop is plain data and is compared by value.
 * Each reload from SQLite makes new objects, also for the records that have not changed.
 */
export function memoByValue<Props extends object>(
  dataProp: keyof Props,
  component: (props: Props) => ReactNode,
): (props: Props) => ReactNode {
  return memo(component, (before, after) =>
    (Object.keys(after) as (keyof Props)[]).every((name) =>
      name === dataProp ? isSameData(before[name], after[name]) : before[name] === after[name],
    ),
  );
}
