import type { Clock } from "../../mobile/types/device";

export interface ManualClock extends Clock {
  /** Lets this much time pass at once, firing the timers that fall due. */
  advance(ms: number): void;
  /** Sets the clock wrong by this much. No timer fires. */
  skewBy(ms: number): void;
}

/** Tells the real time, but its timers fire only when it is advanced. */
export function manualClock(): ManualClock {
  const timers = new Set<{ dueAt: number; action(): void }>();
  let advancedMs = 0;
  let skewMs = 0;

  return {
    now: () => Date.now() + advancedMs + skewMs,
    after(delayMs, action) {
      const timer = { dueAt: advancedMs + delayMs, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(ms) {
      advancedMs += ms;
      for (const timer of [...timers].filter(({ dueAt }) => dueAt <= advancedMs)) {
        if (timers.delete(timer)) timer.action();
      }
    },
    skewBy(ms) {
      skewMs = ms;
    },
  };
}
