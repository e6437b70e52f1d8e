import type { ReactElement } from 'react';
import { periods } from '../../api/generated/periods';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { addDays } from '../../domain/calendarDate';
import { toWallTime } from '../../domain/familyTime';
import { useFamilyScope, usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { restoreChild } from '../../store/childMutations';

/** The children who can still be restored. With `isByCoParentOnly`, it tells a parent what the other one did. */
export function DeletedChildren({ isByCoParentOnly }: { isByCoParentOnly?: boolean }): ReactElement | null {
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
  if (entries.length === 0) return null;

  return (
    <RowGroup>
      {entries.map(({ child, deleter, lastDate }) => (
        <ListRow
          key={child.id}
          recordId={child.id}
          leading={<IconTile emoji={child.avatar} />}
          title={`${deleter.label} deleted ${child.name}`}
          detail={`Can be restored until ${formatter.formatDate(lastDate, 'dayMonth')}`}
          trailing={
            <Button
              title="Restore"
              label={`Restore ${child.name}`}
              variant="secondary"
              isCompact
              onPress={() => void restoreChild(engine, child)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
