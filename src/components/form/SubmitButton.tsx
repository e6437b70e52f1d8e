import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

/** Shows progress while the form saves, and above itself any error that belongs to no field. */
export function SubmitButton<TValues extends FieldValues>({
  control,
  ...props
}: ButtonProps & { control: Control<TValues> }): ReactElement {
  const { errors, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  return (
    <>
      <Notice text={errors.root?.message} />
      <Button {...props} isBusy={isSubmitting} isDisabled={props.isDisabled || isSubmitSuccessful} />
    </>
  );
}
