import type { PinType } from "@tackline/rules";
import { create, duringNight, type Job } from "./job";
import { samplePoint, sampleVertices } from "./road";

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
}
