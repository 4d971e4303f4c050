import { languages, type Language } from "@tackline/rules";
import type { Device } from "../types/device";
import { i18n } from "./i18n";

// The phone's and not a user's, because Sign-in needs it.
const ITEM = "language";

const USUAL_SPEECH_TAGS: Record<Language, string> = {
  en: "en-US",
  es: "es-US",
  fr: "fr-CA",
  ht: "ht-HT",
  pl: "pl-PL",
  pt: "pt-BR",
  uk: "uk-UA",
};

function languageOf(tag: string): Language | undefined {
  return languages.find((language) => language === tag.split("-")[0]);
}

/** The one that was chosen, or else the first of the phone's that the app has. */
export async function restoreLanguage({ keychain, system }: Device): Promise<void> {
  const chosen = await keychain.get(ITEM);
  const tags = chosen ? [chosen] : system.languageTags();
  await i18n.changeLanguage(tags.map(languageOf).find(Boolean) ?? "en");
}

export async function chooseLanguage({ keychain }: Device, language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await keychain.set(ITEM, language);
}

/** The app's language, in the regional form that the phone uses if it has one. */
export function speechTagOf(language: string, phoneTags: string[]): string {
  return (
    phoneTags.find((tag) => tag.startsWith(`${language}-`)) ??
    USUAL_SPEECH_TAGS[languageOf(language) ?? "en"]
  );
}
