import type { Language } from "@tackline/rules";
import type { Locale } from "date-fns";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { ht } from "date-fns/locale/ht";
import { pl } from "date-fns/locale/pl";
import { ptBR } from "date-fns/locale/pt-BR";
import { uk } from "date-fns/locale/uk";
import { i18n, t } from "../i18n";
import { unbroken } from "./numberLabels";

type Moment = string | number;

const LOCALES: Record<Language, Locale> = { en: enUS, es, fr, ht, pl, pt: ptBR, uk };

function inLanguage(moment: Moment, pattern: string): string {
  return format(moment, pattern, { locale: LOCALES[i18n.language as Language] });
}

export function dayLabel(moment: Moment): string {
  return inLanguage(moment, "PP");
}

export function timeLabel(moment: Moment): string {
  return inLanguage(moment, "p");
}

export function momentLabel(moment: Moment): string {
  return inLanguage(moment, "PPp");
}

function dayAndMonth(): string {
  return i18n.language === "en" ? "MMM d" : "d MMM";
}

/** Without this year's number. */
export function shortDayLabel(moment: Moment): string {
  return inLanguage(moment, isThisYear(moment) ? dayAndMonth() : "PP");
}

/** For rows of a list: without this year's number, and never broken over two lines. */
export function shortMomentLabel(moment: Moment): string {
  return unbroken(inLanguage(moment, isThisYear(moment) ? `${dayAndMonth()}, p` : "PP"));
}

export function syncedLabel(syncedAt: number | null, now: number): string {
  if (syncedAt === null) return t("sync.never");
  const minutes = differenceInMinutes(now, syncedAt);
  if (minutes < 2) return t("sync.justNow");
  return minutes < 60
    ? t("sync.minutesAgo", { minutes })
    : t("sync.at", { moment: shortMomentLabel(syncedAt) });
}

/** `4:07` */
export function durationLabel(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, "0")}`;
}
