import { emailMissedAlerts } from "./alertEmailService";
import type { Context } from "./context";

const SWEEP_EVERY_MS = 5000;

/** Emails missed alerts until the result is called, which waits for an email that is under way. */
export function startAlertSweeper(context: Context): () => Promise<void> {
  const stopping = new AbortController();
  let sweep: Promise<void> | null = null;

  const timer = setInterval(() => {
    sweep ??= emailMissedAlerts(context, new Date(), stopping.signal)
      .catch((error) => context.log.warn({ err: error }, "Could not look for missed alerts"))
      .finally(() => (sweep = null));
  }, SWEEP_EVERY_MS);

  return async () => {
    clearInterval(timer);
    stopping.abort();
    await sweep;
  };
}
