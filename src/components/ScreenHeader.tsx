import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, useColors, useIsLargeText } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface ScreenHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  subtitle?: string;
  onBack?(): void;
  leading?: ReactNode;
  /** `IconButton`s at the end of the title row. */
  actions?: ReactNode;
  hasGlow?: boolean;
  /** Extends the gradient behind the top of the screen's first card. */
  isOverlapped?: boolean;
  /** Key figures and filters, below the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  subtitle,
  onBack,
  leading,
  actions,
  hasGlow,
  isOverlapped,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const renderSecondary = (text?: string): ReactNode =>
    text ? (
      <AppText variant="detail" color="onDarkSecondary">
        {text}
      </AppText>
    ) : null;

  return (
    <LinearGradient colors={colors.header} style={[styles.header, isOverlapped && styles.overlapped]}>
      {hasGlow && <View style={[styles.glow, styles.warmGlow]} />}
      {hasGlow && <View style={[styles.glow, styles.coolGlow]} />}
      {/* Large text does not fit between the buttons, so the secondary lines take the full width. */}
      {isLargeText && renderSecondary(overline)}
      <Row style={styles.titleRow}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        {leading}
        <Column gap="none" isFlexible>
          {!isLargeText && renderSecondary(overline)}
          <AppText
            role="heading"
            variant="title"
            color="onDark"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          {!isLargeText && renderSecondary(subtitle)}
        </Column>
        {actions && <Row gap="sm">{actions}</Row>}
      </Row>
      {isLargeText && renderSecondary(subtitle)}
      {children}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.header[0],
  },
  overlapped: { paddingBottom: 40, marginBottom: -48 },
  titleRow: { minHeight: 44 },
  glow: { position: 'absolute', borderRadius: radii.round },
  warmGlow: { width: 200, height: 200, top: 4, right: -70, backgroundColor: colors.warmGlow },
  coolGlow: { width: 170, height: 170, bottom: -60, left: -50, backgroundColor: colors.coolGlow },
}));
