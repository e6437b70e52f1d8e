import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the free space of the enclosing row or column. */
  isFlexible?: boolean;
}

const getGapStyle = (gap: keyof typeof spacing | 'none'): { gap: number } => ({
  gap: gap === 'none' ? 0 : spacing[gap],
});

export function Column({ gap = 'md', isFlexible, style, ...props }: LayoutProps): ReactElement {
  return <View {...props} style={[getGapStyle(gap), isFlexible && styles.flexible, style]} />;
}

export function Row({
  gap = 'md',
  isFlexible,
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        getGapStyle(gap),
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1, minWidth: 0 },
  wrapping: { flexWrap: 'wrap' },
});
