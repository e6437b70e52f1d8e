import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { useAnnouncement } from './useAnnouncement';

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
  useAnnouncement(tone === 'danger' ? text : undefined);
  if (!text) return null;
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors.tones[tone].surface }]}
    >
      <Row gap="sm" style={styles.message}>
        <Icon name={icons[tone]} size={18} color={tone} />
        <AppText variant="subhead" color={tone} style={styles.text}>
          {text}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  message: { alignItems: 'flex-start' },
  text: { flex: 1, minWidth: 0 },
});
