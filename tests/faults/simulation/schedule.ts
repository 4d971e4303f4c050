import { limits } from "@tackline/rules";
import fc from "fast-check";

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

/** What the network does to one request. */
const fate = fc.constantFrom(
  "deliver",
  "dropRequest",
  "dropReply",
  "repeat",
  "repeatLater",
  "delayRequest",
  "delayReply",
);

const skewMs = fc.constantFrom(0, 20_000, -3 * HOUR_MS, 9 * HOUR_MS, -20 * YEAR_MS, 5 * YEAR_MS);

// Picks from whatever there is when the step comes.
const pick = fc.nat(11);

function oneIn(count) {
  return fc.integer({ min: 1, max: count }).map((number) => number === count);
}

function step(weight, action, fields = {}) {
  const arbitrary = fc.record({
    action: fc.constant(action),
    phone: pick,
    /** For the phone's next requests. */
    fates: fc.array(fate, { maxLength: 4 }),
    /** The app is killed after this many more SQL statements. */
    killAfter: fc.oneof(
      { weight: 4, arbitrary: fc.constant(null) },
      { weight: 1, arbitrary: fc.nat(60) },
    ),
    ...fields,
  });
  return { weight, arbitrary };
}

const anyStep = fc.oneof(
  step(10, "create", { fails: fc.boolean(), hasPhoto: oneIn(4) }),
  step(24, "edit", { pin: pick }),
  step(10, "move", { pin: pick }),
  step(4, "delete", { pin: pick }),
  step(10, "message", { isDirect: fc.boolean(), hasPhoto: oneIn(4) }),
  step(10, "sync"),
  step(8, "switchSignal"),
  step(6, "wait", { ms: fc.constantFrom(5_000, 15_000, 600_000) }),
  step(6, "deliverDelayed"),
  step(4, "setClock", { skewMs }),
  step(1, "restartServer"),
);

const phone = fc.record({
  skewMs,
  hasSocket: oneIn(4),
  pageSize: oneIn(3).map((isSmall) => (isSmall ? 4 : limits.pullRecords)),
});

export const schedule = fc.record({
  phones: fc.oneof(
    { weight: 3, arbitrary: fc.tuple(phone, phone, phone) },
    { weight: 1, arbitrary: fc.tuple(phone, phone, phone, phone) },
  ),
  steps: fc.array(anyStep, { minLength: 4, maxLength: 20, size: "max" }),
});
