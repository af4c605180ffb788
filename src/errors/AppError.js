// An expected failure. `code` selects the user-facing text under "errors" and `params` fill it in.
export class AppError extends Error {
  constructor(code, params = {}, options = undefined) {
    super(`Operation failed: code=${code} params=${JSON.stringify(params)}`, options);
    this.name = "AppError";
    this.code = code;
    this.params = params;
  }
}
