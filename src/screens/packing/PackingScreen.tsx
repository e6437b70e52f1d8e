import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { House } from '../../components/House';
import { SectionHeader } from '../../components/SectionHeader';
import { getPackingList, listUpcomingHandovers, type PackingList } from '../../domain/child/packingLists';
import { sortBy } from '../../domain/collections';
import { usePackingLists } from '../../hooks/useChildActivities';
import { usePeople, useSchedule } from '../../hooks/useFamily';
import { useFormatter, useNow } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { PerChildScreen } from '../child/PerChildScreen';
import { PackingListRow } from './PackingListRow';

const UPCOMING_COUNT = 4;
const EARLIER_COUNT = 3;

function ListSection({ title, lists }: { title: string; lists: PackingList[] }): ReactElement | null {
  const people = usePeople();
  const formatter = useFormatter();
  if (lists.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {lists.map((list) => (
          <PackingListRow
            key={list.date}
            list={list}
            title={formatter.formatDate(list.date)}
            leading={<House size={44} color={people.getParent(list.toParentId).color} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

function ChildLists({ childId }: { childId: string }): ReactElement {
  const navigation = useParentNavigation();
  const now = useNow();
  const lists = usePackingLists(childId);
  const upcomingLists = listUpcomingHandovers(useSchedule(), childId, now, UPCOMING_COUNT).map((handover) =>
    getPackingList(lists, childId, handover),
  );
  const otherLists = sortBy([...lists.values()], ({ date }) => date).filter(
    ({ date }) => !upcomingLists.some((list) => list.date === date),
  );
  const laterLists = otherLists.filter(({ date }) => date > now.date);
  const earlierLists = otherLists.filter(({ date }) => date <= now.date).reverse();

  return (
    <>
      {upcomingLists.length === 0 && (
        <EmptyState
          icon="bag-handle-outline"
          text="No handovers yet — set a pattern, and each one gets a list"
          action={{ title: 'Set pattern', onPress: () => navigation.navigate('SetPattern') }}
        />
      )}
      <ListSection title="Coming up" lists={[...upcomingLists, ...laterLists]} />
      <ListSection title="Earlier" lists={earlierLists.slice(0, EARLIER_COUNT)} />
    </>
  );
}

export function PackingScreen(): ReactElement {
  return (
    <PerChildScreen
      title="Packing lists"
      subtitle="One list for each handover"
      renderContent={(child) => <ChildLists childId={child.id} />}
    />
  );
}
