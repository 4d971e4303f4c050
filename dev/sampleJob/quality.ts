import { criteriaOf, shiftDayOf, shiftIdOf, type TestArea, type User } from "@tackline/rules";
import { randomUUID } from "node:crypto";
import { seededRandom } from "../random";
import { create, duringNight, NIGHTS, type Job } from "./job";
import { pinAt } from "./pins";

const PLACES_A_NIGHT = 65;
const PLACES_IN_A_LOT = 55;
const PLACES_PER_CORE = 13;
const FEET_BETWEEN_PLACES = 40;
const JOINT_OFFSET = 0.5;
const OFFSETS = [6, -9, 11, -4, JOINT_OFFSET, -11];
const ROLLER_PASSES = [0.884, 0.912, 0.931];
/** Places that the rollers reached too late. The last of them has not been retested. */
const COLD_PLACES = [22, 58, 101, 149, 171, 214, 238, 257];
const WEATHER = [
  "Clear, 71 °F",
  "Overcast, 66 °F, light wind",
  "Clear, 63 °F",
  "Clear, 68 °F, calm",
];

const SURFACE = {
  id: randomUUID(),
  name: "SP 12.5 surface",
  material: "asphalt",
  targetDensity: 155,
  matMinPct: 92,
  jointMinPct: 90,
  maxPct: 97,
} as const;
const BASE = {
  name: "Crushed base",
  material: "soil",
  targetDensity: 138,
  matMinPct: 95,
  jointMinPct: 95,
  maxPct: null,
};

interface Spot {
  technician: User;
  night: number;
  hoursIn: number;
  station: number;
  offset: number;
  lot: string;
  area: TestArea;
}

function spotAt(job: Job, place: number): Spot {
  const night = Math.ceil(place / PLACES_A_NIGHT);
  const offset = OFFSETS[place % OFFSETS.length] ?? 0;
  return {
    technician: night % 2 === 0 ? job.crew : job.secondCrew,
    night,
    hoursIn: (7 * ((place - 1) % PLACES_A_NIGHT)) / PLACES_A_NIGHT,
    station: 1005 + place * FEET_BETWEEN_PLACES,
    offset,
    lot: String(Math.ceil(place / PLACES_IN_A_LOT)),
    area: offset === JOINT_OFFSET ? "joint" : "mat",
  };
}

async function addShift(job: Job, { technician, night }: Spot): Promise<void> {
  const at = duringNight(night, -0.5);
  const day = shiftDayOf(at, { timeZone: "America/Chicago", dayStartHour: 6 });
  await create(job, technician, at, "shift", {
    id: shiftIdOf(job.projectId, day),
    day,
    weather: WEATHER[night - 1],
    gaugeSerial: "3440-28117",
    densityStandard: 2418 - 3 * night,
    moistureStandard: 652 + night,
  });
}

async function addCore(job: Job, spot: Spot, coreId: string, compaction: number): Promise<void> {
  const { technician, night, hoursIn, station, lot } = spot;
  const lab =
    night < NIGHTS
      ? { labStatus: "received", bulkSG: Number((2.49 * compaction).toFixed(3)), maxSG: 2.49 }
      : { labStatus: "sent", bulkSG: null, maxSG: null };
  await create(job, technician, duringNight(night, hoursIn + 0.05), "pin", {
    ...pinAt("core", station - 20, -10),
    core: { ...criteriaOf(SURFACE, "mat"), coreId, lot, lift: "Surface", thickness: 2, ...lab },
  });
}

/** Four nights of paving in five lots, with rolling checks, failures, retests and cores. */
export async function addQualityControl(job: Job): Promise<void> {
  const random = seededRandom(6);
  let testNo = 0;

  function addReading(spot: Spot, compaction: number, marks: object = {}): Promise<string> {
    const { technician, night, hoursIn, station, offset, lot, area } = spot;
    const wetDensity = Number((SURFACE.targetDensity * compaction).toFixed(1));
    testNo += 1;
    const reading = { testNo, lot, area, lift: "Surface", depthIn: 2, wetDensity, moisturePct: 0 };
    return create(job, technician, duringNight(night, hoursIn), "pin", {
      ...pinAt("gauge", station, offset),
      gauge: { ...criteriaOf(SURFACE, area), ...reading, ...marks },
    });
  }

  async function startNight(spot: Spot): Promise<void> {
    await addShift(job, spot);
    for (const [pass, compaction] of ROLLER_PASSES.entries())
      await addReading({ ...spot, hoursIn: 0.1 * pass - 0.3 }, compaction, { rollingCheck: true });
  }

  for (const mix of [SURFACE, BASE]) await create(job, job.office, duringNight(1, -8), "mix", mix);
  for (let place = 1; place <= NIGHTS * PLACES_A_NIGHT; place++) {
    const spot = spotAt(job, place);
    if (spot.hoursIn === 0) await startNight(spot);

    const inTheMat = 0.92 + 0.02 * (random() + random());
    const jointLoss = spot.area === "joint" ? 0.018 : 0;
    const retestOf = COLD_PLACES.includes(place) ? await addReading(spot, 0.911 - jointLoss) : null;
    if (place !== COLD_PLACES.at(-1))
      await addReading({ ...spot, hoursIn: spot.hoursIn + 0.08 }, inTheMat - jointLoss, {
        retestOf,
      });
    if (place % PLACES_PER_CORE === 0)
      await addCore(job, spot, `C-${place / PLACES_PER_CORE}`, inTheMat);
  }
}
