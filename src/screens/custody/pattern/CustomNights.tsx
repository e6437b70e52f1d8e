import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { AppText } from '../../../components/AppText';
import { StepperRow } from '../../../components/form/StepperRow';
import { Touchable } from '../../../components/Touchable';
import { addDays } from '../../../domain/calendarDate';
import type { PatternDefinition } from '../../../domain/custody/getPatternOwner';
import { usePeople } from '../../../hooks/useFamily';
import { useFormatter } from '../../../hooks/useFamilyTime';
import { radii } from '../../../theme';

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
  const switchNight = (index: number): void =>
    onChange(`${letters.slice(0, index)}${letters[index] === 'A' ? 'B' : 'A'}${letters.slice(index + 1)}`);

  return (
    <>
      <View style={styles.grid}>
        {sequence.map((parentId, index) => {
          const parent = people.getParent(parentId);
          const date = addDays(startDate, index);
          return (
            <Touchable
              key={index}
              label={`Night ${index + 1}, ${formatter.formatDate(date, 'weekday')}, with ${parent.objectLabel}`}
              accessibilityHint="Gives this night to the other parent"
              onPress={() => switchNight(index)}
              style={styles.cell}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8 },
  cell: { width: '14.28%', padding: 2 },
  square: { height: 46, borderRadius: radii.control, alignItems: 'center', justifyContent: 'center' },
});
