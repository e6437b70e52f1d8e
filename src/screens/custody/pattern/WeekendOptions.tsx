import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { ChoiceRow } from '../../../components/form/ChoiceRow';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pills';
import { toggleItem } from '../../../domain/collections';
import { midweekWeekdays } from '../../../domain/custody/patternPresets';
import { ordinalNames } from '../../../domain/custody/proposalText';
import { useFormatter } from '../../../hooks/useFamilyTime';
import type { PatternValues } from './usePatternForm';

const lengthChoices = [
  { value: 2, label: 'Friday to Sunday', detail: '2 nights' },
  { value: 3, label: 'Friday to Monday', detail: '3 nights' },
];

export function WeekendOptions({
  control,
  isMonthly,
}: {
  control: Control<PatternValues>;
  isMonthly: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const midweekChoices = [
    { value: null, label: 'None' },
    ...midweekWeekdays.map((weekday) => ({ value: weekday, label: formatter.formatWeekday(weekday) })),
  ];
  return (
    <>
      {isMonthly && (
        <Controller
          control={control}
          name="weekendOrdinals"
          render={({ field: { value, onChange } }) => (
            <Row role="group" aria-label="Weekends, numbered by the month’s Fridays" gap="xs" isWrapping>
              {[1, 2, 3, 4, 5].map((ordinal) => (
                <Pill
                  key={ordinal}
                  role="checkbox"
                  option={{ label: ordinalNames[ordinal] as string }}
                  isSelected={value.includes(ordinal)}
                  onPress={() =>
                    onChange(value.length === 1 && value[0] === ordinal ? value : toggleItem(value, ordinal))
                  }
                />
              ))}
            </Row>
          )}
        />
      )}
      <Controller
        control={control}
        name="weekendNightCount"
        render={({ field }) => (
          <ChoiceRow
            icon="moon-outline"
            label="Weekend"
            choices={lengthChoices}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="midweekWeekday"
        render={({ field }) => (
          <ChoiceRow<number | null>
            icon="today-outline"
            label="Midweek night"
            choices={midweekChoices}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
