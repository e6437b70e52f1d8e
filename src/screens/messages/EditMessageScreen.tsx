import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useFamilyScope, useRecord } from '../../hooks/useFamily';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';
import { editMessage } from '../../store/messages/messageRequests';

export function EditMessageScreen({ route }: ScreenProps<'EditMessage'>): ReactElement {
  const { engine } = useFamilyScope();
  const message = useRecord('messages', route.params.messageId);
  const form = useForm({ defaultValues: { body: message?.body ?? '' } });
  const save = useSubmit(form, async ({ body }) => {
    if (message && body.trim() !== message.body) await editMessage(engine, message, body.trim());
  });

  return (
    <FormSheet
      title="Edit message"
      subtitle="Possible for 5 minutes after sending."
      control={form.control}
      isFinished={!message}
    >
      <FormTextField
        control={form.control}
        name="body"
        label="Message"
        hint="It will be marked “edited”, and you can both see the earlier version."
        limits={fieldLimits.editMessage.body}
        multiline
        autoFocus
      />
      <SubmitButton control={form.control} title="Save" onPress={save} />
    </FormSheet>
  );
}
