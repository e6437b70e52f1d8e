import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorCode } from '../api/ApiError';
import { getErrorText } from '../domain/wording/errorText';

/** Validates and saves a form, once at a time. A failure shows under the field that it names, or above the submit button. */
export function useSubmit<TValues extends FieldValues>(
  form: UseFormReturn<TValues>,
  save: (values: TValues) => Promise<unknown>,
): () => Promise<void> {
  const isRunning = useRef(false);

  async function saveOrReport(values: TValues): Promise<void> {
    try {
      await save(values);
    } catch (error) {
      const field =
        error instanceof ApiError && error.field && error.field in values
          ? (error.field as Path<TValues>)
          : 'root';
      form.setError(field, { message: getErrorText(getErrorCode(error)) });
    }
  }

  return async () => {
    if (isRunning.current) return;
    isRunning.current = true;
    await form.handleSubmit(saveOrReport)();
    isRunning.current = false;
  };
}
