import { CODE_LIFETIME_MINUTES, type User } from "@tackline/rules";
import { createInstance } from "i18next";
import type { Mail } from "../adapters/mailer";
import en from "../locales/en.json";

const wording = createInstance();
void wording.init({
  resources: { en: { mail: en } },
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
