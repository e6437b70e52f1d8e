import type { ReactElement } from 'react';
import { AppText } from '../AppText';

export function FieldError({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="detailStrong" color="danger">
      {text}
    </AppText>
  );
}
