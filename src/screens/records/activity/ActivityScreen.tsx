import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { PillGroup } from '../../../components/Pills';
import { ScreenFrame } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { ScreenProps } from '../../../navigation/types';
import { ActivityList } from './ActivityList';

const topics = [
  { label: 'Schedule', value: 'patterns,overrides,holidayRules,families' },
  { label: 'Events', value: 'events' },
  { label: 'Expenses', value: 'expenses,settlements' },
  { label: 'Children', value: 'children' },
];
const ALL_TYPES = topics.map(({ value }) => value).join();
const filterOptions = [{ label: 'All', value: ALL_TYPES }, ...topics];

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactElement {
  const [recordTypes, setRecordTypes] = useState(ALL_TYPES);
  const emptyAction =
    recordTypes === ALL_TYPES
      ? { title: 'Add an event', onPress: () => navigation.navigate('EventEditor') }
      : { title: 'Show all activity', onPress: () => setRecordTypes(ALL_TYPES) };
  return (
    <ScreenFrame>
      <ScreenHeader
        title="Activity"
        subtitle="Neither parent can edit this"
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="share-outline"
            label="Export records"
            onPress={() => navigation.navigate('RecordExport')}
          />
        }
      >
        <PillGroup
          isOnHeader
          label="Topic"
          options={filterOptions}
          value={recordTypes}
          onChange={setRecordTypes}
        />
      </ScreenHeader>
      <ActivityList key={recordTypes} recordTypes={recordTypes} emptyAction={emptyAction} />
    </ScreenFrame>
  );
}
