import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { validateLength } from '../../../domain/validation';
import { useChildMode, useChildModeState } from '../../../hooks/useChildMode';
import { useSubmit } from '../../../hooks/useSubmit';
import { ChildButton } from '../ChildButton';
import { GuardedPinPad } from './GuardedPinPad';

function PasswordExit(): ReactElement {
  const childMode = useChildMode();
  const form = useForm({ defaultValues: { password: '' } });
  const exit = useSubmit(form, ({ password }) => childMode.exitWithPassword(password));
  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        label="Parent’s password"
        icon="lock-closed-outline"
        hint="Checking it needs a connection."
        isSecret
        validate={(text) => validateLength(text, fieldLimits.verifyPassword.password)}
        autoComplete="off"
        importantForAutofill="no"
        returnKeyType="go"
        onSubmitEditing={exit}
      />
      <SubmitButton control={form.control} title="Leave child mode" onPress={exit} />
    </>
  );
}

function ExitChoices(): ReactElement {
  const childMode = useChildMode();
  const hasParentPin = useChildModeState((state) => state.hasParentPin);
  const [isUsingPin, setIsUsingPin] = useState(hasParentPin);
  return (
    <>
      {isUsingPin ? (
        <GuardedPinPad
          kind="parent"
          prompt="Enter the parent PIN"
          onSubmit={(pin) => childMode.exitWithPin(pin)}
        />
      ) : (
        <PasswordExit />
      )}
      {hasParentPin && (
        <Button
          title={isUsingPin ? 'Use password instead' : 'Use PIN instead'}
          variant="text"
          onPress={() => setIsUsingPin(!isUsingPin)}
        />
      )}
    </>
  );
}

/** The only way out of child mode. A child's own device has no parent's view, and so no button. */
export function ExitButton(): ReactElement | null {
  const isSharedDevice = useChildModeState((state) => state.childId !== null);
  const [isOpen, setIsOpen] = useState(false);
  if (!isSharedDevice) return null;
  return (
    <>
      <ChildButton icon="lock-closed" label="Exit child mode" onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title="For grown-ups" onClose={() => setIsOpen(false)}>
        <ExitChoices />
      </BottomSheet>
    </>
  );
}
