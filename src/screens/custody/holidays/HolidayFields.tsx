import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { Card, RowGroup } from '../../../components/Card';
import { ChildrenRow } from '../../../components/form/ChildrenRow';
import { FormTextField } from '../../../components/form/FormTextField';
import { ParentRow } from '../../../components/form/ParentRow';
import { StepperRow } from '../../../components/form/StepperRow';
import { getYear } from '../../../domain/calendarDate';
import { getHolidayOccurrence } from '../../../domain/custody/holidayDates';
import type { HolidayRule } from '../../../domain/custody/types';
import { formatCount } from '../../../domain/text';
import { BoundaryTimeRows } from '../BoundaryTimeRows';
import type { TermsValues } from '../proposal/proposalForm';
import { LocationField } from '../proposal/ProposalFormParts';
import { AnchorRows } from './AnchorRows';
import { HolidayOccurrences } from './HolidayOccurrences';

export type HolidayValues = Pick<
  HolidayRule,
  | 'id'
  | 'name'
  | 'childIds'
  | 'anchor'
  | 'offsetDays'
  | 'nightCount'
  | 'evenYearParentId'
  | 'oddYearParentId'
  | 'startTime'
  | 'endTime'
  | 'handoverLocation'
>;

export interface HolidaysValues extends TermsValues {
  rules: HolidayValues[];
}

function describeOffset(offsetDays: number): string {
  if (offsetDays === 0) return 'That day';
  return `${formatCount(Math.abs(offsetDays), 'day')} ${offsetDays < 0 ? 'before' : 'after'}`;
}

/** The fields of the holiday at `index` of the provided form. `rule` is its current draft. */
export function HolidayFields({ index, rule }: { index: number; rule: HolidayRule }): ReactElement {
  const { control } = useFormContext<HolidaysValues>();
  const path = `rules.${index}` as const;
  const limits = fieldLimits.proposeHolidayRules.rules;
  return (
    <>
      <FormTextField
        control={control}
        name={`${path}.name`}
        label="Name"
        icon="gift-outline"
        limits={limits.name}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name={`${path}.anchor`}
        render={({ field }) => <AnchorRows value={field.value} onChange={field.onChange} />}
      />
      <RowGroup>
        <Controller
          control={control}
          name={`${path}.offsetDays`}
          render={({ field }) => (
            <StepperRow
              icon="play-outline"
              label="Starts"
              value={field.value}
              valueText={describeOffset(field.value)}
              {...limits.offsetDays}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name={`${path}.nightCount`}
          render={({ field }) => (
            <StepperRow
              icon="moon-outline"
              label="Nights"
              value={field.value}
              {...limits.nightCount}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name={`${path}.evenYearParentId`}
          render={({ field }) => (
            <ParentRow label="Even years" value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name={`${path}.oddYearParentId`}
          render={({ field }) => (
            <ParentRow label="Odd years" value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name={`${path}.childIds`}
          render={({ field }) => <ChildrenRow value={field.value} onChange={field.onChange} />}
        />
      </RowGroup>
      <BoundaryTimeRows
        namePrefix={`${path}.`}
        range={getHolidayOccurrence(rule, getYear(rule.startDate))}
        childId={rule.childIds[0] as string}
      />
      <LocationField name={`${path}.handoverLocation`} />
      <Card>
        <HolidayOccurrences rule={rule} title="The next three years" />
      </Card>
    </>
  );
}
