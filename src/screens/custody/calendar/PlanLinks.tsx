import type { ReactElement } from 'react';
import { RowGroup } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { usePeople } from '../../../hooks/useFamily';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { RecordLink } from '../../records/RecordLink';

export function PlanLinks(): ReactElement | null {
  const navigation = useParentNavigation();
  if (usePeople().children.length === 0) return null;
  return (
    <>
      <SectionHeader title="Your plan" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="gift" tone="danger" />}
          title="Holidays"
          detail="Who has which, year by year"
          onPress={() => navigation.navigate('Holidays')}
        />
        <ListRow
          leading={<IconTile icon="moon" tone="violet" />}
          title="Overnight report"
          detail="Nights with each parent"
          onPress={() => navigation.navigate('OvernightReport')}
        />
        <RecordLink screen="FridgeCalendar" />
        <RecordLink screen="PhoneCalendar" />
        <RecordLink screen="Activity" />
      </RowGroup>
    </>
  );
}
