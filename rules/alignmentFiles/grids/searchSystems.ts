import type { RankedSystem } from "./rankSystems";

// Plans say these, and EPSG's names mostly do not.
const IDLE_WORDS = /\b(state planes?|spcs|coordinates?|system|zone|epsg|met(er|re)s?)\b/g;

/** A pattern for each word, which matches at the start of a word or a number. */
function patternsOf(search: string): RegExp[] {
  const words = search
    .toLowerCase()
    .replace(IDLE_WORDS, "")
    .replace(/\bus (survey )?f(ee|oo)?t\b/, "ftus")
    .replace(/\bf(ee|oo)t\b/, "ft")
    .match(/\d+|[a-z]+/g);
  return (words ?? []).map((word) => {
    const boundary = /\d/.test(word) ? "[^0-9]" : "[^a-z]";
    return new RegExp(`(^|${boundary})${word}`, "i");
  });
}

/** Matches words in any order, and the EPSG code. A blank search gives those that hold the line. */
export function searchSystems(systems: RankedSystem[], search: string): RankedSystem[] {
  const patterns = patternsOf(search);
  if (patterns.length === 0) return systems.filter(({ holdsLine }) => holdsLine);
  return systems.filter(({ name, epsg }) =>
    patterns.every((pattern) => pattern.test(`${name} ${epsg}`)),
  );
}
