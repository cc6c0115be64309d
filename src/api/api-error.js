/**
 * A failed request or an unusable response. `kind` is 'network', 'timeout', 'status' or 'malformed'.
 * It never holds the URL or the original error, either of which could contain a postcode or a search query.
 */
export class ApiError extends Error {
  constructor(message, { kind, status = null, retryAfterMs = null }) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isNotFoundError(error) {
  return error?.status === 404 || error?.status === 410;
}

/** A 4xx other than 429 would fail the same way again; any other failure may be transient. */
export function isRetryableError(error) {
  return error.status === 429 || !(error.status >= 400 && error.status < 500);
}
