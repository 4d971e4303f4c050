// Hermes has no Intl.PluralRules. The polyfill is forced, so that tests count as phones do.
// It has no rules for Haitian Creole, which therefore gets those loaded first.
import "@formatjs/intl-pluralrules/polyfill-force.js";

import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/fr.js";
import "@formatjs/intl-pluralrules/locale-data/pl.js";
import "@formatjs/intl-pluralrules/locale-data/pt.js";
import "@formatjs/intl-pluralrules/locale-data/uk.js";
import { createInstance, type ParseKeys } from "i18next";
import en from "../locales/en.json";
import es from "../locales/es.json";
import fr from "../locales/fr.json";
import ht from "../locales/ht.json";
import pl from "../locales/pl.json";
import pt from "../locales/pt.json";
import uk from "../locales/uk.json";

const translations = Object.entries({ en, es, fr, ht, pl, pt, uk });

export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(
    translations.map(([language, translation]) => [language, { translation }]),
  ),
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Stated, so that i18next need not guess at them for each key.
  keySeparator: ".",
  nsSeparator: false,
  // Text components show text as text, so escaping would only garble it.
  interpolation: { escapeValue: false },
});

const MOST_REMEMBERED = 2000;
const remembered = new Map<string, string>();

/** Without a JIT i18next is slow, and a map, a list or a report asks for the same words many times. */
function translateOnce(key: ParseKeys, values?: Record<string, unknown>): string {
  const request = `${i18n.language} ${key} ${JSON.stringify(values)}`;
  const text = remembered.get(request) ?? i18n.t(key, values ?? {});
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  remembered.set(request, text);
  return text;
}

/** For code outside components. Components take `t` from `useTranslation`, which re-renders them. */
export const t = translateOnce as typeof i18n.t;
