import type { RecordOf, RecordTypeName } from '../../api/types';

/**
 * For each record type that grows without bound, selects the records that the cache keeps across restarts.
 * A selector must keep at least what the server's snapshot holds. A type without one is kept whole.
 */
export type RetentionRules = {
  [TType in RecordTypeName]?: (records: RecordOf<TType>[], nowMs: number) => RecordOf<TType>[];
};
