import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

const icons = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  /** Without text, nothing is rendered. */
  text: string | undefined;
  tone?: keyof typeof icons;
  children?: ReactNode;
}

export function Notice({ text, tone = 'danger', children }: NoticeProps): ReactElement | null {
  const colors = useColors();
  if (!text) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      gap="sm"
      style={[styles.notice, { backgroundColor: colors.tones[tone].surface }]}
    >
      <Icon name={icons[tone]} size={18} color={tone} />
      <Column gap="sm" isFlexible>
        <AppText variant="subhead" color={tone}>
          {text}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: spacing.md, borderRadius: radii.control },
});
