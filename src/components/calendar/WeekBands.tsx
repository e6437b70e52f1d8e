import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { listRuns, type CalendarDay, type Run } from '../../domain/custody/calendarDays';
import type { People } from '../../domain/people';
import { createThemedStyles, getParentTint, parentPalette, radii, useColors } from '../../theme';
import { AppText } from '../AppText';

function getRunPosition({ startIndex, length }: Run<CalendarDay>): ViewStyle {
  return { left: `${(startIndex / 7) * 100}%`, right: `${((7 - startIndex - length) / 7) * 100}%` };
}

/** Behind a week's cells: one band for consecutive nights in one home, split into lanes when the children are apart. */
export function WeekBands({ days, people }: { days: CalendarDay[]; people: People }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.layer}>
      {listRuns(days, (day) => JSON.stringify(day.households)).map((run, runIndex) => (
        <View key={runIndex} style={[styles.band, getRunPosition(run)]}>
          {run.first.households.map(({ parentId }, laneIndex) => {
            const parent = parentId ? people.getParent(parentId) : null;
            return (
              <View
                key={laneIndex}
                style={[styles.lane, parent && { backgroundColor: getParentTint(parent.color, colors) }]}
              >
                {parent && (
                  <AppText
                    variant="marker"
                    color="onDark"
                    maxFontSizeMultiplier={1}
                    style={[
                      styles.initial,
                      laneIndex > 0 && styles.lowerInitial,
                      { backgroundColor: parent.color },
                    ]}
                  >
                    {parent.initial}
                  </AppText>
                )}
              </View>
            );
          })}
        </View>
      ))}
      {listRuns(days, (day) => day.proposedNights[0]?.parentId).map((run) => {
        const parentId = run.first.proposedNights[0]?.parentId;
        if (!parentId) return null;
        const { color } = people.getParent(parentId);
        const borderColor = colors.isDark ? parentPalette[color].lightTint : color;
        return <View key={run.startIndex} style={[styles.outline, getRunPosition(run), { borderColor }]} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    marginHorizontal: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  lane: { flex: 1, alignItems: 'flex-start' },
  initial: {
    minWidth: 16,
    paddingLeft: 4,
    paddingRight: 3,
    paddingVertical: 1,
    borderBottomRightRadius: 8,
    overflow: 'hidden',
  },
  // In the band's bottom corner, clear of the day's number.
  lowerInitial: { marginTop: 'auto', borderBottomRightRadius: 0, borderTopRightRadius: 8 },
  outline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    marginHorizontal: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
}));
