import { useCallback, useLayoutEffect, useRef } from "react";

/** One function that calls the latest handler, so that handing it to a memoised child renders nothing. */
export function useStableCallback<Args extends unknown[]>(
  handler: ((...args: Args) => void) | undefined,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current?.(...args), []);
}
