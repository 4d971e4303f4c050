import { AlignmentFileError, RefusalError, type Refusal } from "@tackline/rules";
import { NoSignalError } from "../api";
import { t } from "../i18n";

export function refusalLabel({ code }: Refusal): string {
  return t(`refusal.${code}`);
}

/** What went wrong, in words that a user can act on. */
export function errorLabel(error: unknown): string {
  if (error instanceof RefusalError) return refusalLabel(error.refusal);
  if (error instanceof AlignmentFileError)
    return t(`fileProblem.${error.cause.code}`, { replace: error.cause });
  return t(error instanceof NoSignalError ? "error.noSignal" : "error.unexpected");
}
