import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '../../components/Card';
import { ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { getErrorText } from '../../domain/wording/errorText';
import { useFamilyScope, useSyncState } from '../../hooks/useFamily';
import { SignOutButton } from '../settings/SignOutButton';

/** Home's outline, until the first snapshot arrives. */
export function FirstSyncScreen(): ReactElement {
  const { engine } = useFamilyScope();
  const isOnline = useSyncState((state) => state.isOnline);
  return (
    <Screen
      header={
        <ScreenHeader overline="Two homes. One plan." title="Twinporch" hasGlow>
          {isOnline && <HeroCard style={styles.hero} />}
        </ScreenHeader>
      }
    >
      {isOnline ? (
        <SkeletonRows />
      ) : (
        <>
          <ErrorState text={getErrorText('unreachable')} onRetry={engine.pull} />
          <SignOutButton />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { height: 170 } });
