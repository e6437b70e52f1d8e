import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { fieldLimits } from '../../api/generated/fieldLimits';
import { RowGroup } from '../../components/Card';
import { ChildrenRow } from '../../components/form/ChildrenRow';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useFamilyZoneHint } from '../../components/form/useFamilyZoneHint';
import {
  createEventDraft,
  getDefaultStart,
  toEventDetails,
  toEventDraft,
  type EventDraft,
} from '../../domain/events/eventDraft';
import { listRepeats } from '../../domain/events/eventSeries';
import { useFamilySession, usePeople, useRecord } from '../../hooks/useFamily';
import { useNow, useZone } from '../../hooks/useFamilyTime';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/types';
import { createEvent, updateEvent } from '../../store/eventMutations';
import { EventTimeRows } from './EventTimeRows';
import { ReminderOffsetPills } from './ReminderOffsetPills';
import { RepeatRows } from './RepeatRows';
import { SeriesScopePills } from './SeriesScopePills';
import { useFollowingEvents } from './useFollowingEvents';

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>): ReactElement {
  const { scope, modules } = useFamilySession();
  const hasChildren = usePeople().children.length > 0;
  const zone = useZone();
  const now = useNow();
  const zoneHint = useFamilyZoneHint();
  // The version that the form opened with: a change that arrives meanwhile is not sent back as this user's.
  const [event] = useState(useRecord('events', route.params?.eventId));
  const following = useFollowingEvents(event);
  const form = useForm<EventDraft>({
    defaultValues: event
      ? toEventDraft(event, zone)
      : createEventDraft(getDefaultStart(route.params?.date ?? now.date, now)),
  });
  const { control } = form;

  const save = useSubmit(form, async (draft) => {
    const details = toEventDetails(draft, zone);
    const { times, frequency, until } = draft;
    if (event) await updateEvent(scope, event, details, draft.isFollowingIncluded ? following : []);
    else
      await createEvent(
        scope,
        details,
        frequency === 'none' ? [] : listRepeats(times, frequency, until, zone),
      );
    if (details.reminderOffsets.length > 0) void modules.notifications.requestPermission();
  });

  return (
    <FormSheet title={event ? 'Edit event' : 'New event'} subtitle={zoneHint} control={control}>
      {following.length > 0 && (
        <Controller
          control={control}
          name="isFollowingIncluded"
          render={({ field }) => <SeriesScopePills value={field.value} onChange={field.onChange} />}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        icon="calendar-outline"
        placeholder="e.g. Swimming lesson"
        limits={fieldLimits.createEvent.title}
        returnKeyType="done"
      />
      <EventTimeRows control={control} />
      {!event && <RepeatRows control={control} />}
      <FormTextField
        control={control}
        name="location"
        label="Location (optional)"
        icon="location-outline"
        limits={fieldLimits.createEvent.location}
        returnKeyType="done"
      />
      {hasChildren && (
        <RowGroup>
          <Controller
            control={control}
            name="childIds"
            render={({ field }) => (
              <ChildrenRow value={field.value} emptyText="Whole family" onChange={field.onChange} />
            )}
          />
        </RowGroup>
      )}
      <Controller
        control={control}
        name="reminderOffsets"
        render={({ field }) => <ReminderOffsetPills value={field.value} onChange={field.onChange} />}
      />
      <SubmitButton control={control} title={event ? 'Save' : 'Add event'} onPress={save} />
    </FormSheet>
  );
}
