import type { ErrorRequestHandler } from 'express';
import type { AppContext } from '../context.js';
import { toLoggableError } from '../db/safeError.js';
import { ApiError } from './errors.js';

/** Maps any thrown value to a response, and logs it if the server is at fault. */
export function toApiError({ logger }: AppContext, error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parsers mark the client's errors with a 4xx status.
  const { status = 500, message } = error as Error & { status?: number };
  if (status === 413) return new ApiError(413, 'body_too_large', 'body exceeds the size limit');
  if (status >= 400 && status < 500)
    return new ApiError(status, 'malformed_request', `Cannot parse the request: ${message}`);

  logger.error({ stack: toLoggableError(error).stack }, 'request failed');
  return new ApiError(500, 'internal_error', 'The request failed on the server');
}

export function createErrorHandler(context: AppContext): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express recognizes an error handler by its 4 parameters
  return (error, _request, response, _next) => {
    const { status, body } = toApiError(context, error);
    // Ending the connection is the only way to tell the client that a streamed response is incomplete.
    if (response.headersSent) response.destroy();
    else response.status(status).json(body);
  };
}
