import type { Page } from "playwright-core";
import type en from "../../mobile/locales/en.json";

/** A walk through some screens. It starts at Projects, signed in with its role. */
export interface Tour {
  role: "crew" | "foreman" | "office" | "admin";
  walk(page: Page, words: typeof en, shoot: (name: string) => Promise<void>): Promise<void>;
}

/** Matches a string of the app, whatever fills its placeholders. */
export function like(template: string): RegExp {
  const escaped = template.replace(/[.*+?^$()|[\]\\]/g, "\\$&");
  return new RegExp(`^${escaped.replace(/{{.*?}}/g, ".+")}`);
}
