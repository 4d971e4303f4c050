import type { Clock, Location, Stop } from "../../mobile/types/device";
import type { Switches } from "./switches";

const FIX_INTERVAL_MS = 5000;

export function fakeLocation(switches: Switches, clock: Clock): Location {
  return {
    askPermission: async () => switches.get().locationAllowed,
    hasPermission: async () => switches.get().locationAllowed,

    async watch(listener) {
      let stopTimer: Stop | undefined;
      function report(): void {
        const { gps } = switches.get();
        if (gps) listener({ ...gps, takenAt: clock.now() });
        stopTimer?.();
        stopTimer = clock.after(FIX_INTERVAL_MS, report);
      }

      report();
      const unsubscribe = switches.subscribe(({ gps }) => gps && report());
      return () => {
        stopTimer?.();
        unsubscribe();
      };
    },
  };
}
