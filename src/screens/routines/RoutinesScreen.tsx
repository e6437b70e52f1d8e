import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { sortCards, starterRoutines, type StarterName } from '../../domain/child/routines';
import { useTodayRoutines } from '../../hooks/useChildActivities';
import { useRecords } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { useParentNavigation } from '../../navigation/useParentNavigation';
import { PerChildScreen } from '../child/PerChildScreen';
import { RoutineSummary } from './RoutineSummary';

function ChildRoutines({ childId }: { childId: string }): ReactElement {
  const navigation = useParentNavigation();
  const cards = sortCards(useRecords('routineCards').filter((card) => card.childId === childId));
  const todayRoutines = useTodayRoutines([childId]);
  const addAction = {
    title: 'Add a routine',
    onPress: () => navigation.navigate('RoutineEditor', { childId }),
  };
  const starterNames = (Object.keys(starterRoutines) as StarterName[]).filter(
    (name) => !cards.some(({ timeOfDay }) => timeOfDay === starterRoutines[name].timeOfDay),
  );

  return (
    <>
      {cards.map((card) => (
        <RoutineSummary
          key={card.id}
          card={card}
          progress={todayRoutines.find((routine) => routine.card === card)}
        />
      ))}
      {cards.length === 0 ? (
        <EmptyState icon="sunny-outline" text="No routines yet — add the first one" action={addAction} />
      ) : (
        <Button {...addAction} icon="add" variant="card" />
      )}
      {starterNames.length > 0 && (
        <>
          <SectionHeader title="Starter cards" />
          <RowGroup>
            {starterNames.map((starterName) => (
              <ListRow
                key={starterName}
                leading={<IconTile emoji={starterRoutines[starterName].emoji} tone="warning" />}
                title={starterRoutines[starterName].title}
                detail={starterRoutines[starterName].stepTexts.join(', ')}
                onPress={() => navigation.navigate('RoutineEditor', { childId, starterName })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function RoutinesScreen({ route }: ScreenProps<'Routines'>): ReactElement {
  return (
    <PerChildScreen
      title="Routines"
      subtitle="The same steps in both homes"
      initialChildId={route.params?.childId}
      renderContent={(child) => <ChildRoutines childId={child.id} />}
    />
  );
}
