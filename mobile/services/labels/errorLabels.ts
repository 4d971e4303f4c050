import { AlignmentFileError, RefusalError, type Refusal } from "@tackline/rules";
import { NoSignalError } from "../api";
import { t } from "../i18n";

/** An error whose message is already in the user's words. */
export class WordedError extends Error {}

export function refusalLabel({ code, field = "" }: Refusal): string {
  const fieldName = t(`field.${field.split(".").at(-1)}`, "");
  return fieldName ? t("outbox.badValue", { field: fieldName }) : t(`refusal.${code}`);
}

/** What went wrong, in words that a user can act on. */
export function errorLabel(error: unknown): string {
  if (error instanceof WordedError) return error.message;
  if (error instanceof RefusalError) return refusalLabel(error.refusal);
  if (error instanceof AlignmentFileError)
    return t(`fileProblem.${error.cause.code}`, { replace: error.cause });
  return t(error instanceof NoSignalError ? "error.noSignal" : "error.unexpected");
}
