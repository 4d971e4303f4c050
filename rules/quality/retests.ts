import type { DensityTest } from "../records/densityTests";
import type { Pin } from "../records/pin";
import { groupBy } from "./groupBy";

/** Only a `counted` test enters the statistics. */
export type Standing = "counted" | "replaced" | "awaitingLab" | "rollingCheck";

/** A gauge reading or a core, seen together with the other tests of its place. */
export interface ReviewedTest {
  pin: Pin;
  test: DensityTest;
  standing: Standing;
  /** It failed, and no later test of its place has passed. */
  isOpenFailure: boolean;
  /** The tests of its place that came before it and after it, oldest first. */
  earlier: Pin[];
  retests: Pin[];
}

interface Traced {
  pin: Pin;
  test: DensityTest;
  firstTestId: string;
  order: string;
}

function testOf(pin: Pick<Pin, "gauge" | "core">): DensityTest | null {
  return pin.gauge ?? pin.core;
}

/** Follows a test back to the first of its place, through deleted tests too. */
function trace(pin: Pin, test: DensityTest, pinsById: Map<string, Pin>): Traced {
  const ids = [pin.id];
  let latest = pin.createdAt;
  let repeatedId = test.retestOf;
  while (repeatedId && !ids.includes(repeatedId)) {
    ids.push(repeatedId);
    const repeated = pinsById.get(repeatedId);
    if (!repeated) break;
    // A retest comes after the test that it repeats, whatever its phone's clock said.
    if (repeated.createdAt > latest) latest = repeated.createdAt;
    repeatedId = testOf(repeated)?.retestOf ?? null;
  }
  const order = [latest, String(ids.length).padStart(6, "0"), pin.id].join();
  return { pin, test, firstTestId: ids.at(-1) ?? pin.id, order };
}

function isJudged(pin: Pin): boolean {
  return !pin.gauge?.rollingCheck && Boolean(testOf(pin)?.result);
}

function standingOf(pin: Pin, retests: Pin[]): Standing {
  if (pin.gauge?.rollingCheck) return "rollingCheck";
  if (!isJudged(pin)) return "awaitingLab";
  return retests.some(isJudged) ? "replaced" : "counted";
}

function reviewPlace(place: Traced[]): ReviewedTest[] {
  const inOrder = [...place].sort((a, b) => (a.order < b.order ? -1 : 1));
  const pins = inOrder.map(({ pin }) => pin);
  return inOrder.map(({ pin, test }, position) => {
    const retests = pins.slice(position + 1);
    const isCleared = retests.filter(isJudged).some((retest) => testOf(retest)?.result === "pass");
    return {
      pin,
      test,
      standing: standingOf(pin, retests),
      isOpenFailure: isJudged(pin) && test.result === "fail" && !isCleared,
      earlier: pins.slice(0, position),
      retests,
    };
  });
}

/**
 * By pin id, every test that is not deleted. Each place counts once, by its latest result.
 * `pins` must hold all that are linked by retests, the deleted ones too.
 */
export function reviewTests(pins: Pin[]): Map<string, ReviewedTest> {
  const pinsById = new Map(pins.map((pin) => [pin.id, pin]));
  const traced = [...pinsById.values()].flatMap((pin) => {
    const test = testOf(pin);
    return test && !pin.deleted ? [trace(pin, test, pinsById)] : [];
  });
  const reviewed = groupBy(traced, ({ firstTestId }) => firstTestId).flatMap(reviewPlace);
  return new Map(reviewed.map((entry) => [entry.pin.id, entry]));
}
