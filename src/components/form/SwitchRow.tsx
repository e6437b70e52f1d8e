import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({
  icon,
  label,
  detail,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon name={icon} />
      <Column gap="none" isFlexible>
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.button[0] },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.onDark },
}));
