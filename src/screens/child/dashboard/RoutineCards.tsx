import type { ReactElement } from 'react';
import { useTodayRoutines } from '../../../hooks/useChildActivities';
import { useFamilyScope } from '../../../hooks/useFamily';
import { setStepDone } from '../../../store/childMode/routineMutations';
import { useChildViewer } from '../childContext';
import { ChecklistCard } from './ChecklistCard';

export function RoutineCards(): ReactElement {
  const scope = useFamilyScope();
  const routines = useTodayRoutines([useChildViewer().child.id]);
  return (
    <>
      {routines.map((routine) => (
        <ChecklistCard
          key={routine.card.id}
          title={routine.card.title}
          emoji={routine.card.emoji}
          finishedText="All done!"
          rows={routine.steps.map((step) => ({
            key: step.id,
            text: step.text,
            recordId: step.completion?.id,
            isChecked: step.isDone,
            onChange: (done) => setStepDone(scope, routine, step, done),
          }))}
        />
      ))}
    </>
  );
}
