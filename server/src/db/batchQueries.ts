import DataLoader from 'dataloader';
import type { Database } from './client.js';
import { prepareOnce } from './transaction.js';

/**
 * Answers the calls of one event loop iteration with one `runBatch`, which returns a result for each input, in order.
 * Nothing is cached: a call always gets the result of a query that started after it.
 */
export function batchQueries<TInput, TResult>(
  runBatch: (db: Database, inputs: readonly TInput[]) => Promise<TResult[]>,
): (db: Database, input: TInput) => Promise<TResult> {
  const getLoader = prepareOnce(
    (db) =>
      new DataLoader((inputs: readonly TInput[]) => runBatch(db, inputs), {
        cache: false,
        batchScheduleFn: setImmediate,
      }),
  );
  return (db, input) => getLoader(db).load(input);
}
