import fc from "fast-check";
import { cleanUpNow } from "../../support/cleanUp";
import { serverForThisFile } from "../../support/server";
import { expectPromisesKept } from "./promises";
import { schedule } from "./schedule";
import { createWorld, heal, takeStep } from "./world";

const SCHEDULES = Number(process.env.SCHEDULES ?? 10);
const SEED = Number(process.env.SEED ?? 1);
const REPORT_EVERY = 50;
const SCHEDULE_TIMEOUT_MS = 60_000;
const SHRINKING_TIMEOUT_MS = 600_000;

const server = serverForThisFile();
const totals = { schedules: 0, steps: 0, versions: 0, lostEdits: 0, messages: 0, photos: 0 };

async function play({ phones, steps }) {
  const world = await createWorld(server, phones);
  for (const step of steps) await takeStep(world, step);
  await heal(world);

  totals.lostEdits += await expectPromisesKept(world);
  totals.schedules += 1;
  totals.steps += steps.length;
  totals.versions += world.saved.pins.length;
  totals.messages += world.saved.messages.length;
  totals.photos += world.saved.photos.length;
  if (totals.schedules % REPORT_EVERY === 0) process.stdout.write(`${JSON.stringify(totals)}\n`);
}

test(
  `no work is lost in ${SCHEDULES} schedules of faults from seed ${SEED}`,
  async () => {
    await fc.assert(fc.asyncProperty(schedule, play).afterEach(cleanUpNow), {
      numRuns: SCHEDULES,
      seed: SEED,
      unbiased: true,
      timeout: SCHEDULE_TIMEOUT_MS,
      includeErrorInReport: true,
      endOnFailure: !process.env.SHRINK,
    });
  },
  SHRINKING_TIMEOUT_MS + SCHEDULES * 5000,
);
