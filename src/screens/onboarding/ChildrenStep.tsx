import { useState, type ReactElement } from 'react';
import type { Child } from '../../api/types';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/Screen';
import { usePeople } from '../../hooks/useFamily';
import { ChildFields } from '../family/ChildFields';
import { ChildRows } from '../family/ChildRows';
import { MAX_CHILD_COUNT, useChildForm } from '../family/useChildForm';
import type { SetupStepProps } from './SetupScreen';
import { StepHeader } from './StepHeader';

function ChildrenHeader({ title }: { title: string }): ReactElement {
  return <StepHeader stepNumber={2} title={title} subtitle="Each child gets their own simple view" />;
}

interface ChildFormProps {
  child: Child | undefined;
  onSaved(): void;
  leaveAction: { title: string; onPress(): void };
}

function ChildForm({ child, onSaved, leaveAction }: ChildFormProps): ReactElement {
  const { form, save } = useChildForm(child, onSaved);
  return (
    <Screen header={<ChildrenHeader title={child ? 'Edit child' : 'Add a child'} />}>
      <ChildFields form={form} isEditing={child !== undefined} />
      <SubmitButton control={form.control} title={child ? 'Save' : 'Add child'} onPress={save} />
      <Button {...leaveAction} variant="text" />
    </Screen>
  );
}

export function ChildrenStep({ navigation }: SetupStepProps<'Children'>): ReactElement {
  const { children } = usePeople();
  // Null while the list shows. A form without `child` adds one.
  const [openForm, setOpenForm] = useState<{ child?: Child } | null>({});
  const closeForm = (): void => setOpenForm(null);

  if (openForm) {
    // A pattern needs a child, so skipping this step skips that one too.
    const skipAction = { title: 'Do this later', onPress: () => navigation.navigate('Invite') };
    return (
      <ChildForm
        child={openForm.child}
        onSaved={closeForm}
        leaveAction={children.length > 0 ? { title: 'Cancel', onPress: closeForm } : skipAction}
      />
    );
  }
  return (
    <Screen header={<ChildrenHeader title="Your children" />}>
      <ChildRows onPress={(child) => setOpenForm({ child })} />
      {children.length < MAX_CHILD_COUNT && (
        <Button title="Add another child" variant="secondary" icon="add" onPress={() => setOpenForm({})} />
      )}
      <Button title="Continue" onPress={() => navigation.navigate('Pattern')} />
    </Screen>
  );
}
