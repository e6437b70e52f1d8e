import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SyncBadge } from '../../components/SyncBadge';
import { Touchable } from '../../components/Touchable';
import { toWallTime } from '../../domain/familyTime';
import type { Reminder } from '../../domain/reminders';
import { useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useFormatter, useNow } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { playHaptic } from '../../services/haptics';
import { updateReminder } from '../../store/reminderMutations';
import { spacing, touchTarget } from '../../theme';

interface ReminderListProps {
  reminders: Reminder[];
  onToggle?(reminderId: string): void;
}

function ReminderRow({
  reminder,
  onToggle,
}: { reminder: Reminder } & Pick<ReminderListProps, 'onToggle'>): ReactElement {
  const navigation = useParentNavigation();
  const { engine } = useFamilyScope();
  const formatter = useFormatter();
  const now = useNow();
  const { id, text, dueAt, done, shared, ownerId } = reminder;
  const owner = usePeople().getParent(ownerId);
  const due = toWallTime(dueAt, formatter.zone);
  const isOverdue = !done && dueAt < now.instant;
  const sharedText = owner.isMe ? 'Shared' : `Shared by ${owner.displayName}`;
  const detail = `${formatter.formatRelativeDate(due.date)}, ${formatter.formatFamilyTime(due)} · ${shared ? sharedText : 'Only you'}`;

  function toggleDone(): void {
    playHaptic('tap');
    onToggle?.(id);
    void updateReminder(engine, reminder, { done: !done });
  }

  return (
    <Row gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={done}
        label={`Done: ${text}`}
        onPress={toggleDone}
        style={styles.toggle}
      >
        <Icon
          name={done ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={done ? 'success' : 'textSecondary'}
        />
      </Touchable>
      <Touchable
        label={`${text}, ${isOverdue ? 'overdue, ' : ''}${detail}`}
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: id })}
        style={styles.body}
      >
        <Column gap="none" isFlexible>
          <AppText
            variant={done ? 'body' : 'rowTitle'}
            color={done ? 'textSecondary' : 'text'}
            style={done && styles.done}
          >
            {text}
          </AppText>
          <AppText variant="detail" color={isOverdue ? 'danger' : 'textSecondary'}>
            {detail}
          </AppText>
          <SyncBadge recordId={id} />
        </Column>
        <Icon name={shared ? 'people-outline' : 'lock-closed-outline'} size={18} />
      </Touchable>
    </Row>
  );
}

export function ReminderList({ reminders, onToggle }: ReminderListProps): ReactElement {
  return (
    <RowGroup>
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} onToggle={onToggle} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: touchTarget.parent,
    height: touchTarget.parent,
    marginLeft: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  done: { textDecorationLine: 'line-through' },
});
