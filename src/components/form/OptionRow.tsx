import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

const icons = {
  radio: ['ellipse-outline', 'checkmark-circle'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

export function SelectionMark({
  role,
  isSelected,
}: {
  role: keyof typeof icons;
  isSelected: boolean;
}): ReactElement {
  return (
    <Icon name={icons[role][isSelected ? 1 : 0]} size={24} color={isSelected ? 'primary' : 'textSecondary'} />
  );
}

interface OptionRowProps {
  role: keyof typeof icons;
  label: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  role,
  label,
  detail,
  leading,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant={isSelected ? 'rowTitle' : 'body'}>{label}</AppText>
        {detail ? (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
      <SelectionMark role={role} isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
