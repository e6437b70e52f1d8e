import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeroCard } from '../../components/Card';
import { ErrorState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { getErrorText } from '../../domain/wording/errorText';
import { useFamilyScope, useSyncState } from '../../hooks/useFamily';
import { createThemedStyles, radii, spacing } from '../../theme';
import { SignOutButton } from '../settings/SignOutButton';

function HeroSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <HeroCard>
      <View style={[styles.block, styles.overline]} />
      <View style={[styles.block, styles.headline]} />
      <Row gap="xs">
        {Array.from({ length: 7 }, (_, index) => (
          <View key={index} style={[styles.block, styles.night]} />
        ))}
      </Row>
      <View style={[styles.block, styles.handover]} />
    </HeroCard>
  );
}

/** Home's outline, until the first snapshot arrives. */
export function FirstSyncScreen(): ReactElement {
  const { engine } = useFamilyScope();
  const isOnline = useSyncState((state) => state.isOnline);
  return (
    <Screen
      header={
        <ScreenHeader overline="Two homes. One plan." title="Twinporch" hasGlow>
          {isOnline && <HeroSkeleton />}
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

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.glass, borderRadius: radii.small },
  overline: { width: '25%', height: spacing.md },
  headline: { width: '75%', height: spacing.xxl },
  night: { flex: 1, height: spacing.xxxl, marginTop: spacing.lg },
  handover: { width: '60%', height: spacing.lg },
}));
