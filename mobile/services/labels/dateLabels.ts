import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { t } from "../i18n";

type Moment = string | number;

export function dayLabel(moment: Moment): string {
  return format(moment, "PP");
}

export function timeLabel(moment: Moment): string {
  return format(moment, "p");
}

export function momentLabel(moment: Moment): string {
  return format(moment, "PPp");
}

export function syncedLabel(syncedAt: number | null, now: number): string {
  if (syncedAt === null) return t("sync.never");
  const minutes = differenceInMinutes(now, syncedAt);
  if (minutes < 2) return t("sync.justNow");
  return minutes < 60
    ? t("sync.minutesAgo", { minutes })
    : t("sync.at", { moment: momentLabel(syncedAt) });
}

/** `4:07` */
export function durationLabel(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, "0")}`;
}
