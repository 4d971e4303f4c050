import type { PinType } from "@tackline/rules";
import { seededRandom } from "../random";
import { create, duringNight, NIGHTS, type Job } from "./job";
import { samplePoint, sampleVertices } from "./road";

const TESTS_A_NIGHT = 65;
const FEET_BETWEEN_TESTS = 40;
const TESTS_PER_CORE = 13;
const OFFSETS = [6, -9, 11, -4, 2, -11];

const LANDMARKS: [title: string, station: number, offset: number][] = [
  ["Begin paving, butt joint", 1005, -22],
  ["Manhole to raise", 2840, 18],
  ["Soft shoulder, keep rollers off", 5210, 24],
  ["Truck turnaround", 8650, -60],
  ["End of paving", 11540, 22],
];

export function pinAt(type: PinType, station: number, offset: number): object {
  return {
    type,
    title: "",
    gauge: null,
    core: null,
    ...samplePoint(station, offset),
    station,
    offset,
    stationUnit: "ft",
  };
}

async function addNight(job: Job, night: number, random: () => number): Promise<void> {
  const technician = night % 2 === 0 ? job.crew : job.secondCrew;
  for (let index = 1; index <= TESTS_A_NIGHT; index++) {
    const testNo = (night - 1) * TESTS_A_NIGHT + index;
    const station = 1000 + testNo * FEET_BETWEEN_TESTS;
    const at = duringNight(night, (7 * index) / TESTS_A_NIGHT);
    const compaction = 0.912 + 0.026 * (random() + random());

    const wetDensity = Number((155 * compaction).toFixed(1));
    await create(job, technician, at, "pin", {
      ...pinAt("gauge", station, OFFSETS[testNo % OFFSETS.length] ?? 0),
      gauge: {
        testNo,
        lift: "Surface",
        depthIn: 2,
        wetDensity,
        moisturePct: 0,
        targetDensity: 155,
        specMinPct: 92,
      },
    });
    if (testNo % TESTS_PER_CORE !== 0) continue;

    const lab =
      night < NIGHTS
        ? { labStatus: "received", bulkSG: Number((2.49 * compaction).toFixed(3)), maxSG: 2.49 }
        : { labStatus: "sent", bulkSG: null, maxSG: null };
    await create(job, technician, at, "pin", {
      ...pinAt("core", station - 100, -10),
      core: { coreId: `C-${testNo / TESTS_PER_CORE}`, thickness: 2, specMinPct: 92, ...lab },
    });
  }
}

export async function addRoadAndPins(job: Job): Promise<void> {
  const dayBefore = duringNight(1, -8);
  await create(job, job.foreman, dayBefore, "alignment", {
    id: job.projectId,
    unit: "ft",
    vertices: sampleVertices,
  });
  for (const [title, station, offset] of LANDMARKS) {
    await create(job, job.foreman, dayBefore, "pin", { ...pinAt("poi", station, offset), title });
  }
  const random = seededRandom(6);
  for (let night = 1; night <= NIGHTS; night++) await addNight(job, night, random);
}
