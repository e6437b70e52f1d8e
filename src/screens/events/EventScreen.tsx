import { useCallback, type ReactElement } from 'react';
import { getErrorCode } from '../../api/ApiError';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { getEventRange } from '../../domain/events/eventTimes';
import { useFamilyScope, useRecord } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useRequest } from '../../hooks/useRequest';
import type { ScreenProps } from '../../navigation/types';
import { DeleteEventButton } from './DeleteEventButton';
import { EventConflicts } from './EventConflicts';
import { EventFacts } from './EventFacts';

/** A message can link to an event that is older than the cache, or deleted. */
function UncachedEvent({ eventId, onBack }: { eventId: string; onBack(): void }): ReactElement {
  const { api, engine } = useFamilyScope();
  const load = useCallback(
    () =>
      engine.loadHistory('events', async () => {
        try {
          return { records: [await api.call('getEvent', { params: { id: eventId } })] };
        } catch (error) {
          if (getErrorCode(error) === 'not_found') return { records: [] };
          throw error;
        }
      }),
    [api, engine, eventId],
  );
  const { data, errorText, reload } = useRequest(load);

  return (
    <Screen header={<ScreenHeader title="Event" onBack={onBack} />}>
      {data && (
        <EmptyState
          icon="calendar-outline"
          text="This event has been deleted."
          action={{ title: 'Go back', onPress: onBack }}
        />
      )}
      {errorText && <ErrorState text={errorText} onRetry={reload} />}
      {!data && !errorText && <SkeletonRows />}
    </Screen>
  );
}

export function EventScreen({ navigation, route }: ScreenProps<'Event'>): ReactElement {
  const { eventId } = route.params;
  const event = useRecord('events', eventId);
  const formatter = useFormatter();
  if (!event) return <UncachedEvent eventId={eventId} onBack={navigation.goBack} />;

  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader
          title="Event"
          hasGlow
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon="create-outline"
              label="Edit event"
              onPress={() => navigation.navigate('EventEditor', { eventId })}
            />
          }
        >
          <HeroCard>
            <Column gap="xs">
              <AppText variant="overline" color="onDarkSecondary">
                {formatter.formatDate(getEventRange(event, formatter.zone).from)}
              </AppText>
              <AppText role="heading" variant="heading" color="onDark" selectable>
                {event.title}
              </AppText>
            </Column>
          </HeroCard>
        </ScreenHeader>
      }
    >
      <EventConflicts eventId={eventId} />
      <EventFacts event={event} />
      <DeleteEventButton event={event} onDeleted={navigation.goBack} />
    </Screen>
  );
}
