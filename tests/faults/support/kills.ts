/** Lets this many steps pass, and kills the app before the next. `hook` says what a step is. */
export function killAfter(phone, hook, steps) {
  let left = steps;
  phone.faults[hook] = () => {
    if (left-- === 0) phone.device.kill();
  };
}

/** Resolves to undefined if the app was killed before `action` was through. */
export async function unlessKilled(phone, action) {
  try {
    return await action();
  } catch (error) {
    if (!phone.device.isDead()) throw error;
  }
}

/**
 * Runs `action` again and again, killing the app a step later each time, until it gets through.
 * Resolves to the different things that `look` saw after the restarts, in order.
 */
export async function killAtEachStep(phone, hook, { prepare, action, look }) {
  const seen = new Map();
  for (let steps = 0, wasKilled = true; wasKilled; steps++) {
    await prepare?.();
    killAfter(phone, hook, steps);
    wasKilled = !(await unlessKilled(phone, () => action().then(() => true)));
    if (steps === 0 && !wasKilled) throw new Error(`The action never came to a ${hook}`);

    delete phone.faults[hook];
    await phone.restart();
    const sight = await look();
    seen.set(JSON.stringify(sight), sight);
  }
  return [...seen.values()];
}
