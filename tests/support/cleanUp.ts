const steps = [];

/** Runs `step` when the current test ends, latest first. */
export function afterThisTest(step) {
  steps.push(step);
}

afterEach(async () => {
  for (const step of steps.splice(0).reverse()) await step();
});
