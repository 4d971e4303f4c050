import { useState } from "react";

const PAGE_SIZE = 60;

/** How many rows a list loads. It grows when a list that is that full is scrolled to its end. */
export function useGrowingLimit(
  loadedCount: number = 0,
): [limit: number, handleEndReached: () => void] {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return [limit, () => setLimit(loadedCount >= limit ? limit + PAGE_SIZE : limit)];
}
