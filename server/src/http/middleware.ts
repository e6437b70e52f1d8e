import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Config } from '../config.js';
import type { AppContext } from '../context.js';
import { ApiError } from './errors.js';

// A load balancer probes these directly, without TLS.
const PROBE_PATHS = ['/health', '/ready'];

/** Logs the route's pattern and never the URL, headers or body, which hold tokens and personal text. */
export function createRequestLogger({ logger }: AppContext): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { method: request.method, route: request.route?.path, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}

/** Counts in this process's memory, so it costs no query and protects the database. */
export function createRequestLimiter({ REQUESTS_PER_MINUTE }: Config): RequestHandler {
  const limiter = new RateLimiterMemory({ points: REQUESTS_PER_MINUTE, duration: 60 });
  return (request, _response, next) => {
    limiter.consume(request.ip ?? '').then(
      () => next(),
      () =>
        next(
          new ApiError(
            429,
            'rate_limited',
            `More than ${REQUESTS_PER_MINUTE} requests a minute from one address`,
          ),
        ),
    );
  };
}

export const requireTls: RequestHandler = (request, _response, next) => {
  if (request.secure || PROBE_PATHS.includes(request.path)) return next();
  throw new ApiError(421, 'https_required', 'The request must use HTTPS');
};
