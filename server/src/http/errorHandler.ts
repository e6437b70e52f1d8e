import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import type { AppContext } from '../context.js';
import { ApiError } from './errors.js';

/** Maps any thrown value to a response, and logs it if the server is at fault. */
export function toApiError({ logger }: AppContext, error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parsers mark the client's errors with a 4xx status.
  const { status = 500, message } = error as Error & { status?: number };
  if (status === 413) return new ApiError(413, 'body_too_large', 'body exceeds the size limit');
  if (status >= 400 && status < 500)
    return new ApiError(status, 'malformed_request', `Cannot parse the request: ${message}`);

  // A DrizzleQueryError's own message lists the query parameters, which hold personal text.
  const cause = (error instanceof DrizzleQueryError ? error.cause : error) as Error;
  logger.error({ stack: cause.stack }, 'request failed');
  return new ApiError(500, 'internal_error', 'The request failed on the server');
}

export function createErrorHandler(context: AppContext): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, body } = toApiError(context, error);
    response.status(status).json(body);
  };
}
