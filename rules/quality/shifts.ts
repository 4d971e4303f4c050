import type { Project } from "../directory";

export type WorkingDay = Pick<Project, "timeZone" | "dayStartHour">;

/** `from` belongs to the shift, and `until` to the next one. */
export interface ShiftSpan {
  from: string;
  until: string;
}

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

// Making a formatter is slow on Hermes.
const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** What the zone's clocks show, to the minute, counted as if it were UTC. */
function wallTime(moment: string | number, timeZone: string): number {
  const figures = clockIn(timeZone).format(new Date(moment)).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = figures.map(Number);
  // Some engines call the hour after midnight 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** The date and time on the job, such as `2027-06-09` and `21:14`, wherever the phone is. */
export function jobTimeOf(
  moment: string | number,
  timeZone: string,
): { day: string; time: string } {
  const text = new Date(wallTime(moment, timeZone)).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

/** A shift is named by the date on which its working day starts. */
export function shiftDayOf(
  moment: string | number,
  { timeZone, dayStartHour }: WorkingDay,
): string {
  return new Date(wallTime(moment, timeZone) - dayStartHour * HOUR_MS).toISOString().slice(0, 10);
}

/** When the clocks first reach a time, which daylight saving may skip or repeat. */
function firstMomentAt(wall: number, timeZone: string): string {
  const offsets = [wall - DAY_MS, wall + DAY_MS].map((near) => wallTime(near, timeZone) - near);
  const moments = offsets
    .map((offset) => wall - offset)
    .filter((moment) => wallTime(moment, timeZone) >= wall);
  return new Date(Math.min(...moments)).toISOString();
}

export function shiftSpanOf(day: string, { timeZone, dayStartHour }: WorkingDay): ShiftSpan {
  const start = Date.parse(day) + dayStartHour * HOUR_MS;
  return { from: firstMomentAt(start, timeZone), until: firstMomentAt(start + DAY_MS, timeZone) };
}
