import type { User } from "@tackline/rules";

const TYPING_A_MENTION = /(?<=^|\s)@([^\s@]*)$/;

function folded(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** The people whom an `@` at the end of the text could mean. */
export function mentionCandidates(text: string, people: User[]): User[] {
  const typed = TYPING_A_MENTION.exec(text)?.[1];
  if (typed === undefined) return [];
  return people.filter(({ displayName }) =>
    folded(displayName)
      .split(/\s+/)
      .some((word) => word.startsWith(folded(typed))),
  );
}

export function completeMention(text: string, person: User): string {
  return text.replace(TYPING_A_MENTION, () => `@${person.displayName} `);
}

/** `@Ana Silva` does not also mention Ana, and `@Anabel` does not either. */
export function mentionedIn(text: string, people: User[]): string[] {
  const ids = folded(text)
    .split("@")
    .slice(1)
    .flatMap((rest) => {
      const named = people
        .map(({ id, displayName }) => ({ id, name: folded(displayName) }))
        .filter(({ name }) => rest.startsWith(name) && !/\p{L}/u.test(rest.charAt(name.length)));
      const longest = Math.max(...named.map(({ name }) => name.length));
      return named.filter(({ name }) => name.length === longest).map(({ id }) => id);
    });
  return [...new Set(ids)];
}
