import type { ReactElement } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useColors } from '../../theme';

const STEP_COUNT = 4;

interface StepHeaderProps {
  stepNumber: number;
  title: string;
  subtitle: string;
  onBack?(): void;
}

export function StepHeader({ stepNumber, ...headerProps }: StepHeaderProps): ReactElement {
  return (
    <ScreenHeader overline={`Step ${stepNumber} of ${STEP_COUNT}`} {...headerProps}>
      <ProgressBar
        label="Set-up progress"
        fraction={stepNumber / STEP_COUNT}
        trackColor={useColors().glass}
      />
    </ScreenHeader>
  );
}
