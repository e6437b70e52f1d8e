import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { House } from '../../../components/House';
import { Icon } from '../../../components/Icon';
import { createRange, getDayOfMonth, listDates, type CalendarDate } from '../../../domain/calendarDate';
import { getHomeName } from '../../../domain/child/childText';
import { getCustodyOwner } from '../../../domain/custody/getCustodyOwner';
import { getHandover } from '../../../domain/custody/handovers';
import { usePeople, useSchedule } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { createThemedStyles, getParentTint, radii, spacing, useColors } from '../../../theme';
import { useChildViewer } from '../childContext';
import { ChildCard, ChildCardTitle } from './ChildCard';

const HOUSE_SIZE = 36;

function Night({ date, isTonight }: { date: CalendarDate; isTonight: boolean }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const people = usePeople();
  const schedule = useSchedule();
  const formatter = useFormatter();
  const { child, isOlder } = useChildViewer();
  const parentId = getCustodyOwner(schedule, child.id, date);
  const parent = parentId ? people.getParent(parentId) : undefined;
  const handover = isOlder ? getHandover(schedule, child.id, date) : null;
  const label = [
    formatter.formatDate(date, isOlder ? 'full' : 'weekday'),
    parent ? `${getHomeName(people, parent.id)} house` : 'No schedule',
    handover && `handover ${formatter.formatTime(handover.time)}`,
  ];
  const tonightName = date === formatter.today ? 'Today' : 'Now';
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.2,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.8,
  };

  return (
    <View accessible role="img" aria-label={label.filter(Boolean).join(', ')} style={styles.night}>
      <View style={[styles.nightContent, isTonight && !isOlder && styles.tonight]}>
        <AppText variant={isOlder ? 'captionStrong' : 'detailStrong'} {...textProps}>
          {isTonight ? tonightName : formatter.formatDate(date, 'weekdayShort')}
        </AppText>
        {isOlder ? (
          <View
            style={[
              styles.dateTile,
              parent && { backgroundColor: getParentTint(parent.color, colors) },
              isTonight && styles.tonightTile,
            ]}
          >
            <AppText variant="rowTitle" {...textProps}>
              {getDayOfMonth(date)}
            </AppText>
            <AppText variant="caption" {...textProps}>
              {parent?.nameForChildren ?? '–'}
            </AppText>
          </View>
        ) : (
          <>
            {parent ? <House size={HOUSE_SIZE} color={parent.color} /> : <Icon name="help" size={32} />}
            <AppText variant="detail" color="textSecondary" {...textProps}>
              {parent?.nameForChildren}
            </AppText>
          </>
        )}
        {handover && (
          <AppText variant="marker" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
            {formatter.formatTime(handover.time)}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** A week of small houses or, for an older child, two weeks of dates with handover times. */
export function ComingNights({ nightDate }: { nightDate: CalendarDate }): ReactElement | null {
  const styles = useStyles();
  const schedule = useSchedule();
  const formatter = useFormatter();
  const { child, isOlder } = useChildViewer();
  const range = createRange(nightDate, isOlder ? 14 : 7);
  const dates = listDates(range);
  if (!dates.some((date) => getCustodyOwner(schedule, child.id, date))) return null;
  return (
    <ChildCard style={!isOlder && styles.weekCard}>
      {isOlder && <ChildCardTitle title="The next two weeks" detail={formatter.formatDateRange(range)} />}
      <View style={styles.grid}>
        {dates.map((date) => (
          <Night key={date} date={date} isTonight={date === nightDate} />
        ))}
      </View>
    </ChildCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekCard: { paddingVertical: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  night: { width: '14.28%' },
  nightContent: { alignItems: 'center', gap: 2, paddingVertical: spacing.xs, borderRadius: radii.control },
  tonight: { backgroundColor: colors.tones.warning.surface },
  dateTile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.selected,
  },
  tonightTile: { borderColor: colors.primary },
}));
