import { jobTimeOf, shiftSpanOf, type Shift, type WorkingDay } from "@tackline/rules";
import type { Fact } from "../../types/fact";
import { t } from "../i18n";
import { dayLabel, shortDayLabel, timeLabel } from "./dateLabels";
import { BLANK } from "./pinLabels";

// A date and time without a zone is read in the phone's own, and so is shown just as it is written.
function noonOf(day: string): string {
  return `${day}T12:00:00`;
}

export function shiftName(day: string): string {
  return t("tests.shiftOf", { day: dayLabel(noonOf(day)) });
}

export function shortShiftName(day: string): string {
  return t("tests.shiftOf", { day: shortDayLabel(noonOf(day)) });
}

export function jobTimeLabel(moment: string | number, timeZone: string): string {
  // On the real date the phone's zone might skip this hour.
  return timeLabel(`2000-01-01T${jobTimeOf(moment, timeZone).time}:00`);
}

export function jobMomentLabel(moment: string | number, timeZone: string): string {
  return `${dayLabel(noonOf(jobTimeOf(moment, timeZone).day))}, ${jobTimeLabel(moment, timeZone)}`;
}

export function shiftSpanLabel(day: string, workingDay: WorkingDay): string {
  const { timeZone } = workingDay;
  const { from, until } = shiftSpanOf(day, workingDay);
  return t("shift.span", {
    from: jobMomentLabel(from, timeZone),
    until: jobMomentLabel(until, timeZone),
    timeZone,
  });
}

const DETAILS = ["weather", "gaugeSerial", "densityStandard", "moistureStandard"] as const;

export function shiftFacts(shift: Shift | null): Fact[] {
  return DETAILS.map((name) => ({
    label: t(`shift.${name}`),
    value: String(shift?.[name] || BLANK),
  }));
}
