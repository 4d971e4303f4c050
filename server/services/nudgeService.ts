import { packPage, type ServerFrame } from "@tackline/rules";
import type { Context } from "./context";
import { latestCursor, pull } from "./pullService";
import { authenticate } from "./sessionService";

export interface Nudger {
  /** Pulls on the phone's behalf and sends the page along, so that it need not ask. */
  offer(): void;
  /** Leaves the pull to the phone. */
  startOver(): void;
}

// Anything larger is left to a pull, which is compressed and can be paged.
const MOST_CHANGES = 20;
const LONGEST_FRAME = 16 * 1024;

const BARE_NUDGE = JSON.stringify({ type: "nudge" } satisfies ServerFrame);

/** For one socket. Each offer follows on from the last nudge, wherever the phone itself has got to. */
export function createNudger(
  context: Context,
  token: string,
  send: (text: string) => void,
): Nudger {
  let since: string | null = null;
  let earlierNudges = Promise.resolve();
  let isWaiting = false;

  async function nextNudge(): Promise<string> {
    isWaiting = false;
    const { user } = await authenticate(context, token);
    const page = since && (await pull(context, user, { since, limit: MOST_CHANGES }));
    if (!since || !page || page.more) {
      since = await latestCursor(context, user);
      return BARE_NUDGE;
    }
    const frame: ServerFrame = { type: "nudge", offer: { since, page: packPage(page) } };
    const text = JSON.stringify(frame);
    since = page.since;
    return text.length <= LONGEST_FRAME ? text : BARE_NUDGE;
  }

  function offer(): void {
    if (isWaiting) return;
    isWaiting = true;
    // After a failure the phone pulls for itself, and that request reports the reason.
    earlierNudges = earlierNudges
      .then(nextNudge)
      .catch(() => BARE_NUDGE)
      .then(send);
  }

  function startOver(): void {
    since = null;
    send(BARE_NUDGE);
  }

  return { offer, startOver };
}
