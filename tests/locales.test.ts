import { languages } from "@tackline/rules";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT = path.join(__dirname, "..");
const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

function flattened(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattened(value, `${prefix}${key}.`),
  );
}

function stringsOf(part, language) {
  return flattened(require(path.join(ROOT, part, "locales", `${language}.json`)));
}

function pluralFormsOf(language) {
  // CLDR has no rules for Haitian Creole, so the app counts it as it does English.
  return new Intl.PluralRules(language === "ht" ? "en" : language).resolvedOptions()
    .pluralCategories;
}

function placeholdersOf(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

function sourceOf(...parts) {
  const files = parts.flatMap((part) =>
    readdirSync(path.join(ROOT, part), { recursive: true }).map((file) => path.join(part, file)),
  );
  const shipped = files.filter(
    (file) => /\.tsx?$/.test(file) && !/\.test\.|node_modules/.test(file),
  );
  return shipped.map((file) => readFileSync(path.join(ROOT, file), "utf8")).join("\n");
}

/** A key is used if it is written out, or if a template fits it and the source names what fills that. */
function usageCheck(source) {
  const words = new Set(source.match(/\w+/g));
  const templates = source.match(/(?<=\bt\(`).+?(?=`)/g) ?? [];
  const patterns = templates.map(
    (template) => new RegExp(`^${template.replace(/\$\{.+?\}/g, "(\\w+)")}$`),
  );
  return (key) =>
    source.includes(`"${key}"`) ||
    source.includes(` ${key},`) ||
    patterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .every((word) => words.has(word)),
    );
}

describe.each(["mobile", "server"])("the %s's strings", (part) => {
  const english = new Map(stringsOf(part, "en"));

  test("are all used", () => {
    const isUsed = usageCheck(sourceOf(part, "rules"));

    expect([...english.keys()].filter((key) => !isUsed(key.replace(PLURAL_ENDING, "")))).toEqual(
      [],
    );
  });

  describe.each(languages)("in %s", (language) => {
    test("have each key and plural form, and no other", () => {
      const wanted = [...english.keys()].flatMap((key) =>
        PLURAL_ENDING.test(key)
          ? pluralFormsOf(language).map((form) => key.replace(PLURAL_ENDING, `_${form}`))
          : key,
      );

      expect(
        stringsOf(part, language)
          .map(([key]) => key)
          .sort(),
      ).toEqual([...new Set(wanted)].sort());
    });

    test("have the placeholders of the English", () => {
      const wrong = stringsOf(part, language).filter(
        ([key, text]) =>
          placeholdersOf(text) !==
          placeholdersOf(english.get(key.replace(PLURAL_ENDING, "_other")) ?? ""),
      );

      expect(wrong).toEqual([]);
    });
  });
});
