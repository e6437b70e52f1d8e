import type { Request } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../context.js';
import { hashToken } from '../features/accounts/tokens.js';
import { ApiError } from './errors.js';

const WINDOW_SECONDS = 15 * 60;

async function consumeAttempt({ pool }: AppContext, key: string, points: number): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    duration: WINDOW_SECONDS,
    points,
  });
  try {
    await limiter.consume(hashToken(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      429,
      'rate_limited',
      `Too many attempts; retry in ${Math.ceil(error.msBeforeNext / 1000)} s`,
    );
  }
}

/** Counts one attempt at `action` against the client's address and, if given, against `accountKey`. */
export async function limitAttempts(
  context: AppContext,
  request: Request,
  action: string,
  accountKey?: string,
): Promise<void> {
  await consumeAttempt(context, `${action}:address:${request.ip}`, context.config.ATTEMPTS_PER_ADDRESS);
  if (accountKey)
    await consumeAttempt(context, `${action}:account:${accountKey}`, context.config.ATTEMPTS_PER_ACCOUNT);
}
