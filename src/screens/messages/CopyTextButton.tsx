import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';

export function CopyTextButton({ text, onCopied }: { text: string; onCopied(): void }): ReactElement {
  return (
    <Button
      title="Copy text"
      icon="copy-outline"
      variant="secondary"
      onPress={() => void setStringAsync(text).then(onCopied)}
    />
  );
}
