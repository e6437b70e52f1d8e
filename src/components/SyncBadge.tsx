import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWaiting } from '../hooks/useFamily';
import { spacing } from '../theme';
import { Badge } from './Badge';
import { Row } from './Layout';

/** Shows that a record of any type has an edit in the queue. */
export function SyncBadge({ recordId }: { recordId: string }): ReactElement | null {
  if (!useIsWaiting(recordId)) return null;
  return (
    <Row style={styles.container}>
      <Badge text="Waiting to sync" tone="info" icon="time-outline" />
    </Row>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.xs } });
