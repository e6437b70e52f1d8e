import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ParentAvatar } from '../../components/ParentAvatar';
import { SyncBadge } from '../../components/SyncBadge';
import { formatEventTime, getEventCustody, reminderOffsetOptions } from '../../domain/events/eventText';
import { ALL_DAY_ANCHOR_TIME, type FamilyEvent } from '../../domain/events/eventTimes';
import { formatCount, joinNames } from '../../domain/text';
import { usePeople, useSchedule } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useFollowingEvents } from './useFollowingEvents';

export function EventFacts({ event }: { event: FamilyEvent }): ReactElement {
  const people = usePeople();
  const formatter = useFormatter();
  const custody = getEventCustody(event, useSchedule(), people, formatter.zone);
  const followingCount = useFollowingEvents(event).length;
  const [owner] = custody.parents;
  const offsetLabels = reminderOffsetOptions
    .filter(({ value }) => event.reminderOffsets.includes(value))
    .map(({ label }) => label);

  return (
    <>
      <SyncBadge recordId={event.id} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="time" tone="info" />}
          title={formatEventTime(event, formatter)}
          detail={followingCount > 0 ? `Repeats ${formatCount(followingCount, 'more time')}` : undefined}
        />
        {event.location ? (
          <ListRow leading={<IconTile icon="location" tone="danger" />} title={event.location} />
        ) : null}
        <ListRow
          leading={
            owner && custody.parents.length === 1 ? (
              <ParentAvatar parent={owner} />
            ) : (
              <IconTile icon="people" tone="violet" />
            )
          }
          title={people.formatChildNames(event.childIds) || 'Whole family'}
          detail={custody.text ? `${custody.text} at that time` : 'No schedule'}
        />
        <ListRow
          leading={
            <IconTile icon={offsetLabels.length > 0 ? 'notifications' : 'notifications-off'} tone="warning" />
          }
          title={offsetLabels.length > 0 ? `${joinNames(offsetLabels)} before` : 'No reminder'}
          detail={
            event.allDay && offsetLabels.length > 0
              ? `Counted from ${formatter.formatTime(ALL_DAY_ANCHOR_TIME)}`
              : undefined
          }
        />
      </RowGroup>
      <AppText variant="detail" color="textSecondary" isCentered>
        Last changed by {people.getParent(event.updatedBy).objectLabel} ·{' '}
        {formatter.formatInstant(event.updatedAt)}
      </AppText>
    </>
  );
}
