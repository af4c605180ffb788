import Joi from "joi";
import { MAX_AMOUNT_MINOR } from "@/constants/limits";
import { isCalendarDate } from "@/rules/calendar";

// SQLite truncates text at NUL, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/gu;
const TIMESTAMP_PATTERN =
  /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-][01]\d:[0-5]\d)?$/;

// Returns a Joi error whose `code` is a key under "validation" in the locale file.
export function createFieldError(helpers, code, params = {}) {
  return helpers.error("field.invalid", { code, params });
}

// Returns the object that contains the value being validated.
export function getParent(helpers) {
  return helpers.state.ancestors[0];
}

function checkLength(text, maxLength, helpers) {
  const isTooLong = text.length > maxLength && Array.from(text).length > maxLength;
  return isTooLong ? createFieldError(helpers, "tooLong", { maxLength }) : text;
}

// Trims and normalizes line endings, unless the context sets `shouldPreserveText`.
function toStoredText(value, helpers) {
  const text = value.replace(UNSTORABLE_PATTERN, "");
  return helpers.prefs.context.shouldPreserveText ? text : text.replace(/\r\n?/g, "\n").trim();
}

export function createRequiredTextSchema(maxLength) {
  return Joi.string()
    .required()
    .custom((value, helpers) => {
      const text = toStoredText(value, helpers).trim();
      return text ? checkLength(text, maxLength, helpers) : createFieldError(helpers, "required");
    });
}

export function createOptionalTextSchema(maxLength) {
  return Joi.any()
    .default("")
    .custom((value, helpers) => {
      if (value === null || value === "") return "";
      if (typeof value !== "string") return createFieldError(helpers, "invalid");
      return checkLength(toStoredText(value, helpers), maxLength, helpers);
    });
}

// Creates a schema that reports `code` for values that fail `isValid`.
function createPredicateSchema(isValid, code, params) {
  return Joi.any().custom((value, helpers) =>
    isValid(value) ? value : createFieldError(helpers, code, params),
  );
}

export function createIntegerSchema(min, max, code = "outOfRange") {
  const isInRange = (value) => Number.isInteger(value) && value >= min && value <= max;
  return createPredicateSchema(isInRange, code, { min, max });
}

export function makeNullable(schema) {
  return schema.optional().allow(null).default(null);
}

export const idSchema = createPredicateSchema(
  (value) => typeof value === "string" && value !== "" && value.search(UNSTORABLE_PATTERN) === -1,
  "invalid",
).required();

export const dateSchema = createPredicateSchema(isCalendarDate, "invalidDate").required();

// Rejects dates after the context's `latestDate`. A value equal to the one in `storedEntity` passes,
// because travelling west can move "today" back.
export const pastDateSchema = dateSchema.custom((value, helpers) => {
  const { latestDate, storedEntity } = helpers.prefs.context;
  const isUnchanged = value === storedEntity?.[helpers.state.path[0]];
  return value > latestDate && !isUnchanged ? createFieldError(helpers, "inFuture") : value;
});

// Accepts ISO 8601 with a space for the "T" or no colon in the offset, and stores the strict form.
export const timestampSchema = Joi.string()
  .required()
  .custom((value, helpers) => {
    const timestamp = value.replace(" ", "T").replace(/([+-]\d{2})(\d{2})$/, "$1:$2");
    const isValid = TIMESTAMP_PATTERN.test(timestamp) && isCalendarDate(timestamp.slice(0, 10));
    return isValid ? timestamp : createFieldError(helpers, "invalidDate");
  });

const amountSchema = makeNullable(createIntegerSchema(0, MAX_AMOUNT_MINOR, "invalidAmount"));

// Adds `amountField` and `currency` to `objectSchema`. The currency is null exactly when the amount is.
export function addMoneyFields(objectSchema, amountField) {
  return objectSchema
    .keys({
      [amountField]: amountSchema,
      currency: makeNullable(Joi.string().pattern(/^[A-Z]{3}$/)),
    })
    .custom((entity, helpers) => {
      if (entity[amountField] === null)
        return entity.currency ? { ...entity, currency: null } : entity;
      return entity.currency ? entity : createFieldError(helpers, "currencyMissing");
    });
}
