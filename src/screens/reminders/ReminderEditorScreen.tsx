import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DateRow } from '../../components/form/DateRow';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TimeRow } from '../../components/form/TimeRow';
import { useFamilyZoneHint } from '../../components/form/useFamilyZoneHint';
import { getChangedFields } from '../../domain/collections';
import { getDefaultStart } from '../../domain/events/eventDraft';
import { toInstant, toWallTime, type WallTime } from '../../domain/familyTime';
import { useFamilySession, usePeople, useRecord } from '../../hooks/useFamily';
import { useNow, useZone } from '../../hooks/useFamilyTime';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';
import { createReminder, deleteReminder, updateReminder } from '../../store/reminderMutations';
import { NotificationsOffNotice } from './NotificationsOffNotice';

interface ReminderValues extends WallTime {
  text: string;
  shared: boolean;
}

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactElement {
  const {
    scope: { engine, services },
    modules,
  } = useFamilySession();
  const { me, coParent, hasCoParent } = usePeople();
  const zone = useZone();
  const now = useNow();
  const zoneHint = useFamilyZoneHint();
  const [reminder] = useState(useRecord('reminders', route.params?.reminderId));
  const [isDeleted, setIsDeleted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm<ReminderValues>({
    defaultValues: reminder
      ? { text: reminder.text, shared: reminder.shared, ...toWallTime(reminder.dueAt, zone) }
      : { text: '', shared: false, ...getDefaultStart(route.params?.date ?? now.date, now) },
  });
  const { control } = form;
  const isOwner = !reminder || reminder.ownerId === me.id;
  const sharedDetail = isOwner
    ? `You and ${hasCoParent ? coParent.displayName : 'your co-parent'} both see it and are reminded.`
    : 'Only the parent who added it can make it personal.';

  const save = useSubmit(form, async ({ text, shared, ...due }) => {
    const fields = { text: text.trim(), shared, dueAt: toInstant(due, zone) };
    if (reminder) await updateReminder(engine, reminder, getChangedFields(reminder, fields));
    else await createReminder(engine, me.id, { ...fields, id: services.createId() });
    void modules.notifications.requestPermission();
  });

  return (
    <FormSheet
      title={reminder ? 'Edit reminder' : 'New reminder'}
      subtitle={zoneHint}
      control={control}
      isFinished={isDeleted && !isConfirming}
    >
      <FormTextField
        control={control}
        name="text"
        label="Reminder"
        icon="alarm-outline"
        placeholder="e.g. Sign the school trip form"
        limits={fieldLimits.createReminder.text}
        returnKeyType="done"
      />
      <RowGroup>
        <Controller
          control={control}
          name="date"
          render={({ field }) => <DateRow label="Date" value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="time"
          render={({ field }) => <TimeRow label="Time" value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="shared"
          render={({ field }) => (
            <SwitchRow
              icon="people-outline"
              label="Shared"
              detail={field.value ? sharedDetail : 'Only you see it.'}
              value={field.value}
              isDisabled={!isOwner}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <NotificationsOffNotice />
      <SubmitButton control={control} title={reminder ? 'Save' : 'Add reminder'} onPress={save} />
      {reminder && (
        <>
          <Button title="Delete reminder" variant="dangerText" onPress={() => setIsConfirming(true)} />
          <ConfirmSheet
            isVisible={isConfirming}
            title="Delete this reminder?"
            message={reminder.shared ? 'It disappears for both parents.' : 'You won’t be reminded.'}
            confirmTitle="Delete"
            onConfirm={() => deleteReminder(engine, reminder).then(() => setIsDeleted(true))}
            onClose={() => setIsConfirming(false)}
          />
        </>
      )}
    </FormSheet>
  );
}
