import { Fragment, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import type { ScreenProps } from '../../navigation/types';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { ReminderList } from './ReminderList';
import { useReminderGroups } from './useReminderGroups';

const sections = [
  { group: 'overdue', title: 'Overdue' },
  { group: 'today', title: 'Today' },
  { group: 'later', title: 'Later' },
  { group: 'done', title: 'Done' },
] as const;

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const groups = useReminderGroups();
  const filledSections = sections.filter(({ group }) => groups[group].length > 0);
  const openEditor = (): void => navigation.navigate('ReminderEditor');

  return (
    <Screen
      header={
        <ScreenHeader
          title="Reminders"
          subtitle="Personal or shared"
          onBack={navigation.goBack}
          actions={<IconButton icon="add" label="New reminder" onPress={openEditor} />}
        />
      }
    >
      <NotificationsOffNotice />
      {filledSections.length === 0 && (
        <EmptyState
          icon="alarm-outline"
          text="No reminders yet — add the first one"
          action={{ title: 'Add a reminder', onPress: openEditor }}
        />
      )}
      {filledSections.map(({ group, title }) => (
        <Fragment key={group}>
          <SectionHeader title={title} />
          <ReminderList reminders={groups[group]} />
        </Fragment>
      ))}
    </Screen>
  );
}
