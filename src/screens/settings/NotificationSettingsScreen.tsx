import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { RequestBody, Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { SwitchRow } from '../../components/form/SwitchRow';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBadge } from '../../components/SyncBadge';
import { toggleItem } from '../../domain/collections';
import { useFamilySession, usePeople } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { updateParent } from '../../store/settingsMutations';
import { NotificationsOffNotice } from '../reminders/NotificationsOffNotice';
import { ConfirmEmailNotice } from './ConfirmEmailNotice';

const topics: { topic: Schemas['NotificationTopic']; icon: IconName; label: string; detail: string }[] = [
  { topic: 'schedule', icon: 'swap-horizontal', label: 'Schedule changes', detail: 'Proposals and answers' },
  { topic: 'handovers', icon: 'home-outline', label: 'Handovers', detail: 'The evening before' },
  { topic: 'events', icon: 'calendar-outline', label: 'Events', detail: 'At the times each event asks for' },
  { topic: 'reminders', icon: 'alarm-outline', label: 'Reminders', detail: 'When they are due' },
  { topic: 'messages', icon: 'chatbubbles-outline', label: 'Messages', detail: 'Never with the text' },
  { topic: 'expenses', icon: 'wallet-outline', label: 'Expenses', detail: 'Never with the amount' },
];

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactElement {
  const { scope, modules } = useFamilySession();
  const permission = useStore(modules.notifications.store, (state) => state.permission);
  const { me } = usePeople();
  const { pushEnabled = true, emailEnabled = true, mutedTopics = [] } = me;
  const save = (fields: RequestBody<'updateParent'>): void => void updateParent(scope.engine, me, fields);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Notifications"
          subtitle="Only you see these settings"
          onBack={navigation.goBack}
        />
      }
    >
      <NotificationsOffNotice />
      {permission === 'undetermined' && pushEnabled && (
        <Button
          title="Allow notifications on this phone"
          icon="notifications-outline"
          onPress={() => void modules.notifications.requestPermission()}
        />
      )}
      <SectionHeader title="How" />
      <RowGroup>
        <SwitchRow
          icon="phone-portrait-outline"
          label="On your phone"
          value={pushEnabled}
          onChange={(value) => save({ pushEnabled: value })}
        />
        <SwitchRow
          icon="mail-outline"
          label="By e-mail"
          detail="When a proposal or message goes unseen for an hour"
          value={emailEnabled}
          onChange={(value) => save({ emailEnabled: value })}
        />
      </RowGroup>
      {emailEnabled && <ConfirmEmailNotice />}
      <SectionHeader title="About what" />
      <RowGroup>
        {topics.map(({ topic, ...row }) => (
          <SwitchRow
            key={topic}
            {...row}
            value={!mutedTopics.includes(topic)}
            onChange={() => save({ mutedTopics: toggleItem(mutedTopics, topic) })}
          />
        ))}
      </RowGroup>
      <SyncBadge recordId={me.id} />
    </Screen>
  );
}
