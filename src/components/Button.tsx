import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createThemedStyles, radii, spacing, touchTarget, useColors } from '../theme';
import { AppText, getForegroundColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const foregroundColors = {
  primary: 'onDark',
  secondary: 'primary',
  card: 'primary',
  accent: 'onAccent',
  danger: 'onDark',
  text: 'link',
  dangerText: 'danger',
} as const;

export interface ButtonProps {
  title: string;
  onPress(): void;
  /** Replaces `title` for screen readers, where the title alone is ambiguous. */
  label?: string;
  variant?: keyof typeof foregroundColors;
  icon?: IconName;
  isCompact?: boolean;
  /** Shares a wrapping row equally with its siblings. */
  isFlexible?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  title,
  onPress,
  label = title,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isBusy,
  isDisabled,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = foregroundColors[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, isFlexible && styles.flexible, styles[variant]]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={colors.button}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={getForegroundColor(colors, color)} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant="rowTitle" color={color} isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: touchTarget.parent },
  flexible: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radii.control },
  primary: { backgroundColor: colors.button[1] },
  secondary: { backgroundColor: colors.selected },
  card: { backgroundColor: colors.card, boxShadow: colors.shadow },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.dangerSolid },
  text: { minHeight: touchTarget.parent },
  dangerText: { minHeight: touchTarget.parent },
}));
