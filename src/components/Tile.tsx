import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors, useIsLargeText, type ToneName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail: string;
  /** Replaces "title, detail" for screen readers. */
  label?: string;
  onPress(): void;
}

/** A pastel summary that opens its module. */
export function Tile({
  icon,
  tone,
  title,
  detail,
  label = `${title}, ${detail}`,
  onPress,
}: TileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isLargeText && styles.fullWidth,
        { backgroundColor: useColors().tones[tone].surface },
      ]}
    >
      <Icon name={icon} size={22} color={tone} />
      <AppText variant="section" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {detail}
      </AppText>
    </Touchable>
  );
}

/** Two tiles a row, or one with large text. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  fullWidth: { flexBasis: '100%' },
  title: { marginTop: spacing.xs },
});
