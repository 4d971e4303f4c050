import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/polyfill-force.js";
import { createInstance } from "i18next";
import en from "../locales/en.json";

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Text components show text as text, so escaping would only garble it.
  interpolation: { escapeValue: false },
});

/** For code outside components. Components take `t` from `useTranslation`, which re-renders them. */
export const { t } = i18n;
