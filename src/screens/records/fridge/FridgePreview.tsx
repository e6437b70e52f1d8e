import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { House } from '../../../components/House';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { getDayOfMonth } from '../../../domain/calendarDate';
import type { FridgeDay, FridgeMonth } from '../../../domain/calendarExport/fridgeMonth';
import { createThemedStyles, radii, spacing } from '../../../theme';

function DayPreview({ day: { date, parent, eventTitles } }: { day: FridgeDay }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <Row gap="none">
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
          {getDayOfMonth(date)}
        </AppText>
        {eventTitles.length > 0 && <Icon name="star" size={10} color="warning" />}
      </Row>
      {parent && <House size={26} color={parent.color} />}
    </View>
  );
}

/** The printed page in miniature. */
export function FridgePreview({ month }: { month: FridgeMonth }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Preview of ${month.child.name}’s calendar for ${month.title}`}
        style={styles.grid}
      >
        {month.weekdayNames.map((name) => (
          <View key={name} style={styles.cell}>
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </AppText>
          </View>
        ))}
        {month.days.map((day, index) => (
          <View key={index} style={styles.cell}>
            {day && <DayPreview day={day} />}
          </View>
        ))}
      </View>
      <Row isWrapping style={styles.legend}>
        {month.homes.map(({ id, color, nameForChildren }) => (
          <Row key={id} gap="xs" style={styles.legendItem}>
            <House size={22} color={color} />
            <AppText variant="detailStrong" style={styles.legendItem}>{`${nameForChildren}’s house`}</AppText>
          </Row>
        ))}
        {month.days.some((day) => day?.eventTitles.length) && (
          <Row gap="xs">
            <Icon name="star" size={12} color="warning" />
            <AppText variant="detailStrong">Event</AppText>
          </Row>
        )}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', padding: 2 },
  day: {
    minHeight: 50,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  legend: { justifyContent: 'center' },
  legendItem: { flexShrink: 1 },
}));
