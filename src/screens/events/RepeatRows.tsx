import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { RowGroup } from '../../components/Card';
import { ChoiceRow } from '../../components/form/ChoiceRow';
import { DateRow } from '../../components/form/DateRow';
import { validateUntil, type EventDraft } from '../../domain/events/eventDraft';

const frequencyChoices = [
  { value: 'none', label: 'Never' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'fortnightly', label: 'Every two weeks' },
  { value: 'monthly', label: 'Monthly' },
] as const;

export function RepeatRows({ control }: { control: Control<EventDraft> }): ReactElement {
  const frequency = useController({ control, name: 'frequency', rules: { deps: 'until' } }).field;
  const until = useController({
    control,
    name: 'until',
    rules: { validate: (_until, draft) => validateUntil(draft) },
  });

  return (
    <RowGroup>
      <ChoiceRow
        icon="repeat"
        label="Repeats"
        choices={frequencyChoices}
        value={frequency.value}
        onChange={frequency.onChange}
      />
      {frequency.value !== 'none' && (
        <DateRow
          label="Until"
          value={until.field.value}
          errorText={until.fieldState.error?.message}
          onChange={until.field.onChange}
        />
      )}
    </RowGroup>
  );
}
