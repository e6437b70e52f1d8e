import type { ReactElement, ReactNode } from 'react';
import { Disclosure } from '../../../components/form/Disclosure';
import type { PatternDefinition } from '../../../domain/custody/getPatternOwner';
import {
  buildPatternDefinition,
  isWeekendPattern,
  type PatternType,
} from '../../../domain/custody/patternPresets';
import { usePeople } from '../../../hooks/useFamily';
import { CustomNights } from './CustomNights';
import { PatternCard } from './PatternCard';
import type { PatternForm } from './usePatternForm';
import { WeekendOptions } from './WeekendOptions';

const basicTypes: PatternType[] = ['alt_week', '2-2-3', '2-2-5-5', 'custom'];
const furtherTypes: PatternType[] = ['3-4-4-3', '4-3', 'alt_weekends', 'monthly_weekends'];

export function PatternTypes({ form, values }: Pick<PatternForm, 'form' | 'values'>): ReactElement {
  const secondParentId = usePeople().getOtherParent(values.firstParentId).id;

  function renderOptions(type: PatternType, definition: PatternDefinition): ReactNode {
    if (isWeekendPattern(type))
      return <WeekendOptions control={form.control} isMonthly={type === 'monthly_weekends'} />;
    if (type !== 'custom') return null;
    return (
      <CustomNights
        definition={definition}
        letters={values.customLetters}
        onChange={(letters) => form.setValue('customLetters', letters, { shouldDirty: true })}
      />
    );
  }

  function renderCard(type: PatternType): ReactElement {
    const definition = buildPatternDefinition({ ...values, type }, values.firstParentId, secondParentId);
    const isSelected = type === values.type;
    return (
      <PatternCard
        key={type}
        type={type}
        definition={definition}
        isSelected={isSelected}
        hasShare={furtherTypes.includes(type) || (isSelected && type === 'custom')}
        onSelect={() => form.setValue('type', type, { shouldDirty: true })}
      >
        {isSelected ? renderOptions(type, definition) : null}
      </PatternCard>
    );
  }

  return (
    <>
      {basicTypes.map(renderCard)}
      <Disclosure title="More patterns">{furtherTypes.map(renderCard)}</Disclosure>
    </>
  );
}
