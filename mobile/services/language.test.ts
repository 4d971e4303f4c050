import { fakeKeychain } from "../../dev/standIns/keychain";
import { i18n, t } from "./i18n";
import { dayLabel } from "./labels/dateLabels";
import { numberLabel } from "./labels/numberLabels";
import { chooseLanguage, restoreLanguage, speechTagOf } from "./language";

function phoneSetTo(...tags) {
  return { keychain: fakeKeychain({}), system: { languageTags: () => tags } };
}

test.each([
  [["de-DE", "pl-PL"], "pl"],
  [["de-DE"], "en"],
])("a phone set to %j starts the app in %s", async (tags, language) => {
  await restoreLanguage(phoneSetTo(...tags));

  expect(i18n.language).toBe(language);
});

test("a chosen language outranks the phone's at the next start", async () => {
  const phone = phoneSetTo("es-MX");
  await chooseLanguage(phone, "ht");

  await restoreLanguage(phone);

  expect(i18n.language).toBe("ht");
});

test.each([
  ["pl", 2, "few"],
  ["pl", 5, "many"],
  ["uk", 21, "one"],
  ["uk", 11, "many"],
  ["fr", 0, "one"],
  ["ht", 3, "other"],
])("in %s, %i takes the plural form %p", async (language, count, form) => {
  await i18n.changeLanguage(language);

  expect(t("members.count", { count, returnDetails: true })).toMatchObject({
    usedLng: language,
    exactUsedKey: `members.count_${form}`,
  });
});

test.each([
  ["en", "95.2"],
  ["uk", "95,2"],
  ["ht", "95,2"],
])("in %s a number reads %s", async (language, text) => {
  await i18n.changeLanguage(language);

  expect(numberLabel(95.2, 1)).toBe(text);
});

test("dates follow the language", async () => {
  await i18n.changeLanguage("fr");

  expect(dayLabel("2027-06-09T12:00:00")).toBe("9 juin 2027");
});

test.each([
  ["es", "es-MX"],
  ["uk", "uk-UA"],
])("on a Mexican phone, dictation in %s listens for %s", (language, tag) => {
  expect(speechTagOf(language, ["es-MX", "en-US"])).toBe(tag);
});
