import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { createDate, getMonthRange, listDates } from '../../../domain/calendarDate';
import { listRuns } from '../../../domain/custody/calendarDays';
import { getCustodyOwner } from '../../../domain/custody/getCustodyOwner';
import { formatCount } from '../../../domain/text';
import { usePeople, useSchedule } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { spacing, useColors } from '../../../theme';

const COLUMN_COUNT = 31;
const MIN_LENGTH_FOR_INITIAL = 2;

/** A child's year at a glance: a row for each month and a column for each night. */
export function YearGrid({ year, childId }: { year: number; childId: string }): ReactElement {
  const colors = useColors();
  const people = usePeople();
  const schedule = useSchedule();
  const formatter = useFormatter();

  function renderMonth(monthIndex: number): ReactElement {
    const month = getMonthRange(createDate(year, monthIndex + 1, 1));
    const owners = listDates(month).map((date) => getCustodyOwner(schedule, childId, date));
    const counts = people.parents.map(
      ({ id, objectLabel }) =>
        `${formatCount(owners.filter((owner) => owner === id).length, 'night')} with ${objectLabel}`,
    );
    return (
      <Row
        key={monthIndex}
        accessible
        role="img"
        aria-label={`${formatter.formatDate(month.from, 'month')}: ${counts.join(', ')}`}
        gap="xs"
      >
        <AppText
          variant="captionStrong"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.month}
        >
          {formatter.formatDate(month.from, 'monthShort')}
        </AppText>
        <Row gap="none" isFlexible>
          {listRuns(owners, (owner) => owner ?? undefined).map(({ first, startIndex, length }) => {
            const parent = first ? people.getParent(first) : null;
            return (
              <View
                key={startIndex}
                style={[
                  styles.run,
                  {
                    width: `${(100 * length) / COLUMN_COUNT}%`,
                    borderColor: colors.card,
                    backgroundColor: parent?.color ?? colors.selected,
                  },
                ]}
              >
                {parent && length >= MIN_LENGTH_FOR_INITIAL && (
                  <AppText variant="marker" color="onDark" numberOfLines={1} maxFontSizeMultiplier={1}>
                    {parent.initial}
                  </AppText>
                )}
              </View>
            );
          })}
        </Row>
      </Row>
    );
  }

  return <View style={styles.grid}>{Array.from({ length: 12 }, (_, index) => renderMonth(index))}</View>;
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  month: { width: 32, flexShrink: 0 },
  run: { height: 18, borderRadius: 4, borderRightWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
