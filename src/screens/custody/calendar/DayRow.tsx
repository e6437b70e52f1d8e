import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { describeDay } from '../../../components/calendar/describeDay';
import { Column, Row } from '../../../components/Layout';
import { ParentAvatar } from '../../../components/ParentAvatar';
import { Touchable } from '../../../components/Touchable';
import { getDayOfMonth, type CalendarDate } from '../../../domain/calendarDate';
import type { CalendarDay } from '../../../domain/custody/calendarDays';
import type { Household } from '../../../domain/custody/custodyStatus';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { createThemedStyles, getParentTint, radii, spacing, touchTarget, useColors } from '../../../theme';

const NO_HOUSEHOLD: Household = { parentId: null, childIds: [] };

function DateTile({ date }: { date: CalendarDate }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const isToday = date === formatter.today;
  const color = isToday ? 'onPrimary' : 'text';
  return (
    <View style={[styles.date, isToday && styles.today]}>
      <AppText variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {formatter.formatDate(date, 'weekdayShort')}
      </AppText>
      <AppText variant="section" color={color} maxFontSizeMultiplier={1.3}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

interface LaneProps {
  day: CalendarDay;
  household: Household;
  isFirst: boolean;
}

/** One home's part of a day, in its parent's tint. The first also holds the date and the proposal badge. */
function Lane({ day, household: { parentId, childIds }, isFirst }: LaneProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const people = usePeople();
  const formatter = useFormatter();
  const owner = parentId ? people.getParent(parentId) : null;
  const handoverTimes = day.handovers
    .filter(({ toParentId }) => toParentId === parentId)
    .map((handover) => formatter.formatFamilyTime(handover));

  return (
    <Row style={[styles.lane, owner && { backgroundColor: getParentTint(owner.color, colors) }]}>
      {isFirst ? <DateTile date={day.date} /> : <View style={styles.date} />}
      <Column gap="none" isFlexible>
        <AppText variant="rowTitle">{owner ? `With ${owner.objectLabel}` : 'No schedule'}</AppText>
        {day.households.length > 1 && <AppText variant="detail">{people.formatChildNames(childIds)}</AppText>}
        {[...new Set(handoverTimes)].map((time) => (
          <AppText key={time} variant="detail">
            Handover {time}
          </AppText>
        ))}
        {isFirst && day.proposedNights.length > 0 && (
          <Row>
            <Badge text="Proposed" tone="warning" />
          </Row>
        )}
      </Column>
      {owner && <ParentAvatar parent={owner} size="small" />}
    </Row>
  );
}

export function DayRow({ day, eventCount }: { day: CalendarDay; eventCount: number }): ReactElement {
  const styles = useStyles();
  const navigation = useParentNavigation();
  const people = usePeople();
  const formatter = useFormatter();
  const households = day.households.length > 0 ? day.households : [NO_HOUSEHOLD];
  return (
    <Touchable
      label={describeDay(day, eventCount, people, formatter)}
      onPress={() => navigation.navigate('Day', { date: day.date })}
      style={styles.row}
    >
      {households.map((household, index) => (
        <Lane key={household.parentId} day={day} household={household} isFirst={index === 0} />
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: radii.control, overflow: 'hidden', backgroundColor: colors.background },
  lane: { padding: spacing.sm },
  date: { width: touchTarget.parent, paddingVertical: 2, borderRadius: radii.control, alignItems: 'center' },
  today: { backgroundColor: colors.primary },
}));
