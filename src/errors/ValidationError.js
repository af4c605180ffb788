// Invalid input. `fieldErrors` holds one `{ field, code, params }` for every invalid field.
export class ValidationError extends Error {
  constructor(fieldErrors) {
    const summary = fieldErrors.map(({ field, code }) => `${field}=${code}`).join(", ");
    super(`Validation failed: ${summary}`);
    this.name = "ValidationError";
    this.fieldErrors = fieldErrors;
  }
}
