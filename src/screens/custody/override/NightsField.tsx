import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { RangePicker } from '../../../components/calendar/DatePicker';
import { FieldError } from '../../../components/form/FieldError';
import { countDays, type DateRange } from '../../../domain/calendarDate';
import { getNightDate } from '../../../domain/custody/custodyStatus';
import { getErrorText } from '../../../domain/wording/errorText';
import { usePeople } from '../../../hooks/useFamily';
import { useNow } from '../../../hooks/useFamilyTime';

const MAX_NIGHT_COUNT = fieldLimits.proposeOverride.to['x-maxNightCount'];

export function isValidRange(range: DateRange | null): range is DateRange {
  return range !== null && countDays(range.from, range.to) < MAX_NIGHT_COUNT;
}

interface NightsFieldProps {
  name: string;
  childIds: string[];
  /** Nights that this range must not share. */
  excludedRange?: DateRange | null;
}

/** A required range of nights in the provided form. */
export function NightsField({ name, childIds, excludedRange }: NightsFieldProps): ReactElement {
  const { control } = useFormContext<Record<string, DateRange | null>>();
  const tonight = getNightDate(useNow());
  const { hasCoParent } = usePeople();

  function validate(range: DateRange | null): string | undefined {
    if (range === null) return 'Tap the nights that you want to change.';
    if (!isValidRange(range)) return getErrorText('range_too_long');
    const isOverlapping = excludedRange && range.from <= excludedRange.to && excludedRange.from <= range.to;
    return isOverlapping ? getErrorText('ranges_overlap') : undefined;
  }

  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <>
      <RangePicker
        value={field.value}
        onChange={field.onChange}
        childIds={childIds}
        minimumDate={hasCoParent ? tonight : undefined}
        isInitiallyExtending
      />
      <FieldError text={fieldState.error?.message} />
    </>
  );
}
