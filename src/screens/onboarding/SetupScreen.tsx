import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { SubmitButton } from '../../components/form/SubmitButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { usePeople } from '../../hooks/useFamily';
import { useSessionController } from '../../hooks/useSession';
import { PatternFields } from '../custody/pattern/PatternFields';
import { usePatternForm } from '../custody/pattern/usePatternForm';
import { ChildFields, MAX_CHILD_COUNT, useChildForm } from '../family/ChildFields';
import { InviteCard } from '../family/InviteCard';
import { StepHeader } from './StepHeader';

interface StepProps {
  onDone(): void;
}

function ChildForm({ onDone }: StepProps): ReactElement {
  const { form, save } = useChildForm(undefined, onDone);
  return (
    <>
      <ChildFields form={form} />
      <SubmitButton control={form.control} title="Add child" onPress={save} />
    </>
  );
}

function ChildrenStep({ onDone }: StepProps): ReactElement {
  const { children } = usePeople();
  const [isAdding, setIsAdding] = useState(true);
  return (
    <Screen
      header={
        <StepHeader
          stepNumber={2}
          title={isAdding ? 'Add a child' : 'Your children'}
          subtitle="Each child gets their own simple view"
        />
      }
    >
      {isAdding ? (
        <>
          <ChildForm onDone={() => setIsAdding(false)} />
          {children.length > 0 && <Button title="Cancel" variant="text" onPress={() => setIsAdding(false)} />}
        </>
      ) : (
        <>
          <RowGroup>
            {children.map(({ id, name, avatar, birthYear }) => (
              <ListRow
                key={id}
                recordId={id}
                leading={<IconTile emoji={avatar} tone="warning" />}
                title={name}
                detail={`Born ${birthYear}`}
              />
            ))}
          </RowGroup>
          {children.length < MAX_CHILD_COUNT && (
            <Button
              title="Add another child"
              variant="secondary"
              icon="add"
              onPress={() => setIsAdding(true)}
            />
          )}
          <Button title="Continue" onPress={onDone} />
        </>
      )}
    </Screen>
  );
}

function PatternStep({ onDone }: StepProps): ReactElement {
  const patternForm = usePatternForm(onDone);
  return (
    <Screen header={<StepHeader stepNumber={3} title="Set pattern" subtitle="Each square is one night" />}>
      <PatternFields {...patternForm} />
      <Button title="Do this later" variant="text" onPress={onDone} />
    </Screen>
  );
}

function InviteStep({ onDone }: StepProps): ReactElement {
  return (
    <Screen
      header={
        <StepHeader stepNumber={4} title="Invite your co-parent" subtitle="They’ll see the same calendar" />
      }
    >
      <InviteCard />
      <Button title="Finish" variant="secondary" onPress={onDone} />
    </Screen>
  );
}

/** The steps after creating a family. Each is also reachable later from the tabs. */
export function SetupScreen(): ReactElement {
  const { store } = useSessionController();
  const [step, setStep] = useState<'children' | 'pattern' | 'invite'>('children');
  if (step === 'children') return <ChildrenStep onDone={() => setStep('pattern')} />;
  if (step === 'pattern') return <PatternStep onDone={() => setStep('invite')} />;
  return <InviteStep onDone={() => store.setState({ isSettingUp: false })} />;
}
