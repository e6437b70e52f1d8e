import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { House } from '../../../components/House';
import { Icon } from '../../../components/Icon';
import { createRange, getDayOfMonth, listDates, type CalendarDate } from '../../../domain/calendarDate';
import { getHomeName, getShortName } from '../../../domain/child/childText';
import { getCustodyOwner } from '../../../domain/custody/getCustodyOwner';
import { getHandover } from '../../../domain/custody/handovers';
import { usePeople, useSchedule } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { createThemedStyles, getParentTint, radii, spacing, useColors } from '../../../theme';
import { useChildViewer } from '../childContext';
import { ChildCard, ChildCardTitle } from './ChildCard';

const HOUSE_SIZE = 34;

// A week fits on one row up to 120 % text. Larger text gets wider columns.
const weekLayout = { width: '14.28%', maxFontScale: 1.2 } as const;
const largeTextLayout = { width: '33.33%', maxFontScale: 2 } as const;

function Night({ date, isTonight }: { date: CalendarDate; isTonight: boolean }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const people = usePeople();
  const schedule = useSchedule();
  const formatter = useFormatter();
  const { child, isOlder } = useChildViewer();
  const { width, maxFontScale } =
    useWindowDimensions().fontScale > weekLayout.maxFontScale ? largeTextLayout : weekLayout;
  const parentId = getCustodyOwner(schedule, child.id, date);
  const parent = parentId ? people.getParent(parentId) : undefined;
  const shortName = parent && getShortName(people, parent.id);
  const handover = isOlder ? getHandover(schedule, child.id, date) : null;
  const label = [
    formatter.formatDate(date, isOlder ? 'full' : 'weekday'),
    parent ? `${getHomeName(people, parent.id)} house` : 'No schedule',
    handover && `handover ${formatter.formatTime(handover.time)}`,
  ];
  const tonightName = date === formatter.today ? 'Today' : 'Now';
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScale,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.8,
  };

  return (
    <View accessible role="img" aria-label={label.filter(Boolean).join(', ')} style={{ width }}>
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
              {shortName ?? '–'}
            </AppText>
          </View>
        ) : (
          <>
            {parent ? <House size={HOUSE_SIZE} color={parent.color} /> : <Icon name="help" size={32} />}
            <AppText variant="caption" color="textSecondary" {...textProps}>
              {shortName}
            </AppText>
          </>
        )}
        {handover && (
          <AppText variant="marker" color="textSecondary" isCentered maxFontSizeMultiplier={maxFontScale}>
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
  nightContent: { alignItems: 'center', gap: 2, paddingVertical: spacing.xs, borderRadius: radii.control },
  tonight: { backgroundColor: colors.isDark ? colors.selected : colors.tones.warning.surface },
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
