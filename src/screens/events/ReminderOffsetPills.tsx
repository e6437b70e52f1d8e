import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pills';
import { sortBy, toggleItem } from '../../domain/collections';
import { reminderOffsetOptions } from '../../domain/events/eventText';
import { NotificationsOffNotice } from '../reminders/NotificationsOffNotice';

export function ReminderOffsetPills({
  value,
  onChange,
}: {
  value: number[];
  onChange(offsets: number[]): void;
}): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label">Remind both parents before it starts</AppText>
      <Row gap="sm" isWrapping>
        <Pill
          role="checkbox"
          option={{ label: 'None' }}
          isSelected={value.length === 0}
          onPress={() => onChange([])}
        />
        {reminderOffsetOptions.map((option) => (
          <Pill
            key={option.value}
            role="checkbox"
            option={option}
            isSelected={value.includes(option.value)}
            onPress={() => onChange(sortBy(toggleItem(value, option.value), (offset) => offset))}
          />
        ))}
      </Row>
      {value.length > 0 && <NotificationsOffNotice />}
    </Column>
  );
}
