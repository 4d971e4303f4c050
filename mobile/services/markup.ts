/** HTML or SVG that is safe to put into more of it. */
export interface Markup {
  source: string;
}

type Content = string | number | Markup | Markup[];

function sourceOf(content: Content): string {
  if (Array.isArray(content)) return content.map(sourceOf).join("");
  if (typeof content === "object") return content.source;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every text put into it, so what users typed stays text. */
export function markup(template: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: template.map((part, index) => part + sourceOf(contents[index] ?? "")).join("") };
}
