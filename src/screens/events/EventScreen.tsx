import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { getEventRange } from '../../domain/events/eventTimes';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useRecordOrFetch } from '../../hooks/useRecordOrFetch';
import type { ScreenProps } from '../../navigation/types';
import { DeleteEventButton } from './DeleteEventButton';
import { EventConflicts } from './EventConflicts';
import { EventFacts } from './EventFacts';

export function EventScreen({ navigation, route }: ScreenProps<'Event'>): ReactElement {
  const { eventId } = route.params;
  const { record: event, isMissing, errorText, reload } = useRecordOrFetch('events', eventId);
  const formatter = useFormatter();
  if (!event) {
    return (
      <Screen header={<ScreenHeader title="Event" onBack={navigation.goBack} />}>
        {isMissing && (
          <EmptyState
            icon="calendar-outline"
            text="This event has been deleted."
            action={{ title: 'Go back', onPress: navigation.goBack }}
          />
        )}
        {errorText && <ErrorState text={errorText} onRetry={reload} />}
        {!isMissing && !errorText && <SkeletonRows />}
      </Screen>
    );
  }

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
