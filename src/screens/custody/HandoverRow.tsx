import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ParentAvatar } from '../../components/ParentAvatar';
import { countDays } from '../../domain/calendarDate';
import { findNextHandover, type SharedHandover } from '../../domain/custody/handovers';
import { formatNightCount } from '../../domain/text';
import { usePeople, useSchedule } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';

interface HandoverRowProps {
  handover: SharedHandover;
  /** Set it where the screen does not already show the date. */
  hasDate?: boolean;
  onPress?(): void;
}

export function HandoverRow({ handover, hasDate, onPress }: HandoverRowProps): ReactElement {
  const people = usePeople();
  const schedule = useSchedule();
  const formatter = useFormatter();
  const { date, childIds, fromParentId, toParentId, location } = handover;
  const toParent = people.getParent(toParentId);
  const returnDates = new Set(childIds.map((childId) => findNextHandover(schedule, childId, handover)?.date));
  const [returnDate] = returnDates;
  const stayText =
    returnDate && returnDates.size === 1 ? ` for ${formatNightCount(countDays(date, returnDate))}` : '';
  const [singularVerb, pluralVerb] = toParent.isMe ? ['comes', 'come'] : ['goes', 'go'];

  return (
    <ListRow
      leading={
        <Row gap="xs">
          {fromParentId ? <ParentAvatar parent={people.getParent(fromParentId)} size="medium" /> : null}
          <Icon name="arrow-forward" size={14} />
          <ParentAvatar parent={toParent} size="medium" />
        </Row>
      }
      title={`Handover ${hasDate ? `${formatter.formatOnDate(date).replace(/^on /, '')}, ` : 'at '}${formatter.formatFamilyTime(handover)}`}
      detail={`${people.formatChildNames(childIds)} ${childIds.length > 1 ? pluralVerb : singularVerb} to ${toParent.objectLabel}${stayText}${location && ` · ${location}`}`}
      onPress={onPress}
    />
  );
}
