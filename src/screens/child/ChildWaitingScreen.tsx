import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonRows } from '../../components/Skeleton';
import { useSyncState } from '../../hooks/useFamily';
import { selectHasFamily } from '../../store/selectors';
import { spacing } from '../../theme';
import { ChildFrame } from './ChildFrame';

/** Shown before the first snapshot, and when the child's profile was deleted. The device stays locked. */
export function ChildWaitingScreen(): ReactElement {
  const hasFamily = useSyncState(selectHasFamily);
  const isOnline = useSyncState((state) => state.isOnline);

  function renderState(): ReactElement {
    if (hasFamily) return <EmptyState icon="hand-left-outline" text="Please give the phone to a grown-up." />;
    if (isOnline) return <SkeletonRows />;
    return (
      <EmptyState icon="cloud-offline-outline" text="Your page will be here when the internet is back." />
    );
  }

  return (
    <ChildFrame title="Hello!">
      <View style={styles.content}>{renderState()}</View>
    </ChildFrame>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
