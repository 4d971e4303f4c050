import { setImmediate } from "node:timers/promises";
import type { Pool } from "pg";

/** Gives one answer for each question, in their order. */
type AskAll<Question, Answer> = (pool: Pool, questions: Question[]) => Promise<Answer[]>;

interface Round<Question, Answer> {
  questions: Question[];
  answers: Promise<Answer[]>;
}

/**
 * A nudge makes a whole crew ask the same things at once, so questions go to PostgreSQL in rounds.
 * A round starts after all its questions were asked and is then forgotten, so no answer is stale.
 */
export function gathered<Question, Answer>(
  askAll: AskAll<Question, Answer>,
): (pool: Pool, question: Question) => Promise<Answer> {
  const nextRounds = new WeakMap<Pool, Round<Question, Answer>>();

  async function askSoon(pool: Pool, questions: Question[]): Promise<Answer[]> {
    await setImmediate();
    nextRounds.delete(pool);
    return askAll(pool, questions);
  }

  function openRound(pool: Pool): Round<Question, Answer> {
    const questions: Question[] = [];
    const round = { questions, answers: askSoon(pool, questions) };
    nextRounds.set(pool, round);
    return round;
  }

  return async (pool, question) => {
    const { questions, answers } = nextRounds.get(pool) ?? openRound(pool);
    const place = questions.push(question) - 1;
    return (await answers)[place] as Answer;
  };
}
