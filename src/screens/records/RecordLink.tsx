import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useParentNavigation } from '../../navigation/useParentNavigation';

const links = {
  Activity: { icon: 'time', tone: 'violet', title: 'Activity', detail: 'Who changed what, and when' },
  RecordExport: {
    icon: 'document-text',
    tone: 'info',
    title: 'Export records',
    detail: 'A file that a solicitor can verify',
  },
  PhoneCalendar: {
    icon: 'calendar',
    tone: 'teal',
    title: 'Phone calendar',
    detail: 'Nights and events in your other calendars',
  },
  FridgeCalendar: {
    icon: 'print',
    tone: 'warning',
    title: 'Fridge calendar',
    detail: 'Print a child’s month',
  },
} as const;

interface RecordLinkProps {
  screen: keyof typeof links;
  /** Called before the screen opens. */
  onPress?(): void;
}

/** A row for a `RowGroup` that opens one of this area's screens. */
export function RecordLink({ screen, onPress }: RecordLinkProps): ReactElement {
  const navigation = useParentNavigation();
  const { icon, tone, title, detail } = links[screen];

  function openScreen(): void {
    onPress?.();
    navigation.navigate(screen);
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      detail={detail}
      onPress={openScreen}
    />
  );
}
