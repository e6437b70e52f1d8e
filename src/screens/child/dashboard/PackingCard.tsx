import type { ReactElement } from 'react';
import { getHomeName } from '../../../domain/child/childText';
import { getPackingList } from '../../../domain/child/packingLists';
import type { Handover } from '../../../domain/custody/handovers';
import { usePackingLists } from '../../../hooks/useChildActivities';
import { useFamilyScope, usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { setItemPacked } from '../../../store/childMode/packingMutations';
import { useChildViewer } from '../childContext';
import { ChecklistCard } from './ChecklistCard';

export function PackingCard({ handover }: { handover: Handover }): ReactElement | null {
  const { engine } = useFamilyScope();
  const people = usePeople();
  const formatter = useFormatter();
  const { child, isOlder } = useChildViewer();
  const { entries } = getPackingList(usePackingLists(child.id), child.id, handover);
  if (entries.length === 0) return null;
  return (
    <ChecklistCard
      title={`Pack for ${getHomeName(people, handover.toParentId)}`}
      emoji="🎒"
      whenText={isOlder ? formatter.formatRelativeDate(handover.date) : undefined}
      barColor={people.getParent(handover.toParentId).color}
      finishedText="All packed!"
      rows={entries.map((entry) => ({
        key: entry.item.id,
        text: entry.item.text,
        recordId: entry.item.id,
        isChecked: entry.isPacked,
        onChange: (packed) => setItemPacked(engine, entry, packed),
      }))}
    />
  );
}
