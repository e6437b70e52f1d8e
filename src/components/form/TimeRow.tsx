import type { ReactElement } from 'react';
import type { ClockTime } from '../../domain/familyTime';
import { useFormatter } from '../../hooks/useFamilyTime';
import { useServices } from '../../hooks/useSession';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { FieldRow } from './FieldRow';

interface TimeRowProps {
  label: string;
  value: ClockTime;
  onChange(time: ClockTime): void;
  /** Adds a button that returns to the default time. */
  onReset?(): void;
  errorText?: string;
}

export function TimeRow({ label, value, onChange, onReset, errorText }: TimeRowProps): ReactElement {
  const { TimeInput } = useServices();
  const formatter = useFormatter();
  return (
    <FieldRow icon="time-outline" label={label} errorText={errorText}>
      {onReset && (
        <IconButton
          variant="plain"
          icon="refresh-outline"
          label={`Reset ${label.toLowerCase()}`}
          onPress={onReset}
        />
      )}
      <TimeInput label={label} value={value} onChange={onChange}>
        <Row>
          <AppText variant="rowTitle">{formatter.formatTime(value)}</AppText>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </TimeInput>
    </FieldRow>
  );
}
