import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from '../AppText';

export function FieldError({ text }: { text: string | undefined }): ReactElement | null {
  // aria-live exists on Android only.
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="detailStrong" color="danger">
      {text}
    </AppText>
  );
}
