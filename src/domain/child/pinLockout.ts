import { MINUTE_MS } from '../durations';

const MAX_WRONG_TRY_COUNT = 5;

/** Whose PIN is tried: any child's, to enter child mode, or the parent's, to leave it. */
export type PinKind = 'child' | 'parent';

export interface PinAttempts {
  wrongTryCount: number;
  lastWrongTryMs: number;
}

export const NO_ATTEMPTS: PinAttempts = { wrongTryCount: 0, lastWrongTryMs: 0 };

// The parent's lockouts grow, because 1-minute lockouts allow all 10,000 PINs in 34 hours.
const lockoutMinutes: Record<PinKind, number[]> = { child: [1], parent: [1, 5, 15] };

export function addWrongTry({ wrongTryCount }: PinAttempts, nowMs: number): PinAttempts {
  return { wrongTryCount: wrongTryCount + 1, lastWrongTryMs: nowMs };
}

export function countTriesLeft({ wrongTryCount }: PinAttempts): number {
  return MAX_WRONG_TRY_COUNT - (wrongTryCount % MAX_WRONG_TRY_COUNT);
}

/** Every fifth wrong try starts a lockout. The result is 0 when there is none. */
export function getLockoutRemainingMs(kind: PinKind, attempts: PinAttempts, nowMs: number): number {
  const lockoutCount = attempts.wrongTryCount / MAX_WRONG_TRY_COUNT;
  if (lockoutCount === 0 || !Number.isInteger(lockoutCount)) return 0;
  const minutes = lockoutMinutes[kind];
  const durationMs = (minutes[Math.min(lockoutCount, minutes.length) - 1] as number) * MINUTE_MS;
  // The absolute value keeps a clock that was set back from stretching the lockout without limit.
  return Math.max(0, durationMs - Math.abs(nowMs - attempts.lastWrongTryMs));
}
