const EARLY_DELAYS_MS = [5_000, 30_000, 120_000];
const LONGEST_DELAY_MS = 600_000;

/** How long to wait after this many failures in a row. */
export function backoffMs(failures: number): number {
  return EARLY_DELAYS_MS[failures - 1] ?? LONGEST_DELAY_MS;
}
