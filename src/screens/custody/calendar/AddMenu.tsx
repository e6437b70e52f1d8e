import type { ReactElement } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { usePeople } from '../../../hooks/useFamily';
import { useParentNavigation } from '../../../navigation/useParentNavigation';

const eventEntries = [
  {
    route: 'EventEditor',
    icon: 'calendar',
    tone: 'info',
    title: 'Event',
    detail: 'A club, an appointment, a party',
  },
  {
    route: 'ReminderEditor',
    icon: 'alarm',
    tone: 'violet',
    title: 'Reminder',
    detail: 'For you alone, or for both of you',
  },
] as const;

const scheduleEntries = [
  {
    route: 'Override',
    icon: 'swap-horizontal',
    tone: 'warning',
    title: 'Override',
    detail: 'Change some nights, or add a school break',
  },
  {
    route: 'Exchange',
    icon: 'git-compare',
    tone: 'teal',
    title: 'Exchange',
    detail: 'You take these nights, they take those',
  },
  {
    route: 'AddHolidays',
    icon: 'gift',
    tone: 'danger',
    title: 'Holidays',
    detail: 'Christmas, Easter, birthdays, year by year',
  },
] as const;

const noChildrenEntries = [
  {
    route: 'ChildEditor',
    icon: 'happy',
    tone: 'warning',
    title: 'Child',
    detail: 'A schedule starts with a child',
  },
] as const;

export function AddMenu({ isVisible, onClose }: { isVisible: boolean; onClose(): void }): ReactElement {
  const navigation = useParentNavigation();
  const entries = [
    ...eventEntries,
    ...(usePeople().children.length > 0 ? scheduleEntries : noChildrenEntries),
  ];
  return (
    <BottomSheet isVisible={isVisible} title="Add" onClose={onClose}>
      <RowGroup>
        {entries.map(({ route, icon, tone, title, detail }) => (
          <ListRow
            key={route}
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            detail={detail}
            onPress={() => {
              onClose();
              navigation.navigate(route);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
