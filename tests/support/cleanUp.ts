const steps = [];

/** Runs `step` when the current test ends, latest first. */
export function afterThisTest(step) {
  steps.push(step);
}

/** For a test that goes through many set-ups, and cannot hold them all to its end. */
export async function cleanUpNow() {
  for (const step of steps.splice(0).reverse()) await step();
}

afterEach(cleanUpNow);
