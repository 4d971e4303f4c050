import { AlignmentFileError } from "../AlignmentFileError";

const CLOSERS: Record<string, string> = { "<!--": "-->", "<![CDATA[": "]]>" };

function endOf(closer: string, text: string, from: number): number {
  const position = text.indexOf(closer, from);
  if (position === -1) throw new AlignmentFileError({ code: "damagedFile" });
  return position + closer.length;
}

/**
 * Cuts out comments, and elements that cannot hold one of their own name. The XML parser visits
 * every character even of what it is told to skip, which takes a phone too long over a surface.
 */
export function withoutElements(text: string, names: string[]): string {
  const tag = `<((?:\\w+:)?(?:${names.join("|")}))(?:\\s(?:[^<>"]|"[^<"]*")*)?>`;
  const openers = new RegExp(`<!--|<!\\[CDATA\\[|${tag}`, "g");
  const kept: string[] = [];
  let keptTo = 0;

  for (let match = openers.exec(text); match; match = openers.exec(text)) {
    const [opener, name] = match;
    if (opener.endsWith("/>")) continue;

    const end = endOf(CLOSERS[opener] ?? `</${name}`, text, openers.lastIndex);
    openers.lastIndex = name ? endOf(">", text, end) : end;
    if (opener === "<![CDATA[") continue;

    kept.push(text.slice(keptTo, match.index));
    keptTo = openers.lastIndex;
  }
  return kept.join("") + text.slice(keptTo);
}
