import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FieldRow, type FieldRowProps } from './FieldRow';

interface StepperRowProps extends FieldRowProps {
  value: number;
  valueText?: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange(value: number): void;
}

export function StepperRow({
  value,
  valueText = String(value),
  minimum,
  maximum,
  step = 1,
  onChange,
  ...rowProps
}: StepperRowProps): ReactElement {
  return (
    <FieldRow {...rowProps}>
      <IconButton
        variant="tinted"
        icon="remove"
        label={`${rowProps.label}: decrease`}
        isDisabled={value <= minimum}
        onPress={() => onChange(Math.max(value - step, minimum))}
      />
      <AppText aria-live="polite" variant="rowTitle" isCentered>
        {valueText}
      </AppText>
      <IconButton
        variant="tinted"
        icon="add"
        label={`${rowProps.label}: increase`}
        isDisabled={value >= maximum}
        onPress={() => onChange(Math.min(value + step, maximum))}
      />
    </FieldRow>
  );
}
