import type { ReactElement } from 'react';
import { Tile } from '../../components/Tile';
import { describePackingProgress } from '../../domain/child/packingLists';
import { findNextHandover } from '../../domain/custody/handovers';
import { useTransitionLists } from '../../hooks/useChildActivities';
import { useSchedule } from '../../hooks/useFamily';
import { useFormatter, useNow } from '../../hooks/useFamilyTime';
import { useParentNavigation } from '../../navigation/useParentNavigation';

/** The progress of every child who moves at the next handover. */
export function NextPackingTile(): ReactElement {
  const navigation = useParentNavigation();
  const schedule = useSchedule();
  const now = useNow();
  const formatter = useFormatter();
  const lists = useTransitionLists((childId) => findNextHandover(schedule, childId, now)).map(
    ({ list }) => list,
  );
  const [date] = lists.map((list) => list.date).sort();
  const nextLists = lists.filter((list) => list.date === date);
  const filledLists = nextLists.filter(({ entries }) => entries.length > 0);
  const onlyList = [filledLists, nextLists].find(({ length }) => length === 1)?.[0];

  const title = describePackingProgress(filledLists.flatMap(({ entries }) => entries));
  const detail = date ? `For ${formatter.formatOnDate(date).replace(/^on /, '')}` : 'Packing';
  return (
    <Tile
      icon="bag-handle"
      tone="violet"
      title={title}
      detail={detail}
      label={date && `Packing: ${title}, ${detail}`}
      onPress={() =>
        onlyList
          ? navigation.navigate('PackingList', { childId: onlyList.childId, date: onlyList.date })
          : navigation.navigate('Packing')
      }
    />
  );
}
