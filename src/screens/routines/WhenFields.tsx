import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/form/FieldError';
import { Column, Row } from '../../components/Layout';
import { Pill, PillGroup } from '../../components/Pills';
import { TIMES_OF_DAY } from '../../domain/child/routines';
import { toggleItem } from '../../domain/collections';
import { capitalize } from '../../domain/text';
import { useFormatter } from '../../hooks/useFamilyTime';
import type { RoutineValues } from './useRoutineForm';

const timeOptions = TIMES_OF_DAY.map((value) => ({ value, label: capitalize(value) }));

export function WhenFields({ control }: { control: Control<RoutineValues> }): ReactElement {
  const formatter = useFormatter();
  const timeOfDay = useController({ control, name: 'timeOfDay' }).field;
  const { field: days, fieldState } = useController({
    control,
    name: 'days',
    rules: { validate: (weekdays) => weekdays.length > 0 || 'Choose at least one day.' },
  });
  return (
    <>
      <Column gap="xs">
        <AppText variant="label">Time of day</AppText>
        <PillGroup
          label="Time of day"
          options={timeOptions}
          value={timeOfDay.value}
          onChange={timeOfDay.onChange}
        />
      </Column>
      <Column gap="xs">
        <AppText variant="label">Days</AppText>
        <Row role="group" aria-label="Days" gap="xs" isWrapping>
          {formatter.listWeekdays().map((weekday) => (
            <Pill
              key={weekday}
              role="checkbox"
              option={{ label: formatter.formatWeekday(weekday, 'weekdayShort') }}
              isSelected={days.value.includes(weekday)}
              onPress={() => days.onChange(toggleItem(days.value, weekday))}
            />
          ))}
        </Row>
        <FieldError text={fieldState.error?.message} />
      </Column>
    </>
  );
}
