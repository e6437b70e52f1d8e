import { useCallback, useEffect, useState } from 'react';
import { getErrorCode } from '../api/ApiError';
import { getErrorText } from '../domain/wording/errorText';

export interface RequestState<TData> {
  /** Undefined while loading and after a failure. */
  data: TData | undefined;
  errorText: string | undefined;
  reload(): void;
}

/** Loads data that is not cached. `load` must be memoized: the request repeats when its identity changes. */
export function useRequest<TData>(load: () => Promise<TData>): RequestState<TData> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState<{
    load: unknown;
    attemptCount: number;
    data?: TData;
    errorText?: string;
  }>();

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setOutcome({ load, attemptCount, data }),
      (error) =>
        isCurrent && setOutcome({ load, attemptCount, errorText: getErrorText(getErrorCode(error)) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  const reload = useCallback(() => setAttemptCount((count) => count + 1), []);
  const currentOutcome =
    outcome?.load === load && outcome.attemptCount === attemptCount ? outcome : undefined;
  return { data: currentOutcome?.data, errorText: currentOutcome?.errorText, reload };
}
