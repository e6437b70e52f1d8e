import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '../../../components/form/FormSheet';
import { NewParentPin } from './NewParentPin';

export function ParentPinScreen(): ReactElement {
  const { control } = useForm();
  const [isSaved, setIsSaved] = useState(false);
  return (
    <FormSheet
      title="Parent PIN"
      subtitle="You type it to leave child mode. It stays on this phone."
      control={control}
      isFinished={isSaved}
    >
      <NewParentPin onSaved={() => setIsSaved(true)} />
    </FormSheet>
  );
}
