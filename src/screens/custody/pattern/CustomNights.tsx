import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { AppText } from '../../../components/AppText';
import { StepperRow } from '../../../components/form/StepperRow';
import { Touchable } from '../../../components/Touchable';
import { addDays } from '../../../domain/calendarDate';
import type { PatternDefinition } from '../../../domain/custody/getPatternOwner';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { radii, spacing, touchTarget } from '../../../theme';

const CELL_HEIGHT = 50;
/** Seven touch targets, with the page's gutters and the card's edges. */
const MIN_WINDOW_WIDTH_FOR_WEEK_ROWS = 7 * touchTarget.parent + 2 * (spacing.lg + spacing.sm);

interface CustomNightsProps {
  definition: PatternDefinition;
  /** A or B for each night of `definition.sequence`. */
  letters: string;
  onChange(letters: string): void;
}

export function CustomNights({
  definition: { sequence, startDate },
  letters,
  onChange,
}: CustomNightsProps): ReactElement {
  const people = usePeople();
  const formatter = useFormatter();
  const { minItems, maxItems } = fieldLimits.proposePattern.sequence;
  // On a narrow phone each week is a column, so that a night stays 44 points wide.
  const isNarrow = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_WEEK_ROWS;
  const columnCount = isNarrow ? Math.ceil(sequence.length / 7) : 7;
  const switchNight = (index: number): void =>
    onChange(`${letters.slice(0, index)}${letters[index] === 'A' ? 'B' : 'A'}${letters.slice(index + 1)}`);

  return (
    <>
      <View style={[styles.grid, isNarrow && styles.weekColumns]}>
        {sequence.map((parentId, index) => {
          const parent = people.getParent(parentId);
          const date = addDays(startDate, index);
          return (
            <Touchable
              key={index}
              label={`Night ${index + 1}, ${formatter.formatDate(date, 'weekday')}, with ${parent.objectLabel}`}
              accessibilityHint="Gives this night to the other parent"
              onPress={() => switchNight(index)}
              style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
            >
              <View style={[styles.square, { backgroundColor: parent.color }]}>
                <AppText variant="marker" color="onDark" maxFontSizeMultiplier={1.2}>
                  {formatter.formatDate(date, 'weekdayShort')}
                </AppText>
                <AppText variant="rowTitle" color="onDark" maxFontSizeMultiplier={1.2}>
                  {parent.initial}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <StepperRow
        icon="repeat"
        label="Nights in the cycle"
        value={letters.length}
        minimum={minItems}
        maximum={maxItems}
        onChange={(length) => onChange(letters.padEnd(length, 'A').slice(0, length))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6, marginBottom: spacing.xs },
  weekColumns: { flexDirection: 'column', height: 7 * CELL_HEIGHT + 1 },
  cell: { height: CELL_HEIGHT, padding: 2 },
  square: { flex: 1, borderRadius: radii.control, alignItems: 'center', justifyContent: 'center' },
});
