import {
  CODE_LIFETIME_MINUTES,
  formatStation,
  type Company,
  type Invitation,
  type User,
} from "@tackline/rules";
import { createInstance } from "i18next";
import type { Mail } from "../adapters/mailer";
import type { MissedAlert } from "../database/alertEmails";
import en from "../locales/en.json";
import es from "../locales/es.json";
import fr from "../locales/fr.json";
import ht from "../locales/ht.json";
import pl from "../locales/pl.json";
import pt from "../locales/pt.json";
import uk from "../locales/uk.json";

const translations = Object.entries({ en, es, fr, ht, pl, pt, uk });

const wording = createInstance();
void wording.init({
  resources: Object.fromEntries(translations.map(([language, mail]) => [language, { mail }])),
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function codeEmail(user: User, code: string): Mail {
  const t = wording.getFixedT(user.language, "mail");
  return {
    to: user.email,
    subject: t("code.subject", { code }),
    text: t("code.text", { code, minutes: CODE_LIFETIME_MINUTES }),
  };
}

export function invitationEmail(
  { email, language }: Invitation,
  inviter: User,
  company: Company,
): Mail {
  const t = wording.getFixedT(language, "mail");
  return {
    to: email,
    subject: t("invitation.subject", { company: company.name }),
    text: t("invitation.text", { inviter: inviter.displayName, company: company.name, email }),
  };
}

export function failedTestEmail({ alert, recipient, project, authorName }: MissedAlert): Mail {
  const t = wording.getFixedT(recipient.language, "mail");
  const { name, pinType, compactionPct, station, stationUnit } = alert;
  const result = t(pinType === "core" ? "failedTest.core" : "failedTest.gauge", {
    name,
    percent: Number(compactionPct),
  });
  const summary =
    station === null || stationUnit === null
      ? result
      : t("failedTest.atStation", { result, station: formatStation(station, stationUnit, 0) });
  return {
    to: recipient.email,
    subject: summary,
    text: t("failedTest.text", {
      summary,
      project: `${project.number} ${project.name}`,
      author: authorName,
    }),
  };
}
