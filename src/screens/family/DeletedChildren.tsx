import type { ReactElement } from 'react';
import { periods } from '../../api/generated/periods';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SyncBadge } from '../../components/SyncBadge';
import { addDays } from '../../domain/calendarDate';
import { toWallTime } from '../../domain/familyTime';
import { useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { restoreChild } from '../../store/childMutations';

/** The children who can still be restored. With `isByCoParentOnly`, it tells a parent what the other one did. */
export function DeletedChildren({ isByCoParentOnly }: { isByCoParentOnly?: boolean }): ReactElement {
  const { engine } = useFamilyScope();
  const people = usePeople();
  const formatter = useFormatter();
  const entries = people.allChildren.flatMap((child) => {
    if (!child.archivedAt) return [];
    const deleter = people.getParent(child.archivedBy ?? people.me.id);
    const lastDate = addDays(
      toWallTime(child.archivedAt, formatter.zone).date,
      periods.Child.restoreDays - 1,
    );
    return lastDate < formatter.today || (isByCoParentOnly && deleter.isMe)
      ? []
      : [{ child, deleter, lastDate }];
  });

  return (
    <>
      {entries.map(({ child, deleter, lastDate }) => (
        <Notice
          key={child.id}
          tone="warning"
          text={`${deleter.label} deleted ${child.name}. The profile can be restored until ${formatter.formatDate(lastDate)}.`}
        >
          <SyncBadge recordId={child.id} />
          <Button
            title={`Restore ${child.name}`}
            variant="card"
            isCompact
            onPress={() => void restoreChild(engine, child)}
          />
        </Notice>
      ))}
    </>
  );
}
