import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useTodayRoutines } from '../../hooks/useChildActivities';
import { usePeople } from '../../hooks/useFamily';
import { useParentNavigation } from '../../navigation/useParentNavigation';

/** One row for each child with routines today. */
export function TodayRoutines(): ReactElement | null {
  const navigation = useParentNavigation();
  const { children, childIds } = usePeople();
  const allRoutines = useTodayRoutines(childIds);
  if (allRoutines.length === 0) return null;

  const rows = children.map(({ id, name, avatar }) => {
    const routines = allRoutines.filter(({ card }) => card.childId === id);
    const steps = routines.flatMap((routine) => routine.steps);
    if (steps.length === 0) return null;
    const doneCount = steps.filter(({ isDone }) => isDone).length;
    const progressText = `${doneCount} of ${steps.length} done`;
    return (
      <ListRow
        key={id}
        leading={<IconTile emoji={avatar} tone="success" />}
        title={name}
        detail={routines.map(({ card }) => card.title).join(' · ')}
        label={`${name}’s routines, ${progressText}`}
        trailing={<Badge text={progressText} tone={doneCount === steps.length ? 'success' : 'neutral'} />}
        onPress={() => navigation.navigate('Routines', { childId: id })}
      />
    );
  });
  return (
    <>
      <SectionHeader title="Routines" />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
