/**
 * An error that the user sees. `code` selects the translated text and `params`
 * fills it in; `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, params = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}
