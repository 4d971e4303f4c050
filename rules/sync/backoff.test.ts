import { backoffMs } from "./backoff";

test("retries wait 5 s, 30 s, 2 min, then 10 min for good", () => {
  expect([1, 2, 3, 4, 5, 50].map(backoffMs)).toEqual([
    5_000, 30_000, 120_000, 600_000, 600_000, 600_000,
  ]);
});
