import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listRuns } from '../../domain/custody/calendarDays';
import { formatCount } from '../../domain/text';
import { usePeople } from '../../hooks/useFamily';
import { radii, spacing } from '../../theme';
import { AppText } from '../AppText';

const NIGHTS_PER_ROW = 14;

/** One square a night in its parent's colour, two weeks a row. */
export function NightStrip({ parentIds }: { parentIds: string[] }): ReactElement {
  const people = usePeople();
  const label = listRuns(parentIds, (id) => id).map(
    ({ first, length }) => `${formatCount(length, 'night')} with ${people.getParent(first).objectLabel}`,
  );
  const rows = Array.from(
    { length: Math.ceil(parentIds.length / NIGHTS_PER_ROW) },
    (_, index) => index * NIGHTS_PER_ROW,
  );
  return (
    <View accessible role="img" aria-label={label.join(', ')} style={styles.rows}>
      {rows.map((firstIndex) => (
        <View key={firstIndex} style={styles.row}>
          {Array.from({ length: NIGHTS_PER_ROW }, (_, index) => {
            const parentId = parentIds[firstIndex + index];
            const parent = parentId ? people.getParent(parentId) : undefined;
            return (
              <View
                key={index}
                style={[styles.square, index === 7 && styles.secondWeek, { backgroundColor: parent?.color }]}
              >
                <AppText variant="marker" color="onDark" maxFontSizeMultiplier={1}>
                  {parent?.initial}
                </AppText>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: 2 },
  square: { flex: 1, height: 22, borderRadius: radii.small, alignItems: 'center', justifyContent: 'center' },
  secondWeek: { marginLeft: spacing.xs },
});
