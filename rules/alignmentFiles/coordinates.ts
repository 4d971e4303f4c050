import { AlignmentFileError } from "./AlignmentFileError";

const QUOTED_CHARACTERS = 60;

/** NaN for a blank, which `Number` would take as zero. */
function toNumber(word: string): number {
  return word.trim() === "" ? NaN : Number(word);
}

export function badCoordinates(text: string): AlignmentFileError {
  return new AlignmentFileError({
    code: "badCoordinates",
    value: text.slice(0, QUOTED_CHARACTERS),
  });
}

/** Two numbers, and perhaps an elevation. */
export function readCoordinates(words: string[]): [number, number] {
  const [first = NaN, second = NaN] = words.map(toNumber);
  if (!Number.isFinite(first + second) || words.length > 3) throw badCoordinates(words.join(" "));
  return [first, second];
}
