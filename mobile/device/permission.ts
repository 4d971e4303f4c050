import { createQueue } from "../services/queue";

interface Answer {
  granted: boolean;
}

// Android keeps one listener for permission prompts. A second at once leaves the first unanswered.
const inTurn = createQueue();

/** Prompts only where it must: on Android, asking pauses the app even when the answer is known. */
export async function ensurePermission(
  check: () => Promise<Answer>,
  ask: () => Promise<Answer>,
): Promise<boolean> {
  return (await check()).granted || (await inTurn(() => ask())).granted;
}
