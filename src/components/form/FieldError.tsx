import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

export function FieldError({ text }: { text: string | undefined }): ReactElement | null {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="detailStrong" color="danger">
      {text}
    </AppText>
  );
}
