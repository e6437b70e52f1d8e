import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { formatEventDateTime } from '../../domain/events/eventText';
import type { Attachment } from '../../domain/messages/thread';
import { capitalize } from '../../domain/text';
import { useRecord } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ExpenseSummary } from '../expenses/ExpenseSummary';

/** The target as it is now. If it is deleted or older than the cache, the title that was sent with the message. */
export function AttachmentCard({
  attachment: { type, refId, title },
}: {
  attachment: Attachment;
}): ReactElement {
  const styles = useStyles();
  const navigation = useParentNavigation();
  const formatter = useFormatter();
  const event = useRecord('events', type === 'event' ? refId : undefined);
  const expense = useRecord('expenses', type === 'expense' ? refId : undefined);
  const currentTitle = event?.title ?? expense?.description ?? title;
  const openTarget = (): void =>
    type === 'event'
      ? navigation.navigate('Event', { eventId: refId })
      : navigation.navigate('Expense', { expenseId: refId });

  return (
    <Touchable label={`Attached ${type}: ${currentTitle}`} onPress={openTarget} style={styles.card}>
      {expense ? (
        <ExpenseSummary expense={expense} />
      ) : (
        <Row>
          <IconTile icon={type === 'event' ? 'calendar' : 'wallet'} tone={event ? 'info' : 'neutral'} />
          <Column gap="none" style={styles.text}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {currentTitle}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {event ? formatEventDateTime(event, formatter) : capitalize(type)}
            </AppText>
          </Column>
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  text: { flexShrink: 1 },
}));
