import { useRef, useState } from 'react';
import { getErrorCode } from '../api/ApiError';
import { getErrorText } from '../domain/wording/errorText';

export interface Action<TArguments extends unknown[]> {
  /** Ignored while an earlier call is running. It never rejects. */
  run(...values: TArguments): Promise<void>;
  isBusy: boolean;
  /** The user's wording for the last failure. */
  errorText: string | undefined;
}

/** The busy and error state of a button that is not a form's submit. */
export function useAction<TArguments extends unknown[]>(
  perform: (...values: TArguments) => Promise<unknown>,
): Action<TArguments> {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; errorText?: string }>({ isBusy: false });

  async function run(...values: TArguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await perform(...values);
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, errorText: getErrorText(getErrorCode(error)) });
    }
    isRunning.current = false;
  }

  return { run, isBusy: state.isBusy, errorText: state.errorText };
}
