import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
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

export function PatternTypes({
  form,
  values,
  copyCurrentPattern,
}: Pick<PatternForm, 'form' | 'values' | 'copyCurrentPattern'>): ReactElement {
  const secondParentId = usePeople().getOtherParent(values.firstParentId).id;
  const [isExpanded, setIsExpanded] = useState(false);
  const hasFurtherTypes = isExpanded || furtherTypes.includes(values.type);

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
      {hasFurtherTypes && furtherTypes.map(renderCard)}
      {(copyCurrentPattern || !hasFurtherTypes) && (
        <Row gap="none" isWrapping>
          {copyCurrentPattern && (
            <Button
              title="Copy current"
              label="Copy current pattern"
              variant="text"
              icon="copy-outline"
              isFlexible
              onPress={copyCurrentPattern}
            />
          )}
          {!hasFurtherTypes && (
            <Button
              title="More patterns"
              variant="text"
              icon="chevron-down"
              isFlexible
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Row>
      )}
    </>
  );
}
