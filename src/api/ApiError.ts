// A timeout, a proxy that dropped TLS, and a rate limit say nothing about the request itself.
const RETRY_STATUSES = [408, 421, 429];

/** A failed request. `status` is null when no answer came from our server. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  /** Whether the server refused the request for good, so that repeating it cannot succeed. */
  get isRefusal(): boolean {
    const isAccessError = this.status === 401 || this.code === 'access_revoked';
    return (
      this.status !== null && this.status < 500 && !RETRY_STATUSES.includes(this.status) && !isAccessError
    );
  }
}

export function createUnreachableError(message: string): ApiError {
  return new ApiError(null, 'unreachable', message);
}

/** An error body without a `code` came from a proxy or a captive portal. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { code, message = '', field } = (body ?? {}) as { code?: unknown; message?: string; field?: string };
  return typeof code === 'string'
    ? new ApiError(status, code, message, field)
    : createUnreachableError(`status ${status} has no error body`);
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unexpected';
}
