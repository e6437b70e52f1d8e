import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { CalendarDate } from '../../domain/calendarDate';
import { usePeople } from '../../hooks/useFamily';
import { useFormatter } from '../../hooks/useFamilyTime';
import { createThemedStyles, spacing } from '../../theme';

/** The coming nights on Home's hero card. The first is tonight. */
export function WeekStrip({
  nights,
}: {
  nights: { date: CalendarDate; parentId: string | null }[];
}): ReactElement {
  const styles = useStyles();
  const people = usePeople();
  const formatter = useFormatter();
  return (
    <View style={styles.strip}>
      {nights.map(({ date, parentId }, index) => {
        const parent = parentId ? people.getParent(parentId) : null;
        const isToday = date === formatter.today;
        return (
          <View key={date} style={styles.night}>
            <AppText
              variant="captionStrong"
              color={isToday ? 'onDarkHighlight' : 'onDarkSecondary'}
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.weekday}
            >
              {isToday ? 'Today' : formatter.formatDate(date, 'weekdayShort')}
            </AppText>
            <View
              style={[
                styles.square,
                parent && { backgroundColor: parent.color },
                index === 0 && styles.tonight,
              ]}
            >
              <AppText variant="detailStrong" color="onDark" maxFontSizeMultiplier={1.3}>
                {parent?.initial ?? '–'}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: spacing.xs },
  night: { flex: 1, gap: spacing.xs },
  weekday: { marginHorizontal: -spacing.xs, maxWidth: 60 },
  square: {
    height: 32,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tonight: { borderWidth: 2, borderColor: colors.onDark },
}));
