import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import type { Action } from '../../hooks/useAction';
import { useColors } from '../../theme';

export function OlderPageStatus({ loadPage }: { loadPage: Action<[]> }): ReactElement | null {
  const colors = useColors();
  if (loadPage.isBusy)
    return <ActivityIndicator aria-label="Loading older messages" color={colors.textSecondary} />;
  return loadPage.errorText ? (
    <Button title="Older messages didn’t load. Try again" variant="text" onPress={loadPage.run} />
  ) : null;
}
