import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useFamilySession, usePeople, useSchedule } from '../../hooks/useFamily';
import { spacing } from '../../theme';

/** For a parent who has something to be told about, but has not saved anything that asks for the permission. */
export function NotificationOffer(): ReactElement | null {
  const { notifications } = useFamilySession().modules;
  const { permission, isOfferDismissed } = useStore(notifications.store);
  const { me, hasCoParent } = usePeople();
  const hasSchedule = useSchedule().patterns.length > 0;
  if (permission !== 'undetermined' || isOfferDismissed || !me.pushEnabled || !(hasCoParent || hasSchedule))
    return null;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="notifications" tone="warning" />}
        title="Turn on notifications"
        detail="Hear about handovers, events and new messages. Message text never shows."
      />
      <Row isWrapping>
        <Button
          title="Not now"
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => void notifications.dismissOffer()}
        />
        <Button title="Turn on" isCompact isFlexible onPress={() => void notifications.requestPermission()} />
      </Row>
    </Card>
  );
}

// The row has its own vertical padding.
const styles = StyleSheet.create({ card: { paddingTop: spacing.xs, gap: 0 } });
