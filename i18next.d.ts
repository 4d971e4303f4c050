import "i18next";
import type app from "./mobile/locales/en.json";
import type mail from "./server/locales/en.json";

/** Makes a key that the English files lack a type error. */
declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof app; mail: typeof mail };
  }
}
