import { useState, type ReactElement } from 'react';
import { periods } from '../../api/generated/periods';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormSheet } from '../../components/form/FormSheet';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useFamilyScope, usePeople, useRecord } from '../../hooks/useFamily';
import type { ScreenProps } from '../../navigation/types';
import { archiveChild } from '../../store/childMutations';
import { ChildFields } from './ChildFields';
import { useChildForm } from './useChildForm';

export function ChildEditorScreen({ route }: ScreenProps<'ChildEditor'>): ReactElement {
  const { engine } = useFamilyScope();
  const { hasCoParent, coParent } = usePeople();
  const child = useRecord('children', route.params?.childId);
  const { form, save } = useChildForm(child);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <FormSheet
      title={child ? 'Edit child' : 'Add a child'}
      control={form.control}
      isFinished={Boolean(child?.archivedAt) && !isConfirming}
    >
      <ChildFields form={form} isEditing={child !== undefined} />
      <SubmitButton control={form.control} title={child ? 'Save' : 'Add child'} onPress={save} />
      {child && (
        <>
          <Button title="Delete child" variant="dangerText" onPress={() => setIsConfirming(true)} />
          <ConfirmSheet
            isVisible={isConfirming}
            title={`Delete ${child.name}?`}
            message={`${child.name} disappears from the calendar${hasCoParent ? `, and ${coParent.displayName} is told` : ''}. You can restore the profile for ${periods.Child.restoreDays} days. After that their lists, routines and moods are erased; expenses stay.`}
            confirmTitle={`Delete ${child.name}`}
            onConfirm={() => archiveChild(engine, child)}
            onClose={() => setIsConfirming(false)}
          />
        </>
      )}
    </FormSheet>
  );
}
