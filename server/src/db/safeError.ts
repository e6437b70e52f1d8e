import { DrizzleQueryError } from 'drizzle-orm';

/** A DrizzleQueryError's own message lists the query's parameters, which hold personal text. Its cause does not. */
export function toLoggableError(error: unknown): Error {
  return (error instanceof DrizzleQueryError ? error.cause : error) as Error;
}
