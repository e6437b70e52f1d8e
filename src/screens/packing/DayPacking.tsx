import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SectionHeader } from '../../components/SectionHeader';
import { getHandover } from '../../domain/custody/handovers';
import { useTransitionLists } from '../../hooks/useChildActivities';
import { useSchedule } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { PackingListRow } from './PackingListRow';

export function DayPacking({ date }: { date: string }): ReactElement | null {
  const schedule = useSchedule();
  const isPast = date < useFormatter().today;
  const rows = useTransitionLists((childId) => getHandover(schedule, childId, date)).filter(
    ({ list }) => !isPast || list.entries.length > 0,
  );
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="Packing" />
      <RowGroup>
        {rows.map(({ child, list }) => (
          <PackingListRow
            key={child.id}
            list={list}
            title={`${child.name}’s bag`}
            leading={<IconTile emoji={child.avatar} tone="violet" />}
          />
        ))}
      </RowGroup>
    </>
  );
}
