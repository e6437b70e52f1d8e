import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Emoji } from '../../components/Emoji';
import { getDayOfMonth, getWeekStart, listDates, type DateRange } from '../../domain/calendarDate';
import { getMoodFace, type MoodCheckin } from '../../domain/child/moods';
import { useFormatter } from '../../hooks/useFamilyTime';
import { createThemedStyles, radii, spacing } from '../../theme';

/** A face for each day. It shows no custody colours, so it invites no comparison between homes. */
export function MoodGrid({ range, checkins }: { range: DateRange; checkins: MoodCheckin[] }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();

  function renderDay(date: string): ReactElement {
    if (date < range.from) return <View key={date} style={styles.cell} />;
    const checkin = checkins.find((candidate) => candidate.date === date);
    const face = checkin && getMoodFace(checkin.mood);
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={`${formatter.formatDate(date)}: ${face?.name ?? 'no check-in'}`}
        style={[styles.cell, date === range.to && styles.today]}
      >
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(date)}
        </AppText>
        {face ? <Emoji symbol={face.emoji} size={26} /> : <View style={styles.noCheckin} />}
      </View>
    );
  }

  return (
    <Card role="group" aria-label="Daily moods" tabIndex={0}>
      <AppText role="heading" variant="section">
        {formatter.formatDateRange(range)}
      </AppText>
      <View style={styles.grid}>
        {formatter.listWeekdays().map((weekday) => (
          <View key={weekday} aria-hidden style={styles.cell}>
            <AppText variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {formatter.formatWeekday(weekday, 'weekdayNarrow')}
            </AppText>
          </View>
        ))}
        {listDates({ ...range, from: getWeekStart(range.from, formatter.locale.firstWeekday) }).map(
          renderDay,
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '14.28%', alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.control },
  today: { backgroundColor: colors.selected },
  noCheckin: {
    width: 8,
    height: 8,
    margin: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
}));
