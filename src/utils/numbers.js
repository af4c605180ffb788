import { normalizeDigits } from "@/rules/money";

// Parses a form field to a non-negative integer: null when blank, NaN when unreadable.
export function parseIntegerText(text) {
  const digits = normalizeDigits(text);
  if (digits === "") return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
