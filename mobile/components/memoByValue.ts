import isEqual from "fast-deep-equal";
import { memo, type ReactNode } from "react";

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
      name === dataProp ? isEqual(before[name], after[name]) : before[name] === after[name],
    ),
  );
}
