/** An expected failure. `code` selects the text under `errors` in the translations. */
export class AppError extends Error {
  constructor(code, message, status) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether the server rejected the request itself, so that repeating it cannot succeed. */
export function isRejection({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
