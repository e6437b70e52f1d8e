import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { describePackingProgress, type PackingList } from '../../domain/child/packingLists';
import { usePeople } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';

interface PackingListRowProps {
  list: PackingList;
  title: string;
  leading: ReactNode;
}

export function PackingListRow({ list, title, leading }: PackingListRowProps): ReactElement {
  const navigation = useParentNavigation();
  const { childId, date, toParentId, entries } = list;
  return (
    <ListRow
      leading={leading}
      title={title}
      detail={`To ${usePeople().getParent(toParentId).objectLabel} · ${describePackingProgress(entries)}`}
      onPress={() => navigation.navigate('PackingList', { childId, date })}
    />
  );
}
