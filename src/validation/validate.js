import { ValidationError } from "@/errors/ValidationError";

const JOI_OPTIONS = {
  abortEarly: false,
  convert: false,
  stripUnknown: true,
  errors: { render: false },
};
const REQUIRED_ERROR_TYPES = new Set(["any.required", "string.empty"]);

function toFieldError({ path, type, context }) {
  const isMissing = REQUIRED_ERROR_TYPES.has(type) || context.value === null;
  const code = isMissing ? "required" : (context.code ?? "invalid");
  return { field: path[0] ?? null, code, params: context.params ?? {} };
}

// Returns `{ value, fieldErrors }`, with the first error of every invalid field.
export function checkInput(schema, input, context = {}) {
  const { value, error } = schema.validate(input, { ...JOI_OPTIONS, context });
  const fieldErrors = (error?.details ?? [])
    .map(toFieldError)
    .filter(({ field }, index, all) => all.findIndex((other) => other.field === field) === index);
  return { value, fieldErrors };
}

// Returns the normalized input, or throws a ValidationError.
export function validateInput(schema, input, context) {
  const { value, fieldErrors } = checkInput(schema, input, context);
  if (fieldErrors.length > 0) throw new ValidationError(fieldErrors);
  return value;
}
