import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { PillGroup } from '../../components/Pills';
import { Touchable } from '../../components/Touchable';
import { groupBy, sortBy } from '../../domain/collections';
import { getEventRange } from '../../domain/events/eventTimes';
import { sortExpenses } from '../../domain/expenses/balances';
import type { Attachment } from '../../domain/messages/thread';
import { useRecords } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { spacing } from '../../theme';
import { EventRow } from '../events/EventRow';
import { ExpenseSummary } from '../expenses/ExpenseSummary';

const typeOptions = [
  { value: 'event', label: 'Events' },
  { value: 'expense', label: 'Expenses' },
] as const;

interface ChoicesProps {
  onPick(attachment: Attachment): void;
}

/** Coming events first, soonest at the top, and then past ones. */
function EventChoices({ onPick }: ChoicesProps): ReactElement {
  const { today, zone } = useFormatter();
  const events = sortBy(useRecords('events'), ({ start }) => start);
  const eventsByIsPast = groupBy(events, (event) => getEventRange(event, zone).to < today);
  const [comingEvents, pastEvents] = [eventsByIsPast.get(false) ?? [], eventsByIsPast.get(true) ?? []];
  return (
    <FlatList
      data={[...comingEvents, ...pastEvents.reverse()]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <EventRow event={item} onPress={() => onPick({ type: 'event', refId: item.id, title: item.title })} />
      )}
      ListEmptyComponent={
        <EmptyState icon="calendar-outline" text="No events yet. Add one in the Calendar tab." />
      }
    />
  );
}

function ExpenseChoices({ onPick }: ChoicesProps): ReactElement {
  return (
    <FlatList
      data={sortExpenses(useRecords('expenses'))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Touchable
          label={item.description}
          onPress={() => onPick({ type: 'expense', refId: item.id, title: item.description })}
          style={styles.expense}
        >
          <ExpenseSummary expense={item} />
        </Touchable>
      )}
      ListEmptyComponent={
        <EmptyState icon="wallet-outline" text="No expenses yet. Add one in the Expenses tab." />
      }
    />
  );
}

export function AttachmentPicker({ onPick, onClose }: ChoicesProps & { onClose(): void }): ReactElement {
  const [type, setType] = useState<Attachment['type']>('event');
  return (
    <BottomSheet isVisible title="Attach a card" hasOwnScrolling onClose={onClose}>
      <Column gap="xs" style={styles.content}>
        <PillGroup label="Kind of card" options={typeOptions} value={type} onChange={setType} />
        {type === 'event' ? <EventChoices onPick={onPick} /> : <ExpenseChoices onPick={onPick} />}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { height: 480, flexShrink: 1, paddingHorizontal: spacing.lg },
  expense: { paddingVertical: spacing.md },
});
