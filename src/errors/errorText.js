import { i18n } from "@/constants/i18n";
import { AppError } from "./AppError";
import { ValidationError } from "./ValidationError";

export function getFieldErrorText({ code, params }) {
  return i18n.t(`validation.${code}`, params);
}

// Returns the user-facing text for `error`. Unexpected errors get the text of `fallbackCode`.
export function getErrorText(error, fallbackCode = "writeFailed") {
  if (error instanceof ValidationError) return getFieldErrorText(error.fieldErrors[0]);
  if (error instanceof AppError) return i18n.t(`errors.${error.code}`, error.params);
  return i18n.t(`errors.${fallbackCode}`);
}
