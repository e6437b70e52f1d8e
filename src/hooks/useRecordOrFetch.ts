import { useCallback } from 'react';
import { getErrorCode } from '../api/ApiError';
import type { RecordOf } from '../api/types';
import { useFamilyScope, useRecord } from './useFamily';
import { useRequest, type RequestState } from './useRequest';

const operationIds = { events: 'getEvent', expenses: 'getExpense' } as const;

export interface RecordRequest<TRecord> extends Omit<RequestState<TRecord>, 'data'> {
  /** Undefined while loading, after a failure, and when `isMissing`. */
  record: TRecord | undefined;
  /** The record is deleted, or outside the reader's audience. */
  isMissing: boolean;
}

/** Like `useRecord`, but fetches a record that is older than the cache and adds it to the store. */
export function useRecordOrFetch<TType extends keyof typeof operationIds>(
  type: TType,
  id: string,
): RecordRequest<RecordOf<TType>> {
  const { api, engine } = useFamilyScope();
  const record = useRecord(type, id);
  const isInStore = record !== undefined;

  const load = useCallback(async () => {
    if (isInStore) return undefined;
    return engine.loadHistory(type, async () => {
      try {
        return {
          records: [
            (await api.call<'getEvent' | 'getExpense'>(operationIds[type], {
              params: { id },
            })) as RecordOf<TType>,
          ],
        };
      } catch (error) {
        if (getErrorCode(error) === 'not_found') return { records: [] };
        throw error;
      }
    });
  }, [api, engine, type, id, isInStore]);

  const { data: page, errorText, reload } = useRequest(load);
  return { record, isMissing: page !== undefined, errorText, reload };
}
